import { type Language, LANGUAGE_FILES, type Translator, translatorFor } from "@cwc/domain"
import type { Mail } from "./mailer"

export interface Letter {
  subject: string
  paragraphs: string[]
}

/** One mail that says the same in each language, under the first one's subject. */
export function inLanguages(
  languages: readonly Language[],
  write: (translator: Translator) => Letter,
): Pick<Mail, "subject" | "text"> {
  const letters = languages.map((language) => write(translatorFor(language)))
  const names = languages.map((language) => LANGUAGE_FILES[language].name)
  // The names come first, so that an inbox's preview shows the reader that theirs is inside.
  const paragraphs =
    letters.length === 1
      ? letters.flatMap((letter) => letter.paragraphs)
      : [
          names.join(" · "),
          ...letters.flatMap((letter, at) => [`— ${names[at]} —`, ...letter.paragraphs]),
        ]
  return { subject: letters[0]?.subject ?? "", text: paragraphs.join("\n\n") }
}
