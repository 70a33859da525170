import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ClaimsList } from "@/components/pay/claims-list"
import { HoursList } from "@/components/pay/hours-list"
import { ActionButton } from "@/components/ui/action-button"
import type { Choice } from "@/components/ui/choice-chips"
import { Page } from "@/components/ui/page"
import { PillTabs } from "@/components/ui/pill-tabs"
import { t } from "@/lib/words"
import type { TabProps } from "@/navigation/routes"
import { newId } from "@/services/device/crypto"

type Segment = "hours" | "expenses"

const segments = (): Choice<Segment>[] => [
  { value: "hours", label: t("Hours") },
  { value: "expenses", label: t("Expenses") },
]

export function PayScreen({ navigation }: TabProps<"Pay">): ReactElement {
  const [segment, setSegment] = useState<Segment>("hours")
  const openClaim = (clientId: string): void => navigation.navigate("Claim", { clientId })
  const footer = segment === "expenses" && (
    <ActionButton label={t("New claim")} glyph="plus" onPress={() => openClaim(newId())} />
  )
  return (
    <Page title={t("Pay")} footer={footer}>
      <View className="px-4 pb-2">
        <PillTabs tabs={segments()} chosen={segment} onChoose={setSegment} />
      </View>
      {segment === "hours" ? (
        <HoursList onOpen={(periodId) => navigation.navigate("Period", { periodId })} />
      ) : (
        <ClaimsList onOpen={openClaim} />
      )}
    </Page>
  )
}
