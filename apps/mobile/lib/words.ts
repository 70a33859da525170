import { type Language, type Translator, translatorFor } from "@cwc/domain"
import { createStore } from "zustand"

/** Null until the worker's choice has been read. A change remounts every screen; see app.tsx. */
export const languageInUse = createStore<Language | null>(() => null)

/** The language that the app's words are in, which a signed declaration records. */
export const appLanguage = (): Language => languageInUse.getState() ?? "en"

const current = (): Translator => translatorFor(appLanguage())

export const t: Translator["t"] = (...args) => current().t(...args)
export const formatDate: Translator["formatDate"] = (...args) => current().formatDate(...args)
export const formatInstant: Translator["formatInstant"] = (at) => current().formatInstant(at)
export const formatRecent: Translator["formatRecent"] = (...args) => current().formatRecent(...args)
export const formatElapsed: Translator["formatElapsed"] = (...args) =>
  current().formatElapsed(...args)
export const formatHours: Translator["formatHours"] = (hours) => current().formatHours(hours)
export const formatPence: Translator["formatPence"] = (pence) => current().formatPence(pence)

/** For a message from a shared rule, or one that was stored before the language changed. */
export function retell(message: string | null | undefined): string {
  return message ? current().retell(message) : ""
}

/** "a, b and c" */
export function listOf(items: readonly string[]): string {
  const last = items.at(-1) ?? ""
  const others = items.slice(0, -1).join(", ")
  return others ? t("{{others}} and {{last}}", { others, last }) : last
}

/** Our services throw errors whose messages are written for the worker. */
export function messageOf(error: unknown): string {
  return error instanceof Error
    ? retell(error.message)
    : t("Something went wrong. Please try again.")
}

/** "at 07:42", "yesterday 18:30" */
export function whenItWas(at: number, now: number): string {
  const time = formatRecent(at, now)
  return /^\d/.test(time) ? t("at {{time}}", { time }) : time
}
