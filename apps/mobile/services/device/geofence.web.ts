import { t } from "@/lib/words"
import type * as Phone from "./geofence"

// A browser has no geofences. `locationAccess` says so, and Home asks for a manual check-out.
export const onGeofenceExit: typeof Phone.onGeofenceExit = () => {}
export const armGeofence: typeof Phone.armGeofence = () =>
  Promise.reject(new Error(t("A browser has no geofences.")))
export const disarmGeofence: typeof Phone.disarmGeofence = async () => {}
