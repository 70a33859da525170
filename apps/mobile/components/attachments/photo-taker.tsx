import { type ReactElement, useEffect, useRef, useState } from "react"
import { Image, useWindowDimensions, View } from "react-native"
import { PhotoCamera, type PhotoCameraHandle } from "@/components/device/photo-camera"
import { ActionButton } from "@/components/ui/action-button"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { Notice } from "@/components/ui/notice"
import { RoundButton } from "@/components/ui/round-button"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import { discardPickerCopy } from "@/services/device/picker-cache"

interface PhotoTakerProps {
  isAdding: boolean
  onUse: (uri: string) => void
}

/** Leaves room for the sheet's title and the buttons on a small phone. */
const SHARE_OF_SCREEN = 0.58

/** In the app, because Android can kill an app that is behind the system's camera. */
export function PhotoTaker({ isAdding, onUse }: PhotoTakerProps): ReactElement {
  const camera = useRef<PhotoCameraHandle>(null)
  const [cameraIs, setCameraIs] = useState<"starting" | "ready" | "failed">("starting")
  const [torch, setTorch] = useState(false)
  const [photo, setPhoto] = useState<string>()
  const shooting = useTask()
  const height = useWindowDimensions().height * SHARE_OF_SCREEN

  useEffect(() => (photo ? () => discardPickerCopy(photo) : undefined), [photo])

  if (cameraIs === "failed" && !photo) {
    return (
      <Notice
        tone="danger"
        title={t("The camera won't start")}
        detail={t("Close any other app that is using it, or choose from your photos.")}
      />
    )
  }
  return (
    <>
      {shooting.error && <Notice tone="danger" title={shooting.error} />}
      <View className="overflow-hidden rounded-card bg-ink" style={{ height }}>
        <PhotoCamera
          ref={camera}
          torch={torch && !photo}
          onReady={() => setCameraIs("ready")}
          onError={() => setCameraIs("failed")}
        />
        {photo ? (
          <Image
            source={{ uri: photo }}
            alt={t("Your photo")}
            accessibilityLabel={t("Your photo")}
            resizeMode="contain"
            resizeMethod="resize"
            className="flex-1 bg-ink"
          />
        ) : (
          <RoundButton
            label={torch ? t("Turn torch off") : t("Turn torch on")}
            glyph={torch ? "zap-off" : "zap"}
            tone="onCamera"
            className="absolute top-2 right-2 bg-scrim"
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
      {photo ? (
        <DoubleTapGuard>
          <View className="flex-row flex-wrap gap-2">
            <ActionButton
              label={t("Retake")}
              weight="secondary"
              className="grow"
              disabled={isAdding}
              onPress={() => setPhoto(undefined)}
            />
            <ActionButton
              label={t("Use photo")}
              className="grow-[3]"
              disabled={isAdding}
              onPress={() => onUse(photo)}
            />
          </View>
        </DoubleTapGuard>
      ) : (
        <ActionButton
          label={t("Take photo")}
          glyph="camera"
          disabled={cameraIs !== "ready" || shooting.busy}
          onPress={() => shooting.run(async () => setPhoto(await camera.current?.shoot()))}
        />
      )}
    </>
  )
}
