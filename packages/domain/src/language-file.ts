import type { Locale } from "date-fns"

export type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>>

/** All that the app and the server know of a language. */
export interface LanguageFile {
  /** As its speakers write it. */
  name: string
  englishName: string
  /** The BCP 47 tag for numbers, pages and screen readers. */
  tag: string
  dateLocale: Locale
  /** By their English. */
  phrases: Record<string, string | PluralForms>
}
