import * as z from "zod"

export const LANGUAGES = ["en", "ro", "pl"] as const
export const languageSchema = z.enum(LANGUAGES, `The language must be ${LANGUAGES.join(", ")}.`)
export type Language = z.infer<typeof languageSchema>

/** As the office reads them. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ro: "Romanian",
  pl: "Polish",
}
