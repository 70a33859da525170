import * as z from "zod"
import { idSchema, instantSchema, versionSchema } from "./fields"
import { fileUrlSchema } from "./files"

export const documentTypeSchema = z.enum(
  ["rams", "method_statement", "toolbox_talk", "policy"],
  "The type must be rams, method_statement, toolbox_talk or policy.",
)
export type DocumentType = z.infer<typeof documentTypeSchema>

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  rams: "RAMS",
  method_statement: "Method statement",
  toolbox_talk: "Toolbox talk",
  policy: "Policy",
}

export const documentSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  type: documentTypeSchema,
  title: z.string(),
  version: versionSchema,
  fileUrl: fileUrlSchema,
})
export type SafetyDocument = z.infer<typeof documentSchema>

const signedCopySchema = z.object({
  documentVersion: versionSchema,
  signedAt: instantSchema,
  signatureUrl: fileUrlSchema,
  stampedCopyUrl: fileUrlSchema.nullable(),
})
export type SignedCopy = z.infer<typeof signedCopySchema>

/** `state`, `signedAt` and the two urls describe the document's current version only. */
export const assignmentSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  workerId: idSchema,
  state: z.enum(["pending", "signed"]),
  signedAt: instantSchema.nullable(),
  signatureUrl: fileUrlSchema.nullable(),
  stampedCopyUrl: fileUrlSchema.nullable(),
  document: documentSchema,
  signedCopies: z.array(signedCopySchema).describe("Every version signed, newest first."),
})
export type Assignment = z.infer<typeof assignmentSchema>

export const signRequestSchema = z.object({
  clientId: idSchema,
  documentVersion: versionSchema,
  signatureUrl: fileUrlSchema,
  signedAt: instantSchema,
})
export type SignRequest = z.infer<typeof signRequestSchema>

export const signingHistoryEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(["declaration", "document"]),
  title: z.string().describe("The site's name, or the document's title."),
  version: versionSchema.describe("Of the site's agreement, or of the document."),
  signedAt: instantSchema,
  stampedCopyUrl: fileUrlSchema.nullable(),
})
export type SigningHistoryEntry = z.infer<typeof signingHistoryEntrySchema>
