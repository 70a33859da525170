import { type ReactElement, useEffect, useEffectEvent, useRef } from "react"
import SignaturePad from "signature_pad"
import { drawingFrom } from "./signature-drawing"
import { PEN, type SignatureCanvasProps } from "./signature-types"

function fitToLayout(canvas: HTMLCanvasElement, pad: SignaturePad): void {
  // A covered screen has no size. The strokes wait in the pad until it is shown again.
  if (canvas.clientWidth === 0) return
  canvas.width = canvas.clientWidth * devicePixelRatio
  canvas.height = canvas.clientHeight * devicePixelRatio
  canvas.getContext("2d")?.scale(devicePixelRatio, devicePixelRatio)
  pad.redraw()
}

export function SignatureCanvas({ onDrawingChange, onChange }: SignatureCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const reportDrawing = useEffectEvent(onDrawingChange)
  const reportChange = useEffectEvent(onChange)

  useEffect(() => {
    const canvas = canvasRef.current
    if (!canvas) return
    // The pad sets `touch-action: none`, which is what stops a touch browser from scrolling.
    const pad = new SignaturePad(canvas, PEN)
    pad.addEventListener("beginStroke", () => reportDrawing(true))
    pad.addEventListener("endStroke", () => {
      reportDrawing(false)
      reportChange(drawingFrom(pad.toData()))
    })
    // Chromium still reads a quick stroke as a fling, and would swallow the tap on Submit after it.
    canvas.addEventListener("touchmove", (event) => event.preventDefault(), { passive: false })
    const observer = new ResizeObserver(() => fitToLayout(canvas, pad))
    observer.observe(canvas)
    return () => {
      observer.disconnect()
      pad.off()
      reportDrawing(false)
    }
  }, [])

  return (
    <div className="relative h-full w-full flex-1 bg-paper">
      <canvas ref={canvasRef} data-testid="signature-canvas" className="absolute size-full" />
    </div>
  )
}
