import { LINK_EXPIRED, MINUTE_MS, outlastsLink } from "@cwc/domain"
import { isDeadLink } from "./api"
import { lastHeardAt } from "./clock"
import type { Saved } from "./saved"
import type { Store } from "./store"
import { rollCallsIn } from "./view"

function hasRollCallToFinish(saved: Saved, now: number): boolean {
  const { list } = saved
  return (
    list !== null && rollCallsIn(saved).some((one) => outlastsLink(one, list.link.expiresAt, now))
  )
}

export function forgetIfExpired(store: Store, now: number): void {
  const saved = store.read()
  if (!saved.list || now < Date.parse(saved.list.link.expiresAt)) return
  // While the server still answers, it knows of a roll call that this phone is about to hear of.
  const isAnswered = now - lastHeardAt(saved) < MINUTE_MS
  if (!isAnswered && !hasRollCallToFinish(saved, now)) store.forget()
}

/** A roll call begun with no signal carries on alone after the link expires, but not once it is revoked. */
export function forgetIfRefused(store: Store, error: unknown, now: number): void {
  if (!isDeadLink(error)) return
  if (error.message !== LINK_EXPIRED || !hasRollCallToFinish(store.read(), now)) store.forget()
}
