import { type ReactElement, useImperativeHandle, useRef } from "react"
import { ActivityIndicator, View } from "react-native"
import Pdf, { type PdfRef } from "react-native-pdf"
import type { PdfViewProps } from "./pdf-view-types"

const FIT_WIDTH = 0
const FILL = { flex: 1, backgroundColor: "transparent" }

export function PdfView(props: PdfViewProps): ReactElement {
  return <OneFile key={props.uri} {...props} />
}

function OneFile({
  ref,
  uri,
  zoom = 1,
  onLoad,
  onPage,
  onReachEnd,
  onError,
}: PdfViewProps): ReactElement {
  const pdf = useRef<PdfRef>(null)
  const reading = useRef({ pageCount: 0, askedPage: 0, ended: false, failed: false })

  function arriveAt(page: number): void {
    const { pageCount, ended, failed } = reading.current
    if (pageCount === 0 || failed) return
    onPage(page)
    if (page < pageCount || ended) return
    reading.current.ended = true
    onReachEnd()
  }

  // The viewer has no scroll-end event, and short pages at the end never become its current page.
  // So a page that was asked for counts as reached, until the worker scrolls by hand again.
  useImperativeHandle(ref, () => ({
    goToPage(page) {
      const { pageCount } = reading.current
      if (pageCount === 0) return
      const askedPage = Math.min(Math.max(page, 1), pageCount)
      reading.current.askedPage = askedPage
      pdf.current?.setPage(askedPage)
      arriveAt(askedPage)
    },
  }))

  return (
    <View
      className="flex-1"
      testID="pdf-view"
      onTouchStart={() => {
        reading.current.askedPage = 0
      }}
    >
      <Pdf
        ref={pdf}
        source={{ uri }}
        style={FILL}
        trustAllCerts={false}
        scale={zoom}
        fitPolicy={FIT_WIDTH}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={(pageCount) => {
          if (reading.current.pageCount > 0 || reading.current.failed) return
          reading.current.pageCount = pageCount
          onLoad(pageCount)
          arriveAt(1)
        }}
        onPageChanged={(page) => {
          if (page >= reading.current.askedPage) arriveAt(page)
        }}
        onError={() => {
          reading.current.failed = true
          onError()
        }}
      />
    </View>
  )
}
