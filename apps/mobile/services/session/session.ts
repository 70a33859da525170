import { workerSchema } from "@cwc/domain"
import pLimit from "p-limit"
import { createStore } from "zustand/vanilla"
import { disarmGeofence } from "@/services/device/geofence"
import type { SignedIn } from "@/services/device/sign-in-browser"
import { diskFull } from "@/services/disk-full"
import { wipeCaches } from "@/services/records/cache-folder"
import { RESOURCE_NAMES } from "@/services/records/resources"
import { type Account, connect, openAccount } from "./account"
import {
  type Credentials,
  forgetCredentials,
  readCredentials,
  retireToken,
  revokeRetiredTokens,
  saveCredentials,
} from "./credentials"
import {
  type EndedSession,
  forgetEndedSession,
  keepEndedSession,
  readEndedSession,
} from "./ended-session"

export type Session =
  | { is: "opening" }
  /** The keychain or the disk could not be read. Nothing is lost, and it is tried again. */
  | { is: "unreadable" }
  | { is: "signed-out"; ended: EndedSession | null }
  | { is: "signed-in"; account: Account; credentials: Credentials }

export const session = createStore<Session>(() => ({ is: "opening" }))

// Launch, a background task, a link and a 401 can all arrive together.
const oneAtATime = pLimit(1)
const become = (next: Session): void => session.setState(next, true)

function end(token: string, byServer: boolean): Promise<void> {
  return oneAtATime(async () => {
    const current = session.getState()
    if (current.is !== "signed-in" || current.credentials.token !== token) return
    // A full disk must not keep someone signed in. The forgotten token then lapses by itself.
    await retireToken(current.credentials).catch(() => {})
    const ended = byServer ? await keepEndedSession(current.account) : null
    await forgetCredentials()
    become({ is: "signed-out", ended })
    await current.account.close()
    await wipeCaches()
    void revokeRetiredTokens()
  })
}

async function open(credentials: Credentials): Promise<Account> {
  const { token, workerId } = credentials
  const account = await openAccount(
    workerId,
    // If the keychain won't let go of the token now, the next 401 tries again.
    connect(token, () => void end(token, true).catch(() => {})),
  )
  become({ is: "signed-in", account, credentials })
  return account
}

/** The signed-in worker's account, opened from disk on the first call. */
export function currentAccount(): Promise<Account | null> {
  return oneAtATime(async () => {
    const current = session.getState()
    if (current.is === "signed-in") return current.account
    if (current.is === "signed-out") return null
    try {
      const credentials = await readCredentials()
      if (credentials) return await open(credentials)
      // Finishes a sign-out that was cut short.
      await disarmGeofence()
      await wipeCaches()
      become({ is: "signed-out", ended: await readEndedSession() })
    } catch {
      become({ is: "unreadable" })
    }
    return null
  })
}

/** Browser tabs share one sign-in, so each follows a sign-in or sign-out made in another. */
export async function followOtherTab(): Promise<void> {
  await oneAtATime(async () => {
    const current = session.getState()
    const signedIn = current.is === "signed-in" ? current : undefined
    if ((await readCredentials())?.token === signedIn?.credentials.token) return
    become({ is: "opening" })
    await signedIn?.account.close()
  })
  await currentAccount()
}

export async function startSession(signedIn: SignedIn): Promise<void> {
  const me = await connect(signedIn.token).get("/me", workerSchema)
  await oneAtATime(async () => {
    const account = await open(await saveCredentials(signedIn, me.id).catch(diskFull))
    await account.records.accept("me", me)
    await account.records.saveAccepted().catch(() => {})
    await forgetEndedSession()
    void account.queue.sync()
    void account.autoSignOut.restore()
    // Whatever the worker does next, every tab must work even if the signal goes straight away.
    const { client, query } = account.records
    for (const name of RESOURCE_NAMES) void client.prefetchQuery(query(name))
  })
}

/** Wipes the worker's caches and geofence. Their unsent actions and drafts wait for their return. */
export async function signOut(): Promise<void> {
  const current = session.getState()
  if (current.is === "signed-in") await end(current.credentials.token, false)
}
