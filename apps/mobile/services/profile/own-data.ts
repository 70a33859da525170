import { instantSchema } from "@cwc/domain"
import * as z from "zod"
import { newId } from "@/services/device/crypto"
import { shareFile } from "@/services/device/share"
import { diskFull } from "@/services/disk-full"
import type { Queue } from "@/services/queue/queue"
import type { Account } from "@/services/session/account"

const EXPORT_FILE = "my-data.json"

/** Loose, so that the worker gets every field, including any that this app doesn't know. */
const exportSchema = z.looseObject({ exportedAt: instantSchema })

export async function downloadOwnData({ api, cache }: Account): Promise<void> {
  const text = JSON.stringify(await api.get("/me/export", exportSchema), null, 2)
  await cache.write(EXPORT_FILE, new TextEncoder().encode(text)).catch(diskFull)
  await shareFile(cache.pathTo(EXPORT_FILE), "application/json")
}

export function requestDeletion(queue: Queue): Promise<void> {
  return queue.add({ kind: "requestDeletion", clientId: newId(), payload: {} })
}
