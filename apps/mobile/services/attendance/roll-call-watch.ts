import type { Attendance, Page } from "@cwc/domain"
import pLimit from "p-limit"
import * as z from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import type { NoteDecision } from "@/services/decision-log"
import type { Tabs } from "@/services/device/other-tabs"
import type { Action } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { CacheFolder } from "@/services/records/cache-folder"
import type { Records } from "@/services/records/records"
import {
  isMissingFrom,
  isRefusedCheckIn,
  resendForgotten,
  sentCopySchema,
  updatedCopies,
} from "./sent-copies"
import { latestVisit, type Visit, whileOnSite } from "./visit"

const FILE = "roll-call.json"

const watchedSchema = z.object({
  format: z.literal(1),
  /** The visit that the worker has been shown as open. */
  visit: z.object({ clientId: z.string(), siteName: z.string(), checkInAt: z.string() }).nullable(),
  /** How it ended without this phone's doing, until the worker acknowledges that. */
  removal: z.object({ siteName: z.string(), cause: z.enum(["checked-out", "lost"]) }).nullable(),
  copies: z.array(sentCopySchema),
})
type Watched = z.infer<typeof watchedSchema>
export type Removal = NonNullable<Watched["removal"]>

export interface RollCallWatch {
  state: StoreApi<Watched>
  acknowledge(): Promise<void>
  /** Resolves once everything heard so far has been acted on. */
  settled(): Promise<void>
}

interface WatchOptions {
  queue: Queue
  records: Records
  cache: CacheFolder
  tabs: Tabs
  note: NoteDecision
}

function watchedPartOf(visit: Visit | null): Watched["visit"] {
  const open = whileOnSite(visit)
  return open && { clientId: open.clientId, siteName: open.siteName, checkInAt: open.checkInAt }
}

/** Compares each answer from the server with what the worker was last told, and repairs or reports. */
export async function watchRollCall(options: WatchOptions): Promise<RollCallWatch> {
  const { queue, records, cache, tabs, note } = options
  const oneAtATime = pLimit(1)
  const queued = (): Action[] => queue.state.getState().actions
  const latest = (): Visit | null => latestVisit(records.read("attendance"), queued())
  const state = createStore<Watched>(() => ({
    format: 1,
    visit: watchedPartOf(latest()),
    removal: null,
    copies: [],
  }))

  async function load(): Promise<void> {
    state.setState((await cache.readJson(FILE, watchedSchema)) ?? {})
  }

  async function change(changes: Partial<Watched>): Promise<void> {
    const before = state.getState()
    const after = { ...before, ...changes }
    if (
      (["visit", "removal", "copies"] as const).every((part) => shallow(before[part], after[part]))
    )
      return
    state.setState(after)
    // With a full disk, this launch still knows.
    await cache.writeJson(FILE, after).catch(() => {})
    tabs.announce("changed")
  }

  async function followQueue(actions: Action[], shown: Visit | null): Promise<void> {
    let { visit, removal } = state.getState()
    if (shown?.reported === false) {
      visit = watchedPartOf(shown)
      removal = null
    } else if (
      actions.some((action) => isRefusedCheckIn(action) && action.clientId === visit?.clientId)
    ) {
      // A refusal has its own alert.
      visit = null
    }
    const copies = await updatedCopies(state.getState().copies, actions, queue.fileName)
    await change({ visit, removal, copies })
  }

  async function reportRemoval(page: Page<Attendance>): Promise<void> {
    const { visit } = state.getState()
    if (latest()?.reported === false) return
    const open = watchedPartOf(latest())
    if (open?.clientId === visit?.clientId) return
    if (!visit || open?.siteName === visit.siteName) return change({ visit: open, removal: null })
    const cause = isMissingFrom(page, visit.clientId, visit.checkInAt) ? "lost" : "checked-out"
    note("roll-call.removed", { cause })
    await change({ visit: open, removal: { siteName: visit.siteName, cause } })
  }

  function onQueueChange(): void {
    void oneAtATime(followQueue, queued(), latest())
  }

  await load()
  onQueueChange()
  queue.state.subscribe((now, before) => now.actions === before.actions || onQueueChange())
  tabs.onNews(() => void oneAtATime(load))
  records.onRead("attendance", (page) => {
    if (!page) return
    void oneAtATime(async () => {
      const { copies } = state.getState()
      // What can't be queued again is reported instead.
      await change({ copies: await resendForgotten(copies, page, queue).catch(() => copies) })
      await reportRemoval(page)
    })
  })

  return {
    state,
    acknowledge: () => oneAtATime(() => change({ removal: null })),
    settled: () => oneAtATime(async () => {}),
  }
}
