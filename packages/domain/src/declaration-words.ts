import * as z from "zod"
import { lineSchema } from "./fields"
import type { Language } from "./language"
import { phrase, type Translate } from "./phrase"
import { translatorFor } from "./translator"

const statementSchema = lineSchema("the words shown", 300)

export const statementsSchema = z.object({
  ppe: statementSchema,
  ramsAck: statementSchema,
  fitForWork: statementSchema,
  masterAgreementAccepted: statementSchema,
})
export type Statements = z.infer<typeof statementsSchema>

const statementsBy = (t: Translate): Statements => ({
  ppe: t("I am wearing the required PPE."),
  ramsAck: t("I have read and will follow the site RAMS."),
  fitForWork: t("I am well, rested and free of drink or drugs."),
  masterAgreementAccepted: t("I accept the site's master safety agreement."),
})

/** What each of the four answers means, in English. */
export const DECLARATION_STATEMENTS = statementsBy(phrase)

// Kept, so that a check-in translates nothing.
const known: Partial<Record<Language, Statements>> = { en: DECLARATION_STATEMENTS }

/** The current words of the four items. A check-in that was shown others is flagged. */
export function statementsIn(language: Language): Statements {
  return (known[language] ??= statementsBy(translatorFor(language).t))
}

export const DECLARATION_ITEMS = statementsSchema.keyof().options

export function isCurrentWording(shown: { language: Language; statements: Statements }): boolean {
  const current = statementsIn(shown.language)
  return DECLARATION_ITEMS.every((item) => shown.statements[item] === current[item])
}
