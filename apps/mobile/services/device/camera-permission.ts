import { Camera } from "expo-camera"
import { type Permission, permissionFrom } from "./permission"

// A browser with no camera API, such as one on plain http, throws instead of answering.
const unavailable = (): Permission => "blocked"

export function cameraPermission(): Promise<Permission> {
  return Camera.getCameraPermissionsAsync().then(permissionFrom, unavailable)
}

export function requestCamera(): Promise<Permission> {
  return Camera.requestCameraPermissionsAsync().then(permissionFrom, unavailable)
}
