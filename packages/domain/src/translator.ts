import { createInstance } from "i18next"
import { formatDate, formatElapsed, formatInstant, formatRecent, type Instant } from "./dates"
import { phraseBehind } from "./finished-phrase"
import { type Language, LANGUAGE_FILES } from "./language"
import type { LanguageFile } from "./language-file"
import { formatPence } from "./money"
import { formatHours } from "./pay-period"
import type { Translate } from "./phrase"

/** Words, dates and money in one language. */
export interface Translator {
  language: Language
  t: Translate
  /** Translates a finished message, such as a schema's or a refusal's. Others pass unchanged. */
  retell(message: string): string
  formatDate(date: string, pattern?: string): string
  formatInstant(instant: Instant): string
  formatRecent(instant: Instant, now: Instant): string
  formatElapsed(from: Instant, to: Instant): string
  formatHours(hours: number): string
  formatPence(pence: number): string
}

function withPluralSuffixes(phrases: LanguageFile["phrases"]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(phrases).flatMap(([english, said]) =>
      typeof said === "string"
        ? [[english, said]]
        : Object.entries(said).map(([form, words]) => [`${english}_${form}`, words]),
    ),
  )
}

function createTranslator(language: Language): Translator {
  const { phrases, dateLocale, tag } = LANGUAGE_FILES[language]
  const i18n = createInstance()
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: withPluralSuffixes(phrases) } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React and the server's `html` do the escaping, and mail is plain text.
    interpolation: { escapeValue: false },
  })
  const t: Translate = (english, values = {}) =>
    i18n.t(english, {
      replace: values,
      ...(typeof values.count === "number" && { count: values.count }),
    })
  return {
    language,
    t,
    retell(message) {
      const source = phraseBehind(message)
      return source ? t(source.english, source.values) : message
    },
    formatDate: (date, pattern) => formatDate(date, pattern, dateLocale),
    formatInstant: (instant) => formatInstant(instant, dateLocale),
    formatRecent: (instant, now) => formatRecent(instant, now, t, dateLocale),
    formatElapsed: (from, to) => formatElapsed(from, to, t),
    formatHours: (hours) => formatHours(hours, t),
    formatPence: (pence) => formatPence(pence, t, tag),
  }
}

const translators: Partial<Record<Language, Translator>> = {}

export function translatorFor(language: Language): Translator {
  return (translators[language] ??= createTranslator(language))
}
