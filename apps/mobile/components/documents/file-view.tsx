import type { ReactElement } from "react"
import { Image } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { LoadingRows } from "@/components/ui/loading-rows"
import { PageScroll } from "@/components/ui/page"
import { useFileUri } from "@/hooks/use-file-uri"
import type { AnyFile } from "@/services/records/downloads"
import { PdfReader } from "./pdf-reader"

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
  if (uri)
    return (
      <Image
        source={{ uri }}
        alt={title}
        accessibilityLabel={title}
        resizeMode="contain"
        className="flex-1"
      />
    )
  if (!error || isFetching) return <LoadingRows count={6} />
  return (
    <PageScroll>
      <FullState
        glyph="cloud-off"
        tone="warning"
        title="Not on this phone yet"
        sentence={error.message}
      >
        <ActionButton label="Try again" onPress={() => void refetch()} />
      </FullState>
    </PageScroll>
  )
}
