// Hermes has no plural rules of its own.
import "intl-pluralrules"
import type { Language } from "@cwc/domain"
import { getLocales } from "expo-localization"

/** The phone's BCP 47 tags, most wanted first. */
export function phoneLanguages(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag)
}

/** Tells a browser the page's language, for its screen reader and hyphenation. */
export const declareLanguage: ((language: Language) => void) | null = null
