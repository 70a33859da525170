import { claimCategorySchema, fileTypeSchema, languageSchema, ppeListSchema } from "@cwc/domain"
import * as z from "zod"

// This is the stored format. It checks shape alone: a rule that changed, or that reads the clock,
// must never make a saved action unreadable.

const attachmentSchema = z.object({
  /** Also the clientId of its upload. */
  id: z.string(),
  type: fileTypeSchema,
  /** As the worker knows it, for a claim that returns to draft. Never sent. */
  name: z.string().optional(),
})
export type Attachment = z.infer<typeof attachmentSchema>

const storedFixSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    mocked: z.boolean().optional(),
  })
  .nullable()

const hoursAnswerSchema = z.object({
  periodId: z.string(),
  revision: z.number(),
  dates: z.string(),
})

const declarationItemSchema = z.enum(["ppe", "ramsAck", "fitForWork", "masterAgreementAccepted"])

const PAYLOAD_SCHEMAS = {
  checkIn: z.object({
    siteId: z.string(),
    siteName: z.string(),
    qrToken: z.string(),
    fix: storedFixSchema,
    agreementVersion: z.number(),
    rams: z.array(z.object({ documentId: z.string(), version: z.number() })),
    signatureSha256: z.string(),
    // Before 0.3 these two were not stored, and only a form with every item confirmed was queued.
    answers: z
      .record(declarationItemSchema, z.boolean())
      .default({ ppe: true, ramsAck: true, fitForWork: true, masterAgreementAccepted: true }),
    shown: z
      .object({
        language: languageSchema,
        statements: z.record(declarationItemSchema, z.string()),
        requiredPpe: ppeListSchema,
        ppeNames: z.array(z.string()).optional(),
        siteName: z.string(),
      })
      .optional(),
  }),
  checkOut: z.object({
    checkInClientId: z.string(),
    siteName: z.string(),
    method: z.enum(["manual", "auto_geofence"]),
    fix: storedFixSchema,
    /** Both are absent where the worker was leaving as the action was made. */
    source: z.enum(["stated", "guessed"]).optional(),
    leftAt: z.string().optional(),
  }),
  signDocument: z.object({
    assignmentId: z.string(),
    title: z.string(),
    documentVersion: z.number(),
  }),
  confirmHours: hoursAnswerSchema,
  disputeHours: hoursAnswerSchema.extend({ reason: z.string() }),
  submitClaim: z.object({
    date: z.string(),
    category: claimCategorySchema,
    amountPence: z.number(),
    description: z.string(),
  }),
  addCertification: z.object({
    type: z.string(),
    number: z.string(),
    expiresOn: z.string(),
    replaces: z.array(z.string()).optional(),
    /** In place of an attachment, where a correction keeps the photo already sent. */
    photoUrl: z.string().optional(),
  }),
  removeCertification: z.object({ cardClientId: z.string(), type: z.string() }),
  requestDeletion: z.object({}),
}

export type ActionKind = keyof typeof PAYLOAD_SCHEMAS
export type PayloadOf<Kind extends ActionKind> = z.infer<(typeof PAYLOAD_SCHEMAS)[Kind]>

export const ACTION_FORMAT = 1

const envelopeSchema = z.object({
  format: z.literal(ACTION_FORMAT),
  clientId: z.string(),
  /** The order made in. The phone's clock can be set back, so it is never used for this. */
  sequence: z.number(),
  createdAt: z.string(),
  attachments: z.array(attachmentSchema),
  /** How many of its requests the server has answered, and the urls of its uploads so far. */
  stepsDone: z.number(),
  uploadedUrls: z.array(z.string()),
  attempts: z.number(),
  lastError: z.string().nullable(),
  refused: z.boolean(),
})

export type Action<Kind extends ActionKind = ActionKind> = {
  [K in Kind]: z.infer<typeof envelopeSchema> & { kind: K; payload: PayloadOf<K> }
}[Kind]

export const actionSchema = z.union(
  Object.entries(PAYLOAD_SCHEMAS).map(([kind, payload]) =>
    envelopeSchema.extend({ kind: z.literal(kind), payload }),
  ),
) as z.ZodType<unknown> as z.ZodType<Action>

export function ofKind<Kind extends ActionKind>(
  actions: readonly Action[],
  ...kinds: Kind[]
): Action<Kind>[] {
  return actions.filter((action) => kinds.some((kind) => kind === action.kind)) as Action<Kind>[]
}
