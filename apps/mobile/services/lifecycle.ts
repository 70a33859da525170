import { focusManager } from "@tanstack/react-query"
import { AppState } from "react-native"
import { languageInUse } from "@/lib/words"
import { isGateLink, keepGateLink, restoreGateLink } from "@/services/attendance/gate-link"
import { withBackgroundTime } from "@/services/device/background-time"
import { onBackgroundWake, scheduleBackgroundWake } from "@/services/device/background-wake"
import { onGeofenceExit } from "@/services/device/geofence"
import { onLink } from "@/services/device/links"
import { onNetworkChange } from "@/services/device/network"
import { onSecretChangedInAnotherTab } from "@/services/device/other-tabs"
import { restoreLanguage } from "@/services/language"
import type { Account } from "@/services/session/account"
import { revokeRetiredTokens } from "@/services/session/credentials"
import { currentAccount, followOtherTab } from "@/services/session/session"
import { followLink } from "@/services/session/sign-in"

/** Sends what is queued and puts the geofence back. */
export async function catchUp(): Promise<void> {
  const account = await currentAccount()
  await Promise.all([account?.queue.sync(), account?.autoSignOut.restore(), revokeRetiredTokens()])
}

/** With no screen to poll, this is how a check-in that the server has lost gets sent again. */
async function catchUpInPocket(account: Account | null): Promise<void> {
  await catchUp()
  if (!account?.attendance.openVisit()?.reported) return
  await account.records.refresh("attendance")
  await account.rollCall.settled()
  await account.queue.sync()
}

function whenWoken(by: string, work: (account: Account | null) => Promise<void>): Promise<void> {
  return withBackgroundTime(async () => {
    if (!languageInUse.getState()) await restoreLanguage()
    const account = await currentAccount()
    account?.log.note("app.woken", { by, app: AppState.currentState })
    await work(account)
    await account?.log.flush()
  })
}

/** For the entry file: the system may start the app for one of these, with no screen. */
export function defineBackgroundWork(): void {
  onBackgroundWake(() => whenWoken("schedule", catchUpInPocket))
  onGeofenceExit(() =>
    whenWoken("exit", async (account) => {
      await account?.autoSignOut.handleExit()
      await account?.queue.sync()
    }),
  )
}

async function onReconnect(): Promise<void> {
  const account = await currentAccount()
  await Promise.all([account?.queue.sync(), revokeRetiredTokens()])
  await account?.records.client.invalidateQueries()
}

/** For as long as there are screens. Gives a way to stop. */
export function followPhoneEvents(): () => void {
  // Android can give new screens to an app that last heard it was in the background.
  focusManager.setFocused(AppState.currentState !== "background")
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active")
    if (state === "active") void catchUp()
  })
  void restoreLanguage()
  restoreGateLink()
  const stops = [
    () => appState.remove(),
    onLink((url) => (isGateLink(url) ? keepGateLink(url) : void followLink(url))),
    onSecretChangedInAnotherTab(() => void followOtherTab()),
    onNetworkChange((connected) => void (connected && onReconnect())),
  ]
  void catchUp()
  // Where the system forbids background work, the queue still sends whenever the app is open.
  scheduleBackgroundWake().catch(() => {})
  return () => stops.forEach((stop) => stop())
}
