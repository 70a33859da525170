import { APP_SCHEME, GATE_PATH, MINUTE_MS, readGateCode } from "@cwc/domain"
import pLimit from "p-limit"
import * as z from "zod"
import { createStore } from "zustand/vanilla"
import { parseJson } from "@/lib/parse-json"
import { deleteSecret, readSecret, writeSecret } from "@/services/device/secrets"
import { SERVER_URL } from "@/services/device/server-address"

const WAITING_KEY = "waiting-gate-link"
/** As long as a sign-in code lasts. After that, the worker may no longer be at the gate. */
const WAITS_FOR_MS = 15 * MINUTE_MS
const GATE_LINK = new RegExp(`^[^?#]*${GATE_PATH}/?([?#]|$)`, "i")

const waitingSchema = z.object({ format: z.literal(1), link: z.string(), openedAt: z.number() })
type Waiting = z.infer<typeof waitingSchema>

/** A poster's link that has been opened, and has not yet reached the declaration. */
export const waitingGateLink = createStore<Waiting | null>(() => null)

const oneAtATime = pLimit(1)
// Where the keychain fails, a link is lost with the process and the worker scans the poster again.
const inKeychain = (work: () => Promise<void>): void => void oneAtATime(work).catch(() => {})
const isFresh = ({ openedAt }: Waiting): boolean => Math.abs(Date.now() - openedAt) < WAITS_FOR_MS

/** True of a damaged link and of another server's too, which get the scanner's rejection. */
export const isGateLink = (url: string): boolean => GATE_LINK.test(url)

export const holdsGateCode = (link: string): boolean => readGateCode(link, SERVER_URL) !== null

/** It is stored too, because signing in leaves the page, and Android may kill the app meanwhile. */
export function keepGateLink(url: string): void {
  const link = url.replace(new RegExp(`^${APP_SCHEME}:/`), SERVER_URL)
  const waiting: Waiting = { format: 1, link, openedAt: Date.now() }
  if (holdsGateCode(link)) inKeychain(() => writeSecret(WAITING_KEY, JSON.stringify(waiting)))
  waitingGateLink.setState(waiting, true)
}

export function restoreGateLink(): void {
  inKeychain(async () => {
    const stored = parseJson(waitingSchema, await readSecret(WAITING_KEY))
    if (!stored) return
    if (isFresh(stored)) waitingGateLink.setState((newer) => newer ?? stored, true)
    else await deleteSecret(WAITING_KEY)
  })
}

/** Gives the waiting link once, or null if it has waited too long. */
export function takeGateLink(): string | null {
  const waiting = waitingGateLink.getState()
  waitingGateLink.setState(null, true)
  inKeychain(() => deleteSecret(WAITING_KEY))
  return waiting && isFresh(waiting) ? waiting.link : null
}
