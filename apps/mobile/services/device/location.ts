import type { Fix } from "@cwc/domain"
import * as Location from "expo-location"
import { Platform } from "react-native"
import { withinTime } from "@/lib/time-limit"
import { type Permission, permissionFrom } from "./permission"

export interface LocationAccess {
  foreground: Permission
  background: Permission | "unsupported"
  /** False when only approximate location was allowed, which still reports as granted. */
  precise: boolean
  servicesOn: boolean
}

export interface TimedFix {
  fix: Fix
  takenAt: number
}

/** Halfway round the world, so that a fix of unknown accuracy can never prove that someone left. */
const UNKNOWN_ACCURACY_M = 20_000_000

// A browser reports background location as granted, and has none.
const hasBackgroundLocation = Platform.OS !== "web"

const FRESH_FIX: Location.LocationOptions & PositionOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Read by browsers only, which otherwise repeat their last answer.
  maximumAge: 0,
}

/** Reads no position. */
export async function locationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    hasBackgroundLocation ? Location.getBackgroundPermissionsAsync() : null,
    Location.hasServicesEnabledAsync(),
  ])
  const approximate =
    foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse"
  return {
    foreground: permissionFrom(foreground),
    background: background ? permissionFrom(background) : "unsupported",
    precise: foreground.granted && !approximate,
    servicesOn,
  }
}

export async function requestForegroundLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync()
}

/** Android 11 and later answer this in Settings: read `locationAccess` again on return. */
export async function requestBackgroundLocation(): Promise<void> {
  if (hasBackgroundLocation) await Location.requestBackgroundPermissionsAsync()
}

// For "unknown", iOS gives a negative number and Android gives zero.
function accuracyInMetres(reported: number | null): number {
  const unknown = reported === null || reported < 0 || (reported === 0 && Platform.OS === "android")
  return unknown ? UNKNOWN_ACCURACY_M : reported
}

async function readIfAllowed(): Promise<TimedFix | null> {
  // Asking a browser for a position would raise its permission prompt.
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null
  const { coords, mocked, timestamp } = await Location.getCurrentPositionAsync(FRESH_FIX)
  return {
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: accuracyInMetres(coords.accuracy),
      ...(mocked ? { mocked } : {}),
    },
    takenAt: timestamp,
  }
}

/** Never throws and never opens a dialog. The system may hand back an old fix: check `takenAt`. */
export function readOneFix(timeoutMs: number): Promise<TimedFix | null> {
  return withinTime(timeoutMs, readIfAllowed()).catch(() => null)
}
