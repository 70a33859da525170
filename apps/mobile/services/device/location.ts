import type { Fix } from "@cwc/domain"
import * as Location from "expo-location"
import { Platform } from "react-native"
import { withinTime } from "@/lib/time-limit"
import { keyValue } from "./key-value"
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

const ASKED_FOR_BACKGROUND_KEY = "background-location-asked"

/** iOS asks only once, but after a restart it reports a refusal as "undetermined". */
async function backgroundPermission(): Promise<Permission> {
  const reported = permissionFrom(await Location.getBackgroundPermissionsAsync())
  if (Platform.OS !== "ios" || reported !== "undetermined") return reported
  return (await keyValue.get(ASKED_FOR_BACKGROUND_KEY)) ? "blocked" : reported
}

/** Reads no position. */
export async function locationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    hasBackgroundLocation ? backgroundPermission() : ("unsupported" as const),
    Location.hasServicesEnabledAsync(),
  ])
  const approximate =
    foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse"
  return {
    foreground: permissionFrom(foreground),
    background,
    precise: foreground.granted && !approximate,
    servicesOn,
  }
}

export async function requestForegroundLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync()
  // iOS repeats this question after "Allow once" or a reset, and may then ask the second one too.
  await keyValue.remove(ASKED_FOR_BACKGROUND_KEY)
}

/** Android 11 and later answer this in Settings: read `locationAccess` again on return. */
export async function requestBackgroundLocation(): Promise<void> {
  if (!hasBackgroundLocation) return
  await Location.requestBackgroundPermissionsAsync()
  // A full disk must not hide the answer that was just given.
  await keyValue.set(ASKED_FOR_BACKGROUND_KEY, "yes").catch(() => {})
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
