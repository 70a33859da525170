import type { ReactElement } from "react"
import { Image } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { LoadingRows } from "@/components/ui/loading-rows"
import { PageScroll } from "@/components/ui/page"
import { useServerFile } from "@/hooks/use-server-file"
import type { ServerFile } from "@/services/records/downloads"
import { PdfReader } from "./pdf-reader"

interface ServerFileViewProps {
  file: ServerFile
  title: string
  onReadChange?: (isRead: boolean) => void
}

/** A PDF or photo from the server, filling its page. */
export function ServerFileView({ file, title, onReadChange }: ServerFileViewProps): ReactElement {
  const { data, error, isFetching, refetch } = useServerFile(file)
  if (data && file.type === "application/pdf")
    return <PdfReader uri={data.uri} onReadChange={onReadChange} />
  if (data)
    return (
      <Image
        source={{ uri: data.uri }}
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
