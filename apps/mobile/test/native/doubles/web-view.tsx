import { runInNewContext } from "node:vm"
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from "react"
import { Platform, View } from "react-native"
import type { WebViewProps } from "react-native-webview"
import { state } from "./state"
import { usePhoneEvent } from "./use-phone-event"

type Events = "onMessage" | "onLoadEnd" | "onContentProcessDidTerminate" | "onRenderProcessGone"
type Props = Pick<WebViewProps, "nestedScrollEnabled"> & { ref?: Ref<unknown> } & {
  [Name in keyof Pick<WebViewProps, Events>]: (event?: { nativeEvent: object }) => void
}

function show(strokes: typeof state.padStrokes) {
  state.padStrokes = strokes
}

/** Plays the page inside the real react-native-signature-canvas. Every new one starts blank. */
export function WebView({ ref, ...props }: Props) {
  const post = (data: string) =>
    void Promise.resolve().then(() => props.onMessage?.({ nativeEvent: { data } }))

  useImperativeHandle(ref, () => ({
    injectJavaScript(script: string) {
      const getData = () => post(JSON.stringify(state.padStrokes))
      function fromData(strokes: unknown) {
        show(JSON.parse(JSON.stringify(strokes)))
        getData()
      }
      void Promise.resolve().then(() => runInNewContext(script, { getData, fromData }))
    },
  }))

  usePhoneEvent("stroke", (points: { x: number; y: number }[]) => {
    // Unless the WebView claims the gesture, Android's scrolling view takes all after the first touch.
    const stolen = Platform.OS === "android" && !props.nestedScrollEnabled
    const drawn = (stolen ? points.slice(0, 1) : points).map((point) => ({
      ...point,
      time: Date.now(),
    }))
    post("BEGIN")
    show([...state.padStrokes, { points: drawn }])
    post("END")
  })

  usePhoneEvent("web-view-discarded", () => {
    show([])
    if (Platform.OS === "ios") props.onContentProcessDidTerminate?.({ nativeEvent: {} })
    else props.onRenderProcessGone?.({ nativeEvent: { didCrash: false } })
  })

  const finishLoading = useEffectEvent(() => props.onLoadEnd?.())
  useEffect(() => {
    show([])
    void Promise.resolve().then(() => finishLoading())
  }, [])
  return <View testID="web-view" />
}
