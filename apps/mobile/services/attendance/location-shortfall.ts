import { t } from "@/lib/words"
import type { LocationAccess } from "@/services/device/location"

export interface LocationShortfall {
  lacks: "foreground" | "background" | "precision" | "services"
  /** Whether the app can still ask. If not, only the phone's settings can change it. */
  canAsk: boolean
  cause: string
}

/** The first thing that stands between this phone and location as the app needs it. */
export function locationShortfall({
  foreground,
  background,
  precise,
  servicesOn,
}: LocationAccess): LocationShortfall | null {
  if (foreground !== "granted") {
    return {
      lacks: "foreground",
      canAsk: foreground !== "blocked",
      cause: t("Location isn't allowed for this app."),
    }
  }
  if (!precise)
    return { lacks: "precision", canAsk: false, cause: t("Only approximate location is allowed.") }
  if (background !== "granted" && background !== "unsupported") {
    return {
      lacks: "background",
      canAsk: background !== "blocked",
      cause: t("Location isn't allowed all the time."),
    }
  }
  return servicesOn
    ? null
    : { lacks: "services", canAsk: false, cause: t("Location is switched off on this phone.") }
}
