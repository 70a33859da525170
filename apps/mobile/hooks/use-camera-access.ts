import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { cameraPermission, requestCamera } from "@/services/device/camera-permission"
import type { Permission } from "@/services/device/permission"

interface CameraAccess {
  access: Permission | "checking"
  request(): Promise<void>
}

/** Read again on each return to the app, since the answer is often given in Settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess["access"]>("checking")

  useEffect(() => {
    const check = (): void => void cameraPermission().then(setAccess)
    check()
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") check()
    })
    return () => subscription.remove()
  }, [])

  return { access, request: () => requestCamera().then(setAccess) }
}
