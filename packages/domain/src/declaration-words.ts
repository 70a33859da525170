import * as z from "zod"
import { lineSchema } from "./fields"
import type { Language } from "./language"

const statementSchema = lineSchema("the words shown", 300)

export const statementsSchema = z.object({
  ppe: statementSchema,
  ramsAck: statementSchema,
  fitForWork: statementSchema,
  masterAgreementAccepted: statementSchema,
})
export type Statements = z.infer<typeof statementsSchema>

/** What each of the four answers means, in English. */
export const DECLARATION_STATEMENTS: Statements = {
  ppe: "I am wearing the required PPE.",
  ramsAck: "I have read and will follow the site RAMS.",
  fitForWork: "I am well, rested and free of drink or drugs.",
  masterAgreementAccepted: "I accept the site's master safety agreement.",
}

const STATEMENTS_BY_LANGUAGE: Partial<Record<Language, Statements>> = {
  en: DECLARATION_STATEMENTS,
}

/** The current words of the four items. A check-in that was shown others is flagged. */
export function statementsIn(language: Language): Statements {
  return STATEMENTS_BY_LANGUAGE[language] ?? DECLARATION_STATEMENTS
}

export const DECLARATION_ITEMS = statementsSchema.keyof().options

export function isCurrentWording(shown: { language: Language; statements: Statements }): boolean {
  const current = statementsIn(shown.language)
  return DECLARATION_ITEMS.every((item) => shown.statements[item] === current[item])
}
