import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ClaimsList } from "@/components/pay/claims-list"
import { HoursList } from "@/components/pay/hours-list"
import { ActionButton } from "@/components/ui/action-button"
import { Page } from "@/components/ui/page"
import { PillTabs } from "@/components/ui/pill-tabs"
import type { TabProps } from "@/navigation/routes"
import { newId } from "@/services/device/crypto"

const SEGMENTS = ["Hours", "Expenses"] as const

export function PayScreen({ navigation }: TabProps<"Pay">): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("Hours")
  const openClaim = (clientId: string): void => navigation.navigate("Claim", { clientId })
  const footer = segment === "Expenses" && (
    <ActionButton label="New claim" glyph="plus" onPress={() => openClaim(newId())} />
  )
  return (
    <Page title="Pay" footer={footer}>
      <View className="px-4 pb-2">
        <PillTabs labels={SEGMENTS} chosen={segment} onChoose={setSegment} />
      </View>
      {segment === "Hours" ? (
        <HoursList onOpen={(periodId) => navigation.navigate("Period", { periodId })} />
      ) : (
        <ClaimsList onOpen={openClaim} />
      )}
    </Page>
  )
}
