import { asTypedDate } from "@/lib/typed-date"
import { t } from "@/lib/words"
import { newId } from "@/services/device/crypto"
import { files } from "@/services/device/files"
import type { HeldClaim } from "@/services/pay/claims"
import { type Action, ofKind, type PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { Downloads } from "@/services/records/downloads"
import type { Records } from "@/services/records/records"
import type { Draft } from "./draft"
import type { Drafts, ReceiptFile } from "./drafts"

// A claim moves between the drafts and the queue by being written to one and then dropped from the
// other. A kill in between leaves it in both under one id, and the queue's copy wins.

export async function submitDraft(
  { drafts, queue }: { drafts: Drafts; queue: Queue },
  draft: Draft,
  payload: PayloadOf<"submitClaim">,
): Promise<void> {
  const receipts = await drafts.readFiles(draft)
  await queue.add({ kind: "submitClaim", clientId: draft.id, payload, files: receipts })
  // Nothing may be awaited before this: it must take its turn ahead of a quick refusal's new draft.
  await drafts.remove(draft.id)
}

/** Run before the queue starts sending. A draft that won't go must not keep the app from opening. */
export async function dropSubmittedDrafts(
  drafts: Drafts,
  queue: Queue,
  records: Records,
): Promise<void> {
  const queued = ofKind(queue.state.getState().actions, "submitClaim").filter(
    (action) => !action.refused,
  )
  for (const { clientId } of [...queued, ...records.read("claims")]) {
    if (drafts.find(clientId)) await drafts.remove(clientId).catch(() => {})
  }
}

function asTyped({
  date,
  category,
  amountPence,
  description,
}: PayloadOf<"submitClaim">): Partial<Draft> {
  const amount = (amountPence / 100).toFixed(2)
  return { date: asTypedDate(date), category, amount, description }
}

/** Starts a new draft from a claim. Gives its id, and a warning if a receipt could not be fetched. */
export async function copyToDraft(
  { drafts, downloads }: { drafts: Drafts; downloads: Downloads },
  claim: HeldClaim,
): Promise<{ clientId: string; pickError: string | null }> {
  const receipts: ReceiptFile[] = []
  for (const [index, receipt] of claim.receipts.entries()) {
    const bytes = await downloads
      .fetch(receipt)
      .then(files.read)
      .catch(() => null)
    if (bytes)
      receipts.push({
        id: newId(),
        type: receipt.type,
        name: t("Receipt {{number}}", { number: index + 1 }),
        bytes,
      })
  }
  const clientId = newId()
  await drafts.change(clientId, {
    ...asTyped(claim),
    receipts: await drafts.keepFiles(clientId, receipts),
  })
  const isWhole = receipts.length === claim.receipts.length
  return {
    clientId,
    pickError: isWhole
      ? null
      : t("Not every receipt could be fetched. Add any that is missing below."),
  }
}

export async function returnToDraft(
  drafts: Drafts,
  { clientId, payload, attachments, lastError }: Action<"submitClaim">,
  queuedFileName: Queue["fileName"],
): Promise<void> {
  const receipts: ReceiptFile[] = []
  for (const [index, attachment] of attachments.entries()) {
    const fileName = queuedFileName(clientId, attachment)
    if (!(await files.exists(fileName))) continue
    receipts.push({
      ...attachment,
      name: attachment.name ?? t("Receipt {{number}}", { number: index + 1 }),
      bytes: await files.read(fileName),
    })
  }
  await drafts.change(clientId, {
    ...asTyped(payload),
    receipts: await drafts.keepFiles(clientId, receipts),
    refusal: lastError,
  })
}

/** A refused claim's entry under "Not accepted" goes with its draft. */
export async function deleteDraft(
  { drafts, queue }: { drafts: Drafts; queue: Queue },
  id: string,
): Promise<void> {
  await drafts.remove(id)
  await queue.dismiss(id)
}
