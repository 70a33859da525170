import * as z from "zod"
import * as LANGUAGE_FILES from "./languages"

export { LANGUAGE_FILES }
export type Language = keyof typeof LANGUAGE_FILES

const others = Object.keys(LANGUAGE_FILES).filter((code) => code !== "en") as Language[]
export const LANGUAGES: readonly Language[] = ["en", ...others.sort()]

export const languageSchema = z.enum(LANGUAGES, `The language must be ${LANGUAGES.join(", ")}.`)

/** As the office reads them. */
export const LANGUAGE_NAMES = Object.fromEntries(
  LANGUAGES.map((language) => [language, LANGUAGE_FILES[language].englishName]),
) as Record<Language, string>

/** The first of someone's preferred tags, such as "ro-MD", whose language we have. */
export function firstSpoken(tags: readonly string[]): Language | undefined {
  return tags
    .map((tag) => LANGUAGES.find((language) => language === tag.toLowerCase().split(/[-_]/)[0]))
    .find(Boolean)
}
