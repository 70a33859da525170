import type { CameraViewProps } from "expo-camera"
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from "react"
import { View } from "react-native"
import { permissionResponse, prompt } from "./permissions"
import { cached } from "./pickers"
import { native, state } from "./state"
import { usePhoneEvent } from "./use-phone-event"

const REPEATS = 3
const NOWHERE = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } }

export const Camera = {
  getCameraPermissionsAsync: native(() => permissionResponse("camera")),
  requestCameraPermissionsAsync: native(() => {
    prompt("camera")
    return permissionResponse("camera")
  }),
}

const takePictureAsync = native(() => {
  const [inView] = state.nextPick ?? []
  if (!inView || state.permissions.camera !== "granted") throw new Error("Failed to capture image")
  return { uri: cached(inView.bytes, ".jpg") }
})

function setTorch(on: boolean) {
  state.torchOn = on
}

/** Reports a code several times in a row, and only with permission. */
export function CameraView({
  ref,
  enableTorch = false,
  onCameraReady,
  barcodeScannerSettings,
  onBarcodeScanned,
  onMountError,
}: CameraViewProps & { ref?: Ref<unknown> }) {
  function scan() {
    const scanning = barcodeScannerSettings?.barcodeTypes.includes("qr")
    if (!scanning || state.qrInView === null || state.permissions.camera !== "granted") return
    const data = state.qrInView
    state.qrInView = null
    for (let frame = 0; frame < REPEATS; frame++)
      onBarcodeScanned?.({ type: "qr", data, cornerPoints: [], bounds: NOWHERE })
  }
  usePhoneEvent("qr", scan)
  usePhoneEvent("camera-failure", () => onMountError?.({ message: "Camera is in use" }))

  useImperativeHandle(ref, () => ({ takePictureAsync }))
  const reportReady = useEffectEvent(() => onCameraReady?.())
  useEffect(() => void reportReady(), [])

  const scanAtStart = useEffectEvent(scan)
  useEffect(() => scanAtStart(), [])
  useEffect(() => {
    setTorch(enableTorch)
    return () => setTorch(false)
  }, [enableTorch])
  return <View testID="camera" />
}
