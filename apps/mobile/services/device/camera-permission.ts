import { Camera } from "expo-camera"
import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { type Permission, permissionFrom } from "./permission"

export interface CameraAccess {
  access: Permission | "checking"
  request(): Promise<void>
}

// A browser with no camera API, such as one on plain http, throws instead of answering.
const unavailable = (): Permission => "blocked"

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess["access"]>("checking")

  useEffect(() => {
    function check(): void {
      void Camera.getCameraPermissionsAsync().then(permissionFrom, unavailable).then(setAccess)
    }
    check()
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") check()
    })
    return () => subscription.remove()
  }, [])

  async function request(): Promise<void> {
    setAccess(await Camera.requestCameraPermissionsAsync().then(permissionFrom, unavailable))
  }

  return { access, request }
}
