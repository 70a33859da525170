import { FILE_RULES, MAX_RECEIPTS, MEGABYTE } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { SourceSheet } from "@/components/attachments/source-sheet"
import { Thumbnail } from "@/components/attachments/thumbnail"
import type { PdfFault } from "@/components/device/pdf-view-types"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Labelled } from "@/components/ui/text-field"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import type { Selection } from "@/services/device/pickers"
import type { Draft, DraftReceipt } from "@/services/drafts/draft"
import { addReceipts, beginPick, endPick } from "@/services/drafts/receipt-picking"

const limits = (): string =>
  t("Up to {{max}} photos or PDFs, each up to {{size}} MB", {
    max: MAX_RECEIPTS,
    size: FILE_RULES.receipt.maxBytes / MEGABYTE,
  })

const PDF_FAULTS: Record<PdfFault, (name: string) => string> = {
  locked: (name) =>
    t(
      "“{{name}}” was not added. It is locked with a password. Add a copy without one, or a photo.",
      { name },
    ),
  damaged: (name) =>
    t("“{{name}}” was not added. It is damaged and won't open. Save it again, or add a photo.", {
      name,
    }),
}

export function ReceiptsField({ draft, error }: { draft: Draft; error?: string }): ReactElement {
  const { drafts, workerId } = useAccount()
  const [isChoosing, setIsChoosing] = useState(false)
  const [leftOut, setLeftOut] = useState<string | null>(null)
  const tidying = useTask()
  const room = MAX_RECEIPTS - draft.receipts.length

  async function keep(selection: Selection): Promise<void> {
    setLeftOut(selection.leftOut)
    await addReceipts(drafts, draft.id, selection.picked)
  }

  function refuse(receipt: DraftReceipt, fault: PdfFault): void {
    setLeftOut((earlier) => [earlier, PDF_FAULTS[fault](receipt.name)].filter(Boolean).join("\n"))
    // A failed write comes back as the draft's `saving`.
    drafts.removeReceipt(draft.id, receipt).catch(() => {})
  }

  return (
    <Labelled label={t("Receipts")} error={error ?? tidying.error} hint={limits()}>
      {leftOut && <Notice tone="warning" title={leftOut} />}
      {draft.receipts.map((receipt) => (
        <Thumbnail
          key={receipt.id}
          label={receipt.name}
          file={{ type: receipt.type, fileName: drafts.fileName(draft.id, receipt) }}
          onPdfFault={(fault) => refuse(receipt, fault)}
          onRemove={() => tidying.run(() => drafts.removeReceipt(draft.id, receipt))}
        />
      ))}
      {room > 0 && (
        <ActionButton
          label={t("Add receipt")}
          glyph="paperclip"
          weight="secondary"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <SourceSheet
          title={t("Add receipt")}
          limit={room}
          allowPdf
          beforePick={() => beginPick(workerId, draft.id)}
          onPicked={keep}
          onClose={() => {
            setIsChoosing(false)
            tidying.run(() => endPick(workerId))
          }}
        />
      )}
    </Labelled>
  )
}
