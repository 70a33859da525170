import { formatDate } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { FileView } from "@/components/documents/file-view"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useCertifications } from "@/hooks/use-certifications"
import type { ScreenProps } from "@/navigation/routes"
import { removeCard } from "@/services/profile/new-card"

/** One certification: its photo, and the ways to put it right. */
export function CardScreen({ navigation, route }: ScreenProps<"Card">): ReactElement {
  const { queue } = useAccount()
  const card = useCertifications().cards.find(({ clientId }) => clientId === route.params.clientId)
  const [isAsking, setIsAsking] = useState(false)
  if (!card) {
    return (
      <Page title="Certification" onBack={navigation.goBack}>
        <PageScroll>
          <FullState
            glyph="credit-card"
            title="Removed"
            sentence="This card is no longer on your profile."
          />
        </PageScroll>
      </Page>
    )
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label="Remove"
        weight="secondary"
        className="grow"
        onPress={() => setIsAsking(true)}
      />
      <ActionButton
        label="Correct details"
        className="grow-[3]"
        onPress={() => navigation.navigate("AddCertification", { card })}
      />
    </View>
  )
  return (
    <Page
      title={card.type}
      subtitle={`No. ${card.number} · Expiry ${formatDate(card.expiresOn)}`}
      onBack={navigation.goBack}
      footer={footer}
    >
      {card.photo && <FileView file={card.photo} title={card.type} />}
      {isAsking && (
        <ConfirmDialog
          title="Remove this card?"
          message="It will stop counting towards your compliance."
          favoursCancel
          cancelLabel="Keep card"
          onCancel={() => setIsAsking(false)}
          answers={[
            {
              label: "Remove card",
              weight: "danger",
              run: () => removeCard(queue, card).then(navigation.goBack),
            },
          ]}
        />
      )}
    </Page>
  )
}
