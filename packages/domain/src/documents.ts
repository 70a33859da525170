import * as z from "zod"
import { idSchema, instantSchema, versionSchema } from "./fields"
import { fileUrlSchema } from "./files"
import { phrase } from "./phrase"

export const documentTypeSchema = z.enum(
  ["rams", "method_statement", "toolbox_talk", "policy"],
  "The type must be rams, method_statement, toolbox_talk or policy.",
)
export type DocumentType = z.infer<typeof documentTypeSchema>

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  rams: phrase("RAMS"),
  method_statement: phrase("Method statement"),
  toolbox_talk: phrase("Toolbox talk"),
  policy: phrase("Policy"),
}

export const documentSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    type: documentTypeSchema,
    title: z.string(),
    version: versionSchema,
    fileUrl: fileUrlSchema,
  })
  .meta({ id: "Document" })
export type SafetyDocument = z.infer<typeof documentSchema>

const signedCopySchema = z
  .object({
    documentVersion: versionSchema,
    signedAt: instantSchema,
    signatureUrl: fileUrlSchema,
    stampedCopyUrl: fileUrlSchema.nullable(),
  })
  .meta({ id: "SignedCopy" })
export type SignedCopy = z.infer<typeof signedCopySchema>

/**
 * `state`, `signedAt` and the two urls describe the version in `document`. That is the current one,
 * or the last one signed if the assignment has been withdrawn.
 */
export const assignmentSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    workerId: idSchema,
    state: z.enum(["pending", "signed"]),
    signedAt: instantSchema.nullable(),
    signatureUrl: fileUrlSchema.nullable(),
    stampedCopyUrl: fileUrlSchema.nullable(),
    document: documentSchema,
    signedCopies: z.array(signedCopySchema).describe("Every version signed, newest first."),
    withdrawn: z.boolean().default(false).describe("The worker is no longer asked to sign it."),
  })
  .meta({ id: "Assignment" })
export type Assignment = z.infer<typeof assignmentSchema>

export const signRequestSchema = z.object({
  clientId: idSchema,
  documentVersion: versionSchema,
  signatureUrl: fileUrlSchema,
  signedAt: instantSchema,
})
export type SignRequest = z.infer<typeof signRequestSchema>

export const signingHistoryEntrySchema = z
  .object({
    id: idSchema,
    clientId: idSchema.optional(),
    kind: z.enum(["declaration", "document"]),
    title: z.string().describe("The site's name, or the document's title."),
    version: versionSchema.describe("Of the site's agreement, or of the document."),
    signedAt: instantSchema,
    stampedCopyUrl: fileUrlSchema.nullable(),
  })
  .meta({ id: "SigningHistoryEntry" })
export type SigningHistoryEntry = z.infer<typeof signingHistoryEntrySchema>
