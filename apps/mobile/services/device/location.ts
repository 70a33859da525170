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

const isBrowser = Platform.OS === "web"

const FRESH_FIX: Location.LocationOptions & PositionOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Read by browsers only, which otherwise repeat their last answer.
  maximumAge: 0,
}

const ASKED_FOR_BACKGROUND_KEY = "background-location-asked"
const ALLOWED_IN_BROWSER_KEY = "location-allowed-in-browser"
/** GeolocationPositionError.PERMISSION_DENIED */
const REFUSED_IN_BROWSER = 1

/** Safari reports "undetermined" even after a yes, as other browsers do once a yes has lapsed. */
async function foregroundAccess(): Promise<Pick<LocationAccess, "foreground" | "precise">> {
  const reported = await Location.getForegroundPermissionsAsync()
  const wasAllowed =
    isBrowser && reported.status === "undetermined" && (await keyValue.get(ALLOWED_IN_BROWSER_KEY))
  const foreground = wasAllowed ? "granted" : permissionFrom(reported)
  const approximate =
    reported.ios?.accuracy === "reduced" || reported.android?.accuracy === "coarse"
  return { foreground, precise: foreground === "granted" && !approximate }
}

/** iOS asks only once, but after a restart it reports a refusal as "undetermined". */
async function backgroundPermission(): Promise<Permission> {
  const reported = permissionFrom(await Location.getBackgroundPermissionsAsync())
  if (Platform.OS !== "ios" || reported !== "undetermined") return reported
  return (await keyValue.get(ASKED_FOR_BACKGROUND_KEY)) ? "blocked" : reported
}

/** Reads no position. */
export async function locationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    foregroundAccess(),
    // A browser reports background location as granted, and has none.
    isBrowser ? ("unsupported" as const) : backgroundPermission(),
    Location.hasServicesEnabledAsync(),
  ])
  return { ...foreground, background, servicesOn }
}

export async function requestForegroundLocation(): Promise<void> {
  const { status } = await Location.requestForegroundPermissionsAsync()
  if (isBrowser && status === "granted")
    await keyValue.set(ALLOWED_IN_BROWSER_KEY, "yes").catch(() => {})
  // iOS repeats this question after "Allow once" or a reset, and may then ask the second one too.
  await keyValue.remove(ASKED_FOR_BACKGROUND_KEY)
}

/** Android 11 and later answer this in Settings: read `locationAccess` again on return. */
export async function requestBackgroundLocation(): Promise<void> {
  if (isBrowser) return
  await Location.requestBackgroundPermissionsAsync()
  // A full disk must not hide the answer that was just given.
  await keyValue.set(ASKED_FOR_BACKGROUND_KEY, "yes").catch(() => {})
}

// For "unknown", iOS gives a negative number and Android gives zero.
function accuracyInMetres(reported: number | null): number {
  const unknown = reported === null || reported < 0 || (reported === 0 && Platform.OS === "android")
  return unknown ? UNKNOWN_ACCURACY_M : reported
}

async function noteRefusal(error: { code?: unknown }): Promise<never> {
  if (isBrowser && error.code === REFUSED_IN_BROWSER) await keyValue.remove(ALLOWED_IN_BROWSER_KEY)
  throw error
}

async function readIfAllowed(): Promise<TimedFix | null> {
  // Asking a browser for a position would raise its permission prompt.
  if ((await foregroundAccess()).foreground !== "granted") return null
  const { coords, mocked, timestamp } =
    await Location.getCurrentPositionAsync(FRESH_FIX).catch(noteRefusal)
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

/**
 * Never throws. The only dialog that it can open is a browser's, asking again after an earlier yes.
 * The system may hand back an old fix: check `takenAt`.
 */
export function readOneFix(timeoutMs: number): Promise<TimedFix | null> {
  return withinTime(timeoutMs, readIfAllowed()).catch(() => null)
}
