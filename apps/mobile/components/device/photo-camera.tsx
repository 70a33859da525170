import { CameraView } from "expo-camera"
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react"
import { StyleSheet } from "react-native"
import { t } from "@/lib/words"
import { preparePreview } from "@/services/device/photo-preview"

export interface PhotoCameraHandle {
  /** The uri of the photo, in the cache. */
  shoot(): Promise<string>
}

interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>
  torch: boolean
  /** `shoot` fails until this has been called. */
  onReady: () => void
  onError: () => void
}

/** Holds the camera while mounted. */
export function PhotoCamera({ ref, torch, onReady, onError }: PhotoCameraProps): ReactElement {
  const camera = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    async shoot() {
      const photo = await camera.current?.takePictureAsync({ imageType: "jpg" }).catch(() => null)
      if (!photo) {
        throw new Error(
          t("The camera couldn't take that photo. Try again, or choose one from your photos."),
        )
      }
      return photo.uri
    },
  }))
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => void preparePreview().then(onReady)}
      onMountError={() => onError()}
    />
  )
}
