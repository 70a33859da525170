import { newId } from "@/services/device/crypto"
import { saveLargeFile } from "@/services/device/large-file"
import { diskFull } from "@/services/disk-full"
import type { Queue } from "@/services/queue/queue"
import type { Account } from "@/services/session/account"

const ZIP = "application/zip"

export async function downloadOwnData({ api, cache }: Account): Promise<void> {
  const saved = await api.stream("/me/export?format=zip", ZIP, (body) =>
    saveLargeFile(cache.pathTo("my-data.zip"), body),
  )
  if (!saved) return diskFull(undefined)
  await saved.share(ZIP)
}

export function requestDeletion(queue: Queue): Promise<void> {
  return queue.add({ kind: "requestDeletion", clientId: newId(), payload: {} })
}
