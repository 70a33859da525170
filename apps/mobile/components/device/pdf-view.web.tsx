import type { PDFPageProxy } from "pdfjs-dist"
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react"
import { t } from "@/lib/words"
import { openPdf } from "@/services/device/pdf-engine.web"
import { PdfPage } from "./pdf-page.web"
import type { PdfViewProps } from "./pdf-view-types"

/** Scroll positions are fractional, and can stop just short of the full height. */
const END_TOLERANCE_PX = 4

export function PdfView(props: PdfViewProps): ReactElement {
  return <OneFile key={props.uri} {...props} />
}

const pageBoxes = (scroller: HTMLElement): HTMLElement[] =>
  Array.from(scroller.querySelectorAll<HTMLElement>(":scope > div"))

function measure(scroller: HTMLElement): { current: number; near: number[]; atEnd: boolean } {
  const { scrollTop, clientHeight, scrollHeight } = scroller
  const boxes = pageBoxes(scroller)
  const pagesAbove = (line: number): number =>
    boxes.filter((box) => box.offsetTop + box.offsetHeight < line).length
  const atEnd = scrollTop + clientHeight >= scrollHeight - END_TOLERANCE_PX
  const begun = boxes.filter(
    (box) => box.offsetTop <= scrollTop + Math.min(clientHeight, box.offsetHeight) / 2,
  )
  return {
    current: atEnd ? boxes.length : Math.max(1, begun.length),
    near: [pagesAbove(scrollTop - clientHeight), pagesAbove(scrollTop + 2 * clientHeight)],
    atEnd,
  }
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
  const scrollerRef = useRef<HTMLDivElement>(null)
  const reading = useRef({ page: 0, place: 0, ended: false, failed: false })
  const [pages, setPages] = useState<PDFPageProxy[]>([])
  const [view, setView] = useState({ first: 0, last: -1, width: 0 })

  function fail(): void {
    if (reading.current.failed) return
    reading.current.failed = true
    onError()
  }

  function follow(): void {
    const scroller = scrollerRef.current
    // A covered screen has no height, and would seem to be scrolled to its end.
    if (!scroller?.clientHeight || pages.length === 0 || reading.current.failed) return
    const { current, near, atEnd } = measure(scroller)
    const [first = 0, last = 0] = near
    const width = scroller.clientWidth * zoom
    if (first !== view.first || last !== view.last || width !== view.width) {
      setView({ first, last, width })
    }
    if (current !== reading.current.page) onPage(current)
    if (atEnd && !reading.current.ended) onReachEnd()
    reading.current.page = current
    reading.current.place = scroller.scrollTop / scroller.scrollHeight
    reading.current.ended ||= atEnd
  }

  const reportFailure = useEffectEvent(fail)
  const reportLoad = useEffectEvent(onLoad)
  useEffect(() => {
    let wanted = true
    const opening = openPdf(uri)
    opening
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_, i) => pdf.getPage(i + 1))),
      )
      .then((loaded) => {
        if (!wanted) return
        setPages(loaded)
        reportLoad(loaded.length)
      })
      .catch(() => wanted && reportFailure())
    return () => {
      wanted = false
      opening.then((pdf) => pdf.destroy()).catch(() => {})
    }
  }, [uri])

  // An observer also reports once at the start, which is what ends a file that needs no scrolling.
  const followResize = useEffectEvent(follow)
  useEffect(() => {
    if (!scrollerRef.current || pages.length === 0) return
    const observer = new ResizeObserver(() => followResize())
    observer.observe(scrollerRef.current)
    return () => observer.disconnect()
  }, [pages])

  // Without this, zooming out would land on the last page and count as having read to it.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current
    if (!scroller) return
    scroller.style.setProperty("--page-width", `${zoom * 100}%`)
    scroller.scrollTop = reading.current.place * scroller.scrollHeight
    followResize()
  }, [zoom])

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      const scroller = scrollerRef.current
      if (!scroller) return
      const isLast = page >= pages.length
      scroller.scrollTop = isLast
        ? scroller.scrollHeight
        : (pageBoxes(scroller)[page - 1]?.offsetTop ?? 0)
    },
  }))

  return (
    <div className="relative h-full min-h-0 w-full flex-1">
      <div
        ref={scrollerRef}
        role="region"
        aria-label={t("Document pages")}
        tabIndex={0}
        data-testid="pdf-view"
        className="absolute inset-0 flex flex-col gap-2 overflow-x-auto overflow-y-scroll"
        onScroll={follow}
      >
        {pages.map((page, index) => (
          <PdfPage
            key={page.pageNumber}
            page={page}
            isNear={index >= view.first && index <= view.last}
            width={view.width}
            onError={fail}
          />
        ))}
      </div>
    </div>
  )
}
