import type { ReactElement, ReactNode } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { t } from "@/lib/words"
import { openAppSettings } from "@/services/device/settings"

interface CameraNeededProps {
  cause: "denied" | "blocked" | "failed"
  onRetry: () => void
  onBack: () => void
  /** Another way to give the code. */
  children: ReactNode
}

const why = (): string =>
  t("The camera reads the QR code at the site gate. Scanning keeps no pictures.")

export function CameraNeeded({
  cause,
  onRetry,
  onBack,
  children,
}: CameraNeededProps): ReactElement {
  const failed = cause === "failed"
  const where = openAppSettings ? "" : ` ${t("Allow it in your browser's site settings.")}`
  return (
    <Page
      title={t("Scan")}
      onBack={onBack}
      footer={
        <>
          {cause !== "blocked" && (
            <ActionButton label={failed ? t("Try again") : t("Allow camera")} onPress={onRetry} />
          )}
          {openAppSettings && !failed && (
            <ActionButton
              label={t("Open settings")}
              weight={cause === "blocked" ? "main" : "secondary"}
              onPress={openAppSettings}
            />
          )}
          {children}
        </>
      }
    >
      <PageScroll>
        <FullState
          glyph="camera-off"
          tone="warning"
          title={failed ? t("The camera didn't start") : t("Camera access is needed")}
          sentence={
            failed ? t("Close any other app that is using it, then try again.") : why() + where
          }
        />
      </PageScroll>
    </Page>
  )
}
