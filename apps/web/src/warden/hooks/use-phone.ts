import { londonDate, SECOND_MS } from "@cwc/domain"
import { useEffect, useState } from "react"
import type { Phone } from "../phone/phone"
import type { PhoneState } from "../phone/store"
import { type View, viewOf } from "../phone/view"

export interface Moment {
  state: PhoneState
  view: View
  /** By the server's clock. */
  now: number
  /** Noon, for rows that need the date and mustn't be redrawn each second. */
  today: number
}

function momentOf(phone: Phone): Moment {
  const now = phone.now()
  const state = phone.store.read()
  return { state, view: viewOf(state, now), now, today: Date.parse(`${londonDate(now)}T12:00Z`) }
}

/** What to show, afresh each second and at every change. */
export function usePhone(phone: Phone): Moment {
  const [moment, setMoment] = useState(() => momentOf(phone))
  useEffect(() => {
    const refresh = (): void => setMoment(momentOf(phone))
    const timer = setInterval(refresh, SECOND_MS)
    const unsubscribe = phone.store.subscribe(refresh)
    // A page that slept through the end of a drill mustn't show its count even for a second.
    document.addEventListener("visibilitychange", refresh)
    refresh()
    return () => {
      clearInterval(timer)
      unsubscribe()
      document.removeEventListener("visibilitychange", refresh)
    }
  }, [phone])
  return moment
}
