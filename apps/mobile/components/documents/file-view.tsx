import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { LoadingRows } from "@/components/ui/loading-rows"
import { PageScroll } from "@/components/ui/page"
import { useFileUri } from "@/hooks/use-file-uri"
import { messageOf, t } from "@/lib/words"
import type { AnyFile } from "@/services/records/downloads"
import { PdfReader } from "./pdf-reader"
import { PhotoViewer } from "./photo-viewer"

interface FileViewProps {
  file: AnyFile
  title: string
  onReadChange?: (isRead: boolean) => void
}

/** A PDF or photo, filling its page. */
export function FileView({ file, title, onReadChange }: FileViewProps): ReactElement {
  const { data: uri, error, isFetching, refetch } = useFileUri(file)
  if (uri && file.type === "application/pdf")
    return <PdfReader uri={uri} onReadChange={onReadChange} />
  if (uri) return <PhotoViewer uri={uri} title={title} />
  if (!error || isFetching) return <LoadingRows count={6} />
  return (
    <PageScroll>
      <FullState
        glyph="cloud-off"
        tone="warning"
        title={t("Not on this phone yet")}
        sentence={messageOf(error)}
      >
        <ActionButton label={t("Try again")} onPress={() => void refetch()} />
      </FullState>
    </PageScroll>
  )
}
