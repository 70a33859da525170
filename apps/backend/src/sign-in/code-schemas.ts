import { idSchema } from "@cwc/domain"
import * as z from "zod"
import { typedCodeSchema } from "./mailed-codes"

const attemptSchema = z.object({
  /** The sign-in page's query, which holds the authorization request. */
  oauthQuery: z.string(),
  /** A sealed hint, or an address. */
  loginHint: z.string(),
})

export const sendCodeSchema = attemptSchema.extend({ replace: z.boolean().default(false) })
export const codeSentSchema = z.object({ sentTo: z.string(), loginHint: z.string() })
export type CodeSent = z.infer<typeof codeSentSchema>

export const checkCodeSchema = attemptSchema.extend({ code: typedCodeSchema })
export const codeAcceptedSchema = z.object({
  redirectUrl: z.string(),
  choice: z
    .object({
      ticket: z.string(),
      employers: z.array(z.object({ companyId: idSchema, employerName: z.string() })),
    })
    .optional(),
})
export type CodeAccepted = z.infer<typeof codeAcceptedSchema>

export const chooseEmployerSchema = z.object({
  ticket: z.string(),
  companyId: idSchema,
})

/** What the sign-in page's script says, in the page's language. %s stands for the address. */
export type ScriptWords = Record<
  "noSignal" | "ourFault" | "sending" | "sent" | "sentAgain" | "notSent",
  string
>
