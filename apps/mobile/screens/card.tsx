import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { FileView } from "@/components/documents/file-view"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useCertifications } from "@/hooks/use-certifications"
import { formatDate, t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { removeCard } from "@/services/profile/new-card"

/** One certification: its photo, and the ways to put it right. */
export function CardScreen({ navigation, route }: ScreenProps<"Card">): ReactElement {
  const { queue } = useAccount()
  const card = useCertifications().cards.find(({ clientId }) => clientId === route.params.clientId)
  const [isAsking, setIsAsking] = useState(false)
  if (!card) {
    return (
      <Page title={t("Certification")} onBack={navigation.goBack}>
        <PageScroll>
          <FullState
            glyph="credit-card"
            title={t("Removed")}
            sentence={t("This card is no longer on your profile.")}
          />
        </PageScroll>
      </Page>
    )
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label={t("Remove")}
        weight="secondary"
        className="grow"
        onPress={() => setIsAsking(true)}
      />
      <ActionButton
        label={t("Correct details")}
        className="grow-[3]"
        onPress={() => navigation.navigate("AddCertification", { card })}
      />
    </View>
  )
  return (
    <Page
      title={card.type}
      subtitle={t("No. {{number}} · Expiry {{date}}", {
        number: card.number,
        date: formatDate(card.expiresOn),
      })}
      onBack={navigation.goBack}
      footer={footer}
    >
      {card.photo && <FileView file={card.photo} title={card.type} />}
      {isAsking && (
        <ConfirmDialog
          title={t("Remove this card?")}
          message={t("It will stop counting towards your compliance.")}
          favoursCancel
          cancelLabel={t("Keep card")}
          onCancel={() => setIsAsking(false)}
          answers={[
            {
              label: t("Remove card"),
              weight: "danger",
              run: () => removeCard(queue, card).then(navigation.goBack),
            },
          ]}
        />
      )}
    </Page>
  )
}
