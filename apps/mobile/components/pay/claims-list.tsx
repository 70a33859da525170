import type { ReactElement } from "react"
import { View } from "react-native"
import { RecordList } from "@/components/records/record-list"
import { Notice } from "@/components/ui/notice"
import { Row } from "@/components/ui/row"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { useClaims } from "@/hooks/use-claims"
import { useDrafts } from "@/hooks/use-drafts"
import { formatDate, formatPence, retell, t } from "@/lib/words"
import type { HeldDraft } from "@/services/drafts/drafts"
import type { HeldClaim } from "@/services/pay/claims"
import { amountOf, categoryLabels, stateTags, tagOf } from "./wording"

interface ClaimRow {
  id: string
  title: string
  detail: string
  tag: StatusTagProps
}

function draftTag({ draft, saving }: HeldDraft): StatusTagProps {
  if (saving.is === "failed") return { label: t("Not saved"), tone: "danger" }
  return draft.refusal ? { label: t("Not accepted"), tone: "danger" } : stateTags().draft
}

function draftRow(held: HeldDraft): ClaimRow {
  const { id, amount, category, receipts, refusal } = held.draft
  const facts = [
    category && categoryLabels()[category],
    t("{{count}} receipts", { count: receipts.length }),
  ]
  return {
    id,
    title: amountOf(amount) ?? t("No amount yet"),
    detail: retell(refusal) || facts.filter(Boolean).join(", "),
    tag: draftTag(held),
  }
}

function claimRow(claim: HeldClaim): ClaimRow {
  return {
    id: claim.clientId,
    title: formatPence(claim.amountPence),
    detail: `${categoryLabels()[claim.category]}, ${formatDate(claim.date)}`,
    tag: tagOf(claim),
  }
}

export function ClaimsList({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { claims, query, older } = useClaims()
  const { drafts, unreadableCount } = useDrafts()
  // For a moment, one that is changing hands is both.
  const unsubmitted = drafts.filter(
    ({ draft }) => !claims.some(({ clientId }) => clientId === draft.id),
  )
  return (
    <RecordList
      query={query}
      older={older}
      sections={[
        { title: t("Drafts"), data: unsubmitted.map(draftRow) },
        { title: t("Claims"), data: claims.map(claimRow) },
      ]}
      header={
        unreadableCount > 0 ? (
          <View className="px-4 pt-2">
            <Notice
              tone="danger"
              title={t("{{count}} drafts can't be read", { count: unreadableCount })}
              detail={t("Nothing has been deleted. Update the app, or make the claim again.")}
            />
          </View>
        ) : null
      }
      empty={{
        glyph: "credit-card",
        title: t("No claims yet"),
        sentence: t("Paid for something at work? Start a new claim and add the receipt."),
      }}
      renderRow={({ id, title, detail, tag }) => (
        <Row
          title={title}
          detail={detail}
          trailing={<StatusTag {...tag} />}
          onPress={() => onOpen(id)}
        />
      )}
    />
  )
}
