import { messageOf, t } from "@/lib/words"
import { newId } from "@/services/device/crypto"
import { keyValue } from "@/services/device/key-value"
import { type Picked, recoverPickedPhotos } from "@/services/device/pickers"
import { diskFull } from "@/services/disk-full"
import { type DraftReceipt, draftReceiptsSchema } from "./draft"
import type { Drafts } from "./drafts"

const cutShort = (): string =>
  t("The app closed while you were adding a receipt. Add any that is missing below.")

const pickKeyOf = (workerId: string): string => `receipt-pick/${workerId}`

export async function addReceipts(drafts: Drafts, id: string, picked: Picked[]): Promise<void> {
  const current = (): DraftReceipt[] => drafts.find(id)?.receipts ?? []
  const { error } = draftReceiptsSchema.safeParse([...current(), ...picked])
  if (error) throw new Error(error.issues[0]?.message)
  const added = await drafts.keepFiles(
    id,
    picked.map((file) => ({ ...file, id: newId() })),
  )
  await drafts.change(id, { receipts: [...current(), ...added] })
}

/** Notes which draft a picker is open for, in case Android kills the app behind it. */
export function beginPick(workerId: string, draftId: string): Promise<void> {
  return keyValue.set(pickKeyOf(workerId), draftId).catch(diskFull)
}

export function endPick(workerId: string): Promise<void> {
  return keyValue.remove(pickKeyOf(workerId))
}

/** Finishes a pick that a kill cut short. Gives its draft's id, and why any photo was lost. */
export async function resumePick(
  drafts: Drafts,
  workerId: string,
): Promise<{ clientId: string; pickError: string | null } | null> {
  const clientId = await keyValue.get(pickKeyOf(workerId))
  if (!clientId) return null
  try {
    await endPick(workerId)
    const { picked, leftOut } = await recoverPickedPhotos()
    if (picked.length > 0) await addReceipts(drafts, clientId, picked)
    return drafts.find(clientId)
      ? { clientId, pickError: picked.length > 0 ? leftOut : cutShort() }
      : null
  } catch (error) {
    return { clientId, pickError: messageOf(error) }
  }
}
