import { type ReactElement, useRef, useState } from "react"
import { View } from "react-native"
import { PdfView } from "@/components/device/pdf-view"
import type { PdfViewHandle } from "@/components/device/pdf-view-types"
import { AppText } from "@/components/ui/app-text"
import { FullState } from "@/components/ui/full-state"
import { PageScroll } from "@/components/ui/page"
import { RoundButton } from "@/components/ui/round-button"
import { t } from "@/lib/words"
import { ViewerBar } from "./viewer-bar"

interface PdfReaderProps {
  uri: string
  /** True once the last page is reached; false again if the file then fails to draw. */
  onReadChange?: (isRead: boolean) => void
}

export function PdfReader({ uri, onReadChange }: PdfReaderProps): ReactElement {
  const view = useRef<PdfViewHandle>(null)
  const [page, setPage] = useState(1)
  const [pageCount, setPageCount] = useState(0)
  const [zoom, setZoom] = useState(1)
  const [failed, setFailed] = useState(false)

  function turnTo(wanted: number): void {
    setPage(wanted)
    view.current?.goToPage(wanted)
  }

  function fail(): void {
    setFailed(true)
    onReadChange?.(false)
  }

  if (failed) {
    return (
      <PageScroll>
        <FullState
          glyph="alert-octagon"
          tone="danger"
          title={t("This PDF won't open")}
          sentence={t("Ask your site manager for a copy that does.")}
        />
      </PageScroll>
    )
  }
  return (
    <View className="flex-1 bg-muted">
      <PdfView
        ref={view}
        uri={uri}
        zoom={zoom}
        onLoad={setPageCount}
        onPage={setPage}
        onReachEnd={() => onReadChange?.(true)}
        onError={fail}
      />
      <ViewerBar zoom={zoom} onZoom={setZoom}>
        {pageCount > 1 && (
          <>
            <RoundButton
              label={t("Previous page")}
              glyph="chevron-up"
              disabled={page <= 1}
              onPress={() => turnTo(page - 1)}
            />
            <AppText look="secondary" className="shrink text-center font-semibold">
              {t("Page {{page}} of {{pageCount}}", { page, pageCount })}
            </AppText>
            <RoundButton
              label={t("Next page")}
              glyph="chevron-down"
              disabled={page >= pageCount}
              onPress={() => turnTo(page + 1)}
            />
          </>
        )}
      </ViewerBar>
    </View>
  )
}
