import { type BarcodeSettings, CameraView } from "expo-camera"
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import { loadQrDecoder } from "@/services/device/qr-decoder"

interface QrCameraProps {
  torch: boolean
  /** Repeats for as long as the code is in view. */
  onScan: (text: string) => void
  onError: () => void
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] }

/** Holds the camera while mounted, so unmount it when the screen loses focus. */
export function QrCamera({ torch, onScan, onError }: QrCameraProps): ReactElement | null {
  const [canDecode, setCanDecode] = useState(false)
  const reportError = useEffectEvent(onError)
  useEffect(() => {
    loadQrDecoder().then(
      () => setCanDecode(true),
      () => reportError(),
    )
  }, [])

  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latestOnScan = useRef(onScan)
  useEffect(() => {
    latestOnScan.current = onScan
  })

  if (!canDecode) return null
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latestOnScan.current(data)}
      onMountError={() => onError()}
    />
  )
}
