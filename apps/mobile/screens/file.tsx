import type { ReactElement } from "react"
import { FileView } from "@/components/documents/file-view"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { shareCopy } from "@/services/documents/share-copy"

/** A RAMS, stamped copy or receipt, to read and not to sign. */
export function FileScreen({ navigation, route }: ScreenProps<"File">): ReactElement {
  const { title, subtitle, file, shareable } = route.params
  const account = useAccount()
  const sharing = useTask()
  const footer = shareable && (
    <>
      {sharing.error && <Notice tone="danger" title={sharing.error} />}
      <ActionButton
        label={t("Save or share")}
        glyph="share"
        weight="secondary"
        onPress={() => sharing.run(() => shareCopy(account, route.params))}
      />
    </>
  )
  return (
    <Page title={title} subtitle={subtitle} onBack={navigation.goBack} footer={footer}>
      <FileView file={file} title={title} />
    </Page>
  )
}
