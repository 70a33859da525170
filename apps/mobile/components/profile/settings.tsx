import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { LanguageChoice } from "@/components/language-choice"
import { RefusedActions } from "@/components/records/refused-actions"
import { GroupCaption, Row, RowGroup } from "@/components/ui/row"
import { useMe } from "@/hooks/use-me"
import { t } from "@/lib/words"
import { ActivityLogSheet } from "./activity-log-sheet"
import { DeletionDialog, DeletionPending } from "./deletion"
import { SignOutDialog } from "./sign-out-dialog"

export function Settings({ onOpenYourData }: { onOpenYourData: () => void }): ReactElement {
  const me = useMe()
  const [asking, setAsking] = useState<"log" | "sign-out" | "deletion" | null>(null)
  const close = (): void => setAsking(null)
  return (
    <View className="gap-6">
      <RefusedActions kind="requestDeletion" />
      {me?.deletionRequestedAt && <DeletionPending requestedAt={me.deletionRequestedAt} />}
      <View className="gap-2">
        <GroupCaption>{t("Language")}</GroupCaption>
        <LanguageChoice />
      </View>
      <RowGroup caption={t("Settings")}>
        <Row
          glyph="lock"
          title={t("Your data")}
          detail={t("Who looked at it, and your signed-in phones")}
          onPress={onOpenYourData}
        />
        <Row
          glyph="activity"
          title={t("Activity log")}
          detail={t("To share if something went wrong")}
          onPress={() => setAsking("log")}
        />
        <Row
          glyph="log-out"
          title={t("Sign out")}
          detail={me?.email}
          onPress={() => setAsking("sign-out")}
        />
        {!me?.deletionRequestedAt && (
          <Row
            danger
            glyph="trash-2"
            title={t("Request data deletion")}
            onPress={() => setAsking("deletion")}
          />
        )}
      </RowGroup>
      {asking === "log" && <ActivityLogSheet onClose={close} />}
      {asking === "sign-out" && <SignOutDialog onClose={close} />}
      {asking === "deletion" && <DeletionDialog onClose={close} />}
    </View>
  )
}
