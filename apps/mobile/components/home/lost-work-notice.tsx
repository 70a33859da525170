import type { ReactElement } from "react"
import { useStore } from "zustand"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useRecords } from "@/hooks/use-records"
import { formatPence, t } from "@/lib/words"
import { datesOf } from "@/services/pay/hours"
import type { Loss } from "@/services/records/losses"

function thingToDo(loss: Loss): string {
  switch (loss.kind) {
    case "signDocument":
      return t("Sign {{title}}", { title: loss.title })
    case "confirmHours":
      return t("Confirm hours for {{dates}}", { dates: datesOf(loss) })
    case "disputeHours":
      return t("Dispute hours for {{dates}}", { dates: datesOf(loss) })
    case "submitClaim":
      return t("Claim {{amount}}", { amount: formatPence(loss.amountPence) })
    case "addCertification":
      return t("Add {{type}}", { type: loss.type })
    case "requestDeletion":
      return t("Request data deletion")
  }
}

export function LostWorkNotice(): ReactElement | null {
  const { lostWork } = useAccount()
  const losses = useStore(lostWork.losses)
  // A loss is noticed as its list is read, and nothing else on Home reads this one.
  useRecords("claims")
  if (losses.length === 0) return null
  const advice = t("If it is still needed, do it again or ask your employer:")
  return (
    <Notice
      tone="warning"
      title={t("The server no longer has something that you sent")}
      detail={[advice, ...losses.map(thingToDo)].join("\n")}
    >
      <ActionButton
        label={t("I understand")}
        weight="quiet"
        onPress={() => void lostWork.acknowledge()}
      />
    </Notice>
  )
}
