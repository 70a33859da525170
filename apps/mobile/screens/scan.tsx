import { formatRecent } from "@cwc/domain"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { View } from "react-native"
import { NOT_REPORTED } from "@/components/home/status-card"
import { CameraNeeded } from "@/components/scan/camera-needed"
import { Viewfinder } from "@/components/scan/viewfinder"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { type GatePass, useGateScanner } from "@/hooks/use-gate-scanner"
import { useNow } from "@/hooks/use-now"
import { messageOf } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { useCameraAccess } from "@/services/device/camera-permission"
import { readQrFromPicture } from "@/services/device/qr-picture"

export function ScanScreen({ navigation }: ScreenProps<"Scan">): ReactElement {
  const openDeclaration = (pass: GatePass): void => navigation.replace("Declaration", pass)
  const { state, handleScan, reject } = useGateScanner(openDeclaration, navigation.isFocused)
  const camera = useCameraAccess()
  const [cameraFailed, setCameraFailed] = useState(false)
  const isFocused = useIsFocused()
  const now = useNow()

  const askForCamera = useEffectEvent(() => void camera.request())
  useEffect(() => {
    if (camera.access === "undetermined") askForCamera()
  }, [camera.access])

  function scanPicture(): void {
    readQrFromPicture?.().then(
      (text) =>
        text === null ? reject("No QR code was found in that picture.") : text && handleScan(text),
      (error: unknown) => reject(messageOf(error)),
    )
  }
  const pictureButton = readQrFromPicture && (
    <ActionButton
      label="Use a picture of the code"
      glyph="image"
      weight="secondary"
      onPress={scanPicture}
    />
  )

  if (state.is === "already-on-site") {
    const { siteName, checkInAt, reported } = state.visit
    return (
      <Page
        title="Scan"
        onBack={navigation.goBack}
        footer={
          <>
            <ActionButton
              label="Check in again"
              weight="secondary"
              onPress={() => openDeclaration(state.pass)}
            />
            <ActionButton label="Done" onPress={navigation.goBack} />
          </>
        }
      >
        <PageScroll>
          <FullState
            glyph={reported ? "check-circle" : "cloud-off"}
            tone={reported ? "success" : "warning"}
            title="Already on site"
            sentence={`You have been checked in at ${siteName} since ${formatRecent(checkInAt, now)}.${reported ? "" : ` ${NOT_REPORTED}.`}`}
          />
        </PageScroll>
      </Page>
    )
  }
  if (camera.access === "checking" || !isFocused) return <View className="flex-1 bg-ink" />
  if (camera.access === "granted" && !cameraFailed) {
    return (
      <Viewfinder
        state={state}
        onScan={handleScan}
        onError={() => setCameraFailed(true)}
        onClose={navigation.goBack}
      >
        {pictureButton}
      </Viewfinder>
    )
  }
  return (
    <CameraNeeded
      cause={cameraFailed ? "failed" : camera.access === "blocked" ? "blocked" : "denied"}
      onRetry={() => (cameraFailed ? setCameraFailed(false) : void camera.request())}
      onBack={navigation.goBack}
    >
      {state.is === "rejected" && (
        <Notice tone="danger" title={state.message} detail={state.detail} />
      )}
      {pictureButton}
    </CameraNeeded>
  )
}
