import { StatusBar } from "expo-status-bar"
import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Path, Svg } from "react-native-svg"
import { QrCamera } from "@/components/device/qr-camera"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { RoundButton } from "@/components/ui/round-button"
import { useAnnouncement } from "@/hooks/use-announcement"
import type { ScanState } from "@/hooks/use-gate-scanner"
import { classes } from "@/lib/classes"
import { t } from "@/lib/words"

const CORNERS =
  "M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78"

interface ViewfinderProps {
  state: ScanState
  onScan: (text: string) => void
  onError: () => void
  onClose: () => void
  /** Another way to give the code. */
  children: ReactNode
}

function HintPill({ state }: { state: ScanState }): ReactElement {
  const rejection = state.is === "rejected" ? state : null
  const hint =
    rejection?.message ??
    (state.is === "checking" ? t("Checking the code…") : t("Point at the code on the site gate"))
  useAnnouncement(hint)
  return (
    <View
      role={rejection ? "alert" : "status"}
      className={classes(
        "max-w-full flex-row items-center gap-3 self-center rounded-sheet px-5 py-3",
        rejection ? "bg-alarm" : "bg-scrim",
      )}
    >
      {rejection && <Glyph name="x-octagon" tone="onCamera" />}
      <View className="shrink">
        <AppText look="strong" tone="onCamera">
          {hint}
        </AppText>
        {rejection?.detail ? (
          <AppText look="secondary" tone="onCamera">
            {rejection.detail}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}

export function Viewfinder({
  state,
  onScan,
  onError,
  onClose,
  children,
}: ViewfinderProps): ReactElement {
  const [torch, setTorch] = useState(false)
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-ink">
      <StatusBar style="light" />
      <View className="absolute inset-0">
        <QrCamera torch={torch} onScan={onScan} onError={onError} />
      </View>
      <View aria-hidden className="absolute inset-0 items-center justify-center">
        <Svg width={240} height={240} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORNERS} stroke="black" strokeOpacity={0.4} strokeWidth={3.2} />
          <Path d={CORNERS} stroke="white" strokeWidth={2} />
        </Svg>
      </View>
      <View
        className="flex-1 justify-between px-4"
        style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 16 }}
      >
        <View className="flex-row justify-between">
          <RoundButton
            label={t("Close")}
            glyph="x"
            tone="onCamera"
            className="size-14 bg-scrim"
            onPress={onClose}
          />
          <RoundButton
            label={torch ? t("Turn torch off") : t("Turn torch on")}
            glyph={torch ? "zap" : "zap-off"}
            tone={torch ? "onPaper" : "onCamera"}
            className={classes("size-14", torch ? "bg-paper" : "bg-scrim")}
            onPress={() => setTorch(!torch)}
          />
        </View>
        <View className="gap-3">
          <HintPill state={state} />
          {children}
        </View>
      </View>
    </View>
  )
}
