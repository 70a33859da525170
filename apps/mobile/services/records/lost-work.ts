import pLimit from "p-limit"
import * as z from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Tabs } from "@/services/device/other-tabs"
import type { Queue } from "@/services/queue/queue"
import type { CacheFolder } from "./cache-folder"
import { LOSABLE, type Losable, type Loss, LOSSES_IN, lossSchema } from "./losses"
import type { Records } from "./records"

const FILE = "lost-work.json"

const fileSchema = z.object({ format: z.literal(1), losses: z.array(lossSchema) })

export interface LostWork {
  /** Kept until the worker acknowledges them. */
  losses: StoreApi<Loss[]>
  acknowledge(): Promise<void>
}

interface WatchOptions {
  queue: Queue
  records: Records
  cache: CacheFolder
  tabs: Tabs
}

/** A server that is restored from a backup forgets what it accepted since. This notices. */
export async function watchForLostWork(options: WatchOptions): Promise<LostWork> {
  const { queue, records, cache, tabs } = options
  const losses = createStore<Loss[]>(() => [])
  const oneAtATime = pLimit(1)

  async function load(): Promise<void> {
    const stored = await cache.readJson(FILE, fileSchema)
    if (stored) losses.setState(stored.losses, true)
  }

  async function keep(next: Loss[]): Promise<void> {
    // With a full disk, this launch still knows.
    await cache.writeJson(FILE, { format: 1, losses: next }).catch(() => {})
    losses.setState(next, true)
    tabs.announce("changed")
  }

  function watch<Name extends Losable>(name: Name): void {
    records.onRead(name, (page, before) => {
      const found = page ? LOSSES_IN[name](before, page, queue.state.getState().actions) : []
      if (found.length > 0) void oneAtATime(() => keep([...losses.getState(), ...found]))
    })
  }

  LOSABLE.forEach(watch)
  tabs.onNews(() => void oneAtATime(load))
  await oneAtATime(load)
  return { losses, acknowledge: () => oneAtATime(keep, []) }
}
