import { Platform } from "react-native"
import { permissionResponse, prompt, responseFor } from "./permissions"
import { type Fence, native, never, setAppState, state } from "./state"

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 } as const
export const GeofencingEventType = { Enter: 1, Exit: 2 } as const

const APPROXIMATE_ACCURACY_M = 3000
const isIos = Platform.OS === "ios"

function foreground() {
  const response = permissionResponse("location")
  const precise = state.preciseLocation
  if (isIos) return { ...response, ios: { accuracy: precise ? "full" : "reduced" } as const }
  const accuracy = precise ? "fine" : "coarse"
  return { ...response, android: { accuracy: response.granted ? accuracy : "none" } as const }
}

function background() {
  const response = permissionResponse("backgroundLocation")
  // iOS remembers a refusal, but reports it only until the app is next started.
  if (isIos && !response.granted)
    return responseFor(state.process.askedForBackgroundLocation ? "blocked" : "undetermined")
  const orphaned = response.granted && state.permissions.location !== "granted"
  return orphaned ? permissionResponse("location") : response
}

function requireBackground() {
  if (!background().granted) throw new Error("Not authorized to use background location services")
}

export const getForegroundPermissionsAsync = native(foreground)
export const getBackgroundPermissionsAsync = native(background)
export const hasServicesEnabledAsync = native(() => state.locationServicesOn)

export const requestForegroundPermissionsAsync = native(() => {
  prompt("location")
  return foreground()
})

export const requestBackgroundPermissionsAsync = native(() => {
  if (state.permissions.location !== "granted") return permissionResponse("location")
  state.process.askedForBackgroundLocation = true
  // After "Allow once", iOS refuses without showing anything.
  if (isIos && state.allowedOnce) return background()
  if (isIos) {
    prompt("backgroundLocation")
  } else {
    // Android asks on a page in Settings, so the app leaves the foreground.
    setAppState("background")
    prompt("backgroundLocation")
    setAppState("active")
  }
  return background()
})

export const getCurrentPositionAsync = native(
  async (options: { mayShowUserSettingsDialog?: boolean } = {}) => {
    state.locationReads++
    if (state.permissions.location !== "granted") throw new Error("Location permission is required")
    if (!state.locationServicesOn) {
      if (!isIos && options.mayShowUserSettingsDialog !== false)
        state.prompts.push("turn-on-location")
      throw new Error("Location services are disabled")
    }
    await state.fixDelay
    const { position } = state
    if (position === "hangs") return never
    if (position === "unavailable") throw new Error("Current location is unavailable")
    const accuracy = position.accuracyM ?? (isIos ? -1 : 0)
    return {
      coords: {
        latitude: position.lat,
        longitude: position.lng,
        accuracy: state.preciseLocation ? accuracy : APPROXIMATE_ACCURACY_M,
      },
      timestamp: Date.now() - (position.ageMs ?? 0),
      ...(isIos ? {} : { mocked: position.mocked ?? false }),
    }
  },
)

/** Succeeds with location off or approximate, as the real one does. */
export const startGeofencingAsync = native((task: string, [region]: Fence[] = []) => {
  requireBackground()
  if (!region) throw new Error("Regions array cannot be empty.")
  state.fence = { ...region, task, spent: false }
})

export const stopGeofencingAsync = native((task: string) => {
  requireBackground()
  if (state.fence?.task !== task) throw new Error(`Task '${task}' not found`)
  state.fence = null
})
