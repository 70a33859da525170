import type { ReactElement } from "react"
import { FileView } from "@/components/documents/file-view"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import type { ScreenProps } from "@/navigation/routes"
import { shareFile } from "@/services/device/share"

/** A RAMS, stamped copy, receipt or card photo, to read and not to sign. */
export function FileScreen({ navigation, route }: ScreenProps<"File">): ReactElement {
  const { title, subtitle, file, shareable } = route.params
  const { downloads } = useAccount()
  const sharing = useTask()
  const footer = shareable && (
    <>
      {sharing.error && <Notice tone="danger" title={sharing.error} />}
      <ActionButton
        label="Save or share"
        glyph="share"
        weight="secondary"
        onPress={() => sharing.run(async () => shareFile(await downloads.fetch(file), file.type))}
      />
    </>
  )
  return (
    <Page title={title} subtitle={subtitle} onBack={navigation.goBack} footer={footer}>
      <FileView file={file} title={title} />
    </Page>
  )
}
