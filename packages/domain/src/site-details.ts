import * as z from "zod"
import { newBoundarySchema } from "./boundary-input"
import { MAX_RAMS_PER_SITE, siteNameSchema } from "./declaration"
import { idSchema, instantSchema, lineSchema, paragraphSchema } from "./fields"
import { languageSchema } from "./language"
import { ppeListSchema } from "./ppe"
import { siteSchema } from "./site"

export const MAX_WORKERS_PER_SITE = 10_000
const MAX_AGREEMENT_LENGTH = 50_000

const tooMany = (noun: string, max: number): string =>
  `A site can have at most ${max.toLocaleString("en-GB")} ${noun}.`
export const CREW_TOO_LARGE = tooMany("workers", MAX_WORKERS_PER_SITE)

const idListSchema = z.array(idSchema).overwrite((ids) => [...new Set(ids)])
const crewSchema = idListSchema.max(MAX_WORKERS_PER_SITE, CREW_TOO_LARGE)

/** An emptied box on a form means that there is none. */
const orNone = (text: z.ZodString): z.ZodType<string | null, string | null> =>
  z
    .string()
    .nullable()
    .transform((given) => (given?.trim() ? given : null))
    .pipe(text.nullable())

const siteFieldsSchema = z.object({
  name: siteNameSchema,
  boundary: newBoundarySchema,
  masterAgreementText: paragraphSchema("the master safety agreement", MAX_AGREEMENT_LENGTH),
  agreementTranslations: z
    .partialRecord(
      languageSchema.exclude(["en"]),
      orNone(paragraphSchema("the agreement's translation", MAX_AGREEMENT_LENGTH)),
    )
    .describe("Replaces every translation. New English text without this field removes them all."),
  requiredPpe: ppeListSchema,
  assemblyPoint: orNone(lineSchema("the fire assembly point", 120)),
  ramsDocIds: idListSchema.max(MAX_RAMS_PER_SITE, tooMany("RAMS", MAX_RAMS_PER_SITE)),
  assignedWorkerIds: crewSchema,
  active: z.boolean(),
})

export const newSiteSchema = siteFieldsSchema.partial({
  agreementTranslations: true,
  requiredPpe: true,
  assemblyPoint: true,
  ramsDocIds: true,
  assignedWorkerIds: true,
  active: true,
})
export type NewSite = z.infer<typeof newSiteSchema>

export const siteChangesSchema = siteFieldsSchema
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    "That names no field of a site, so nothing would change.",
  )
export type SiteChanges = z.infer<typeof siteChangesSchema>

export const crewChangesSchema = z
  .object({ add: crewSchema.default([]), remove: crewSchema.default([]) })
  .refine(({ add, remove }) => add.length + remove.length > 0, "Give workers to add or to remove.")
  .refine(
    ({ add, remove }) => new Set([...add, ...remove]).size === add.length + remove.length,
    "A worker can't be both added and removed.",
  )
export type CrewChanges = z.infer<typeof crewChangesSchema>

/** A site as the office sees it. */
export const adminSiteSchema = siteSchema
  .extend({
    qrToken: z.string(),
    assignedWorkerIds: z.array(idSchema),
    createdAt: instantSchema,
  })
  .meta({ id: "AdminSite" })
export type AdminSite = z.infer<typeof adminSiteSchema>
