import Constants from "expo-constants"
import { Platform } from "react-native"
import { DECISION_LOG_FILE } from "@/services/decision-log"
import { locationAccess } from "@/services/device/location"
import { shareFile } from "@/services/device/share"
import type { Account } from "@/services/session/account"

/** Ends the log with what its reader would ask first: the versions, and what location is allowed. */
export async function shareDecisionLog({ log, cache }: Account): Promise<void> {
  log.note("log.shared", {
    app: Constants.expoConfig?.version ?? null,
    system: Platform.OS,
    version: Platform.Version,
    ...(await locationAccess()),
  })
  await log.flush()
  await shareFile(cache.pathTo(DECISION_LOG_FILE), "text/plain")
}
