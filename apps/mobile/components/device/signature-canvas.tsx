import { type ReactElement, useEffect, useEffectEvent, useRef } from "react"
import { View } from "react-native"
import SignatureView, { type SignatureViewRef } from "react-native-signature-canvas"
import * as z from "zod"
import { drawingFrom } from "./signature-drawing"
import { PEN, type SignatureCanvasProps } from "./signature-types"

// Loose, because the pad needs its own fields (time, colour, width) back to redraw a stroke.
const padStrokesSchema = z.array(
  z.looseObject({ points: z.array(z.looseObject({ x: z.number(), y: z.number() })) }),
)

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; border-radius: 0; box-shadow: none; touch-action: none;
  }
  .m-signature-pad--footer, img { display: none; }
`

export function SignatureCanvas({ onDrawingChange, onChange }: SignatureCanvasProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null)
  const padStrokes = useRef<z.infer<typeof padStrokesSchema>>([])

  const releaseScrolling = useEffectEvent(() => onDrawingChange(false))
  useEffect(() => () => releaseScrolling(), [])

  function endStroke(): void {
    onDrawingChange(false)
    pad.current?.getData()
  }

  function report(json: string): void {
    padStrokes.current = padStrokesSchema.parse(JSON.parse(json))
    onChange(drawingFrom(padStrokes.current))
  }

  // The system can discard a covered WebView, which then comes back blank.
  function redraw(): void {
    if (padStrokes.current.length > 0) pad.current?.fromData(padStrokes.current, false)
  }

  return (
    // A native touch locks scrolling sooner than the WebView's message, and is the only sign of a
    // cancelled stroke.
    <View
      className="flex-1 bg-paper"
      testID="signature-canvas"
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={endStroke}
    >
      <SignatureView
        ref={pad}
        {...PEN}
        webStyle={CANVAS_ONLY}
        // On Android this makes the WebView keep a gesture that its parent would take as a scroll.
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        webviewProps={{
          overScrollMode: "never",
          onRenderProcessGone: () => pad.current?.reinitialize(),
        }}
        onBegin={() => onDrawingChange(true)}
        onEnd={endStroke}
        onGetData={report}
        onLoadEnd={redraw}
      />
    </View>
  )
}
