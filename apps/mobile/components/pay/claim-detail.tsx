import { formatDate, formatPence } from "@cwc/domain"
import type { ReactElement } from "react"
import { type Loading, SavedCopyLine } from "@/components/records/load-states"
import { QUEUED_SENTENCE } from "@/components/sync/wording"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import type { HeldClaim } from "@/services/pay/claims"
import type { AnyFile } from "@/services/records/downloads"
import { Remark, Summary } from "./summary"
import { Timeline } from "./timeline"
import { CATEGORY_LABELS, tagOf } from "./wording"

interface ClaimDetailProps {
  claim: HeldClaim
  query: Loading
  onOpenReceipt: (title: string, file: AnyFile) => void
  onBack: () => void
}

export function ClaimDetail({
  claim,
  query,
  onOpenReceipt,
  onBack,
}: ClaimDetailProps): ReactElement {
  const receipts = claim.receipts.map((receipt, index) => {
    const title = `Receipt ${index + 1}`
    const isPdf = receipt.type === "application/pdf"
    return (
      <Row
        key={title}
        title={title}
        detail={isPdf ? "PDF" : "Photo"}
        glyph={isPdf ? "file-text" : "image"}
        onPress={() => onOpenReceipt(title, receipt)}
      />
    )
  })
  return (
    <Page title={CATEGORY_LABELS[claim.category]} subtitle={formatDate(claim.date)} onBack={onBack}>
      <PageScroll>
        <Summary
          figure={formatPence(claim.amountPence)}
          tag={tagOf(claim)}
          sentence={claim.queued ? QUEUED_SENTENCE : undefined}
        />
        {!claim.queued && <SavedCopyLine query={query} />}
        <Remark caption="Employer's note" text={claim.adminNote} />
        <Timeline history={claim.history} />
        <Remark caption="Description" text={claim.description} />
        <RowGroup caption="Receipts">{receipts}</RowGroup>
      </PageScroll>
    </Page>
  )
}
