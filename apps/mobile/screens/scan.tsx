import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { View } from "react-native"
import { CheckOutDialog } from "@/components/check-out/check-out-dialog"
import { AlreadyOnSite } from "@/components/scan/already-on-site"
import { CameraNeeded } from "@/components/scan/camera-needed"
import { Viewfinder } from "@/components/scan/viewfinder"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useCameraAccess } from "@/hooks/use-camera-access"
import { useGateScanner } from "@/hooks/use-gate-scanner"
import { messageOf, t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import type { GatePass } from "@/services/attendance/gate-code"
import { readQrFromPicture } from "@/services/device/qr-picture"

export function ScanScreen(props: ScreenProps<"Scan">): ReactElement {
  // A gate link can arrive while the scanner is showing the outcome of another code.
  return <Scanner key={props.route.params?.code} {...props} />
}

function Scanner({ navigation, route }: ScreenProps<"Scan">): ReactElement {
  const linkedCode = route.params?.code
  const openDeclaration = (pass: GatePass): void => navigation.replace("Declaration", pass)
  const { state, handleScan, reject } = useGateScanner(openDeclaration, navigation.isFocused)
  const camera = useCameraAccess()
  const [cameraFailed, setCameraFailed] = useState(false)
  const isFocused = useIsFocused()

  const judgeLink = useEffectEvent(handleScan)
  useEffect(() => {
    if (linkedCode) judgeLink(linkedCode)
  }, [linkedCode])
  const [needsCamera, setNeedsCamera] = useState(!linkedCode)
  if (state.is === "rejected" && !needsCamera) setNeedsCamera(true)

  const askForCamera = useEffectEvent(() => void camera.request())
  useEffect(() => {
    if (needsCamera && camera.access === "undetermined") askForCamera()
  }, [needsCamera, camera.access])

  function scanPicture(): void {
    readQrFromPicture?.().then(
      (text) =>
        text === null
          ? reject(t("No QR code was found in that picture."))
          : text && handleScan(text),
      (error: unknown) => reject(messageOf(error)),
    )
  }
  const pictureButton = readQrFromPicture && (
    <ActionButton
      label={t("Use a picture of the code")}
      glyph="image"
      weight="secondary"
      onPress={scanPicture}
    />
  )

  if (state.is === "already-on-site") {
    return (
      <AlreadyOnSite
        visit={state.visit}
        onCheckInAgain={() => openDeclaration(state.pass)}
        onDone={navigation.goBack}
      />
    )
  }
  if (state.is === "on-another-site") {
    return (
      <Page title={t("Scan")} subtitle={state.pass.site.name}>
        <CheckOutDialog
          visit={state.visit}
          nextSiteName={state.pass.site.name}
          onDone={() => openDeclaration(state.pass)}
          onCancel={navigation.goBack}
        />
      </Page>
    )
  }
  if (!needsCamera) {
    return (
      <Page title={t("Scan")} onBack={navigation.goBack}>
        <PageScroll>
          <Notice tone="neutral" glyph="loader" title={t("Checking the code…")} />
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
