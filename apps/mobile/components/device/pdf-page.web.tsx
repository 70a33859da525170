import type { PDFPageProxy } from "pdfjs-dist"
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react"

interface PdfPageProps {
  page: PDFPageProxy
  /** A page far from the viewport keeps its place and holds no pixels. */
  isNear: boolean
  width: number
  onError: () => void
}

/** Enough pixels to read small print after a pinch, and to stay within a browser's canvas limit. */
const MIN_DRAWN_WIDTH = 1000
const MAX_DRAWN_PIXELS = 8_000_000

function Drawn({ page, width, onError }: Omit<PdfPageProps, "isNear">): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const [text, setText] = useState("")
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const canvas = canvasRef.current
    if (!canvas) return
    const natural = page.getViewport({ scale: 1 })
    const scale = Math.min(
      Math.max(MIN_DRAWN_WIDTH, width * devicePixelRatio) / natural.width,
      Math.sqrt(MAX_DRAWN_PIXELS / (natural.width * natural.height)),
    )
    const viewport = page.getViewport({ scale })
    canvas.width = viewport.width
    canvas.height = viewport.height

    let wanted = true
    const drawing = page.render({ canvas, viewport })
    drawing.promise
      .then(() => page.getTextContent())
      .then(({ items }) => setText(items.map((item) => ("str" in item ? item.str : "")).join(" ")))
      .catch(() => wanted && reportError())
    return () => {
      wanted = false
      drawing.cancel()
      page.cleanup()
    }
  }, [page, width])

  // A canvas's children are what a screen reader reads.
  return (
    <canvas ref={canvasRef} className="absolute size-full">
      {text}
    </canvas>
  )
}

export function PdfPage({ isNear, ...props }: PdfPageProps): ReactElement {
  const { width, height } = props.page.getViewport({ scale: 1 })
  return (
    <div
      className="relative shrink-0 bg-paper"
      style={{ width: "var(--page-width, 100%)", aspectRatio: width / height }}
    >
      {isNear && <Drawn {...props} />}
    </div>
  )
}
