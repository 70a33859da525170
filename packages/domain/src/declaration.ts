import * as z from "zod"
import { statementsSchema } from "./declaration-words"
import { idSchema, instantSchema, lineSchema, sha256Schema, versionSchema } from "./fields"
import { fileUrlSchema } from "./files"
import { languageSchema } from "./language"
import { phrase } from "./phrase"
import { PPE_ITEMS, type PpeItem, ppeListSchema } from "./ppe"
import { WORDING } from "./wording"

export const MAX_RAMS_PER_SITE = 50

export const siteNameSchema = lineSchema("the site's name", 120)

const ramsShownSchema = z.array(z.object({ documentId: idSchema, version: versionSchema }))
export type RamsShown = z.infer<typeof ramsShownSchema>

const declarationShownSchema = z.object({
  language: languageSchema,
  statements: statementsSchema.describe("The exact words of the four items."),
  requiredPpe: ppeListSchema,
  ppeNames: z
    .array(lineSchema("the PPE's name", 60))
    .max(PPE_ITEMS.length)
    .optional()
    .describe("The exact words beside the pictures."),
  siteName: siteNameSchema,
})
export type DeclarationShown = z.infer<typeof declarationShownSchema>

/** The part of a check-in that the worker signs. */
export const signedAnswersSchema = z.object({
  ppe: z.literal(true, phrase("Confirm that you are wearing the right PPE.")),
  ramsAck: z.literal(true, phrase("Acknowledge the site's RAMS.")),
  fitForWork: z.literal(true, WORDING.unfitForWork),
  masterAgreementAccepted: z.literal(true, phrase("Accept the site's master safety agreement.")),
  agreementVersion: versionSchema,
  rams: ramsShownSchema.max(MAX_RAMS_PER_SITE),
  signatureSha256: sha256Schema,
  shown: declarationShownSchema
    .optional()
    .describe("By default, the English words, the site's current name and no list of PPE."),
})

export const declarationRequestSchema = z.object({
  clientId: idSchema,
  attendanceId: idSchema.describe("The attendance's id, or its check-in's clientId."),
  signatureUrl: fileUrlSchema,
  signedAt: instantSchema,
})
export type DeclarationRequest = z.infer<typeof declarationRequestSchema>

export const declarationSchema = z
  .object({
    id: idSchema,
    attendanceId: idSchema,
    ppe: z.boolean(),
    ramsAck: z.boolean(),
    fitForWork: z.boolean(),
    masterAgreementAccepted: z.boolean(),
    agreementVersion: versionSchema,
    rams: ramsShownSchema,
    signatureUrl: fileUrlSchema,
    signedAt: instantSchema,
  })
  .meta({ id: "Declaration" })
export type Declaration = z.infer<typeof declarationSchema>

/** What a site asks a worker to agree to. */
export interface SiteTerms {
  agreementVersion: number
  rams: RamsShown
  requiredPpe: readonly PpeItem[]
}

/** The items whose terms ask something that the worker wasn't shown. Asking for less is no change. */
export function changedItems(
  shown: SiteTerms,
  current: SiteTerms,
): ("ppe" | "ramsAck" | "masterAgreementAccepted")[] {
  const wasShown = ({ documentId, version }: RamsShown[number]): boolean =>
    shown.rams.some((seen) => seen.documentId === documentId && seen.version === version)
  const changed: ReturnType<typeof changedItems> = []
  if (!current.requiredPpe.every((item) => shown.requiredPpe.includes(item))) changed.push("ppe")
  if (!current.rams.every(wasShown)) changed.push("ramsAck")
  if (shown.agreementVersion !== current.agreementVersion) changed.push("masterAgreementAccepted")
  return changed
}
