import type { Language } from "@cwc/domain"

/** The language that the app's words are in, which a signed declaration records. */
export function appLanguage(): Language {
  return "en"
}
