import * as z from "zod"
import { boundarySchema } from "./boundary"
import { documentSchema } from "./documents"
import { idSchema, sha256Schema, versionSchema } from "./fields"
import { type Language } from "./language"
import { ppeListSchema } from "./ppe"

export type AgreementTranslations = Partial<Record<Exclude<Language, "en">, string>>

// Any key, or a language added to the server would make installed apps reject their site lists.
const agreementTranslationsSchema: z.ZodType<AgreementTranslations, AgreementTranslations> =
  z.record(z.string(), z.string())

/** A site as a worker sees it: enough to check a scan offline, not enough to forge one. */
export const siteSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    qrTokenSha256: sha256Schema,
    boundary: boundarySchema,
    active: z.boolean(),
    masterAgreementText: z.string().describe("In English."),
    agreementVersion: versionSchema,
    ramsDocIds: z.array(idSchema),
    rams: z.array(documentSchema),
    // The defaults let a phone open a list that it saved before these fields existed.
    agreementTranslations: agreementTranslationsSchema.default({}),
    requiredPpe: ppeListSchema.default([]),
    assemblyPoint: z.string().nullable().default(null),
  })
  .meta({ id: "Site" })
export type Site = z.infer<typeof siteSchema>

/** The agreement that a reader of this language is shown: the English, if it has no translation. */
export function agreementIn(
  site: Pick<Site, "masterAgreementText" | "agreementTranslations">,
  language: Language,
): { language: Language; text: string } {
  const text = language !== "en" && site.agreementTranslations[language]
  return text ? { language, text } : { language: "en", text: site.masterAgreementText }
}
