import type { ReactElement } from "react"
import { type Loading, SavedCopyLine } from "@/components/records/load-states"
import { queuedSentence } from "@/components/sync/wording"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { formatDate, formatPence, t } from "@/lib/words"
import type { StackRoutes } from "@/navigation/routes"
import { copyToDraft } from "@/services/drafts/hand-over"
import type { HeldClaim } from "@/services/pay/claims"
import type { AnyFile } from "@/services/records/downloads"
import { Remark, Summary } from "./summary"
import { Timeline } from "./timeline"
import { categoryLabels, tagOf } from "./wording"

interface ClaimDetailProps {
  claim: HeldClaim
  query: Loading
  onOpenReceipt: (title: string, file: AnyFile) => void
  onCopied: (draft: StackRoutes["Claim"]) => void
  onBack: () => void
}

export function ClaimDetail({
  claim,
  query,
  onOpenReceipt,
  onCopied,
  onBack,
}: ClaimDetailProps): ReactElement {
  const account = useAccount()
  const copying = useTask()
  const footer = claim.state === "rejected" && (
    <>
      {copying.error && <Notice tone="danger" title={copying.error} />}
      <ActionButton
        label={t("Copy to a new claim")}
        glyph="copy"
        busyLabel={copying.busy && t("Copying…")}
        onPress={() => copying.run(() => copyToDraft(account, claim).then(onCopied))}
      />
    </>
  )
  const receipts = claim.receipts.map((receipt, index) => {
    const title = t("Receipt {{number}}", { number: index + 1 })
    const isPdf = receipt.type === "application/pdf"
    return (
      <Row
        key={title}
        title={title}
        detail={isPdf ? "PDF" : t("Photo")}
        glyph={isPdf ? "file-text" : "image"}
        onPress={() => onOpenReceipt(title, receipt)}
      />
    )
  })
  return (
    <Page
      title={categoryLabels()[claim.category]}
      subtitle={formatDate(claim.date)}
      onBack={onBack}
      footer={footer}
    >
      <PageScroll>
        <Summary
          figure={formatPence(claim.amountPence)}
          tag={tagOf(claim)}
          sentence={claim.queued ? queuedSentence() : undefined}
        />
        {!claim.queued && <SavedCopyLine query={query} />}
        <Remark caption={t("Employer's note")} text={claim.adminNote} />
        <Timeline history={claim.history} />
        <Remark caption={t("Description")} text={claim.description} />
        <RowGroup caption={t("Receipts")}>{receipts}</RowGroup>
      </PageScroll>
    </Page>
  )
}
