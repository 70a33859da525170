import * as z from "zod"
import { idSchema, instantSchema, lineSchema } from "../fields"
import { MAX_CITED_PER_MARK, MAX_MARKS_PER_REQUEST, ROLL_CALL_NAME_MAX_LENGTH } from "./limits"

const nameSchema = (label: string): z.ZodString => lineSchema(label, ROLL_CALL_NAME_MAX_LENGTH)

export const leavingReasonSchema = z.enum([
  "checked_out",
  "signed_out_automatically",
  "unconfirmed",
])

const staySchema = z.object({
  key: z.string().describe("The start of the check-in's clientId. A tick cites it."),
  since: instantSchema,
  lastInAt: instantSchema.optional().describe("When they were signed in again, if they were."),
  enteredBy: z.string().optional(),
  overdue: z.literal(true).optional(),
  left: z
    .object({ at: instantSchema, reason: leavingReasonSchema, inDoubtUntil: instantSchema })
    .optional(),
})
/** One visit, as far as a roll call needs it. */
export type Stay = z.infer<typeof staySchema>

const identitySchema = z.object({
  id: idSchema,
  kind: z.enum(["worker", "visitor", "added"]),
  fullName: z.string(),
  detail: z.string().describe("A worker's trade, or a visitor's organisation."),
  hint: z.string().optional().describe("Tells apart people with the same name and detail."),
})

export const listedPersonSchema = identitySchema
  .extend({
    inCrew: z.boolean().describe("Listed even when not seen."),
    deactivated: z.literal(true).optional(),
    stays: z.array(staySchema),
  })
  .meta({ id: "RollCallPerson" })
export type ListedPerson = z.infer<typeof listedPersonSchema>

const alarmKindSchema = z.enum(["drill", "real"])
export type AlarmKind = z.infer<typeof alarmKindSchema>

const replaces = z.array(idSchema).max(MAX_CITED_PER_MARK)

const markContentSchema = z
  .discriminatedUnion("type", [
    z.object({
      type: z.literal("start"),
      replaces: replaces.describe(
        "The first mark and the Ends of the last roll call that the phone knew of.",
      ),
    }),
    z.object({
      type: z.literal("resume"),
      replaces: replaces.describe("The Ends, or the later Starts, that it takes back."),
    }),
    z.object({ type: z.literal("end"), kind: alarmKindSchema }),
    z.object({ type: z.literal("add"), fullName: nameSchema("the person's name") }),
    z.object({
      type: z.literal("tick"),
      personId: idSchema.describe("A worker's id, a visitor's, or the id of an add mark."),
      answer: z.enum(["safe", "absent", "missing", "undone"]),
      replaces: replaces.describe("This person's earlier ticks that the phone knew of."),
      stayKeys: z
        .array(z.string().regex(/^[0-9a-f]{8}$/))
        .max(MAX_CITED_PER_MARK)
        .describe("This person's stays that the phone knew of."),
    }),
  ])
  .meta({ id: "RollCallMarkContent" })
export type MarkContent = z.infer<typeof markContentSchema>

/** One thing that a warden did. Marks are only ever added, and roll calls are worked out from them. */
export const markSchema = z
  .object({
    id: idSchema,
    startId: idSchema.describe("The start mark that the phone was counting under."),
    at: instantSchema,
    by: z.string(),
    content: markContentSchema,
  })
  .meta({ id: "RollCallMark" })
export type Mark = z.infer<typeof markSchema>

const sentMarkSchema = markSchema.pick({ id: true, startId: true, content: true }).extend({
  at: instantSchema.describe("By the phone's clock."),
  notBefore: instantSchema.optional().describe("The server's time when it was last heard."),
  notAfter: instantSchema.optional().describe("The server's time, as the phone reckoned it."),
  by: lineSchema("who made it", 1000)
    .optional()
    .describe("For a mark that a restored backup lacks."),
})
export type SentMark = z.infer<typeof sentMarkSchema>

export const marksRequestSchema = z.object({
  phoneId: idSchema,
  name: nameSchema("your name").optional(),
  marks: z.array(sentMarkSchema).max(MAX_MARKS_PER_REQUEST),
})
export type MarksRequest = z.infer<typeof marksRequestSchema>

export const marksUpdateSchema = z.object({
  now: instantSchema,
  cursor: z.string(),
  complete: z.boolean().describe("These marks replace all that the phone holds."),
  marks: z.array(markSchema),
  others: z
    .array(z.object({ name: z.string(), silentSince: instantSchema.nullable() }))
    .optional()
    .describe("The other phones in the roll call. Left out while it is unchanged."),
})
export type MarksUpdate = z.infer<typeof marksUpdateSchema>

export const peopleUpdateSchema = z.object({
  now: instantSchema,
  site: z.object({ name: z.string(), assemblyPoint: z.string().nullable() }),
  link: z.object({
    label: z.string().nullable(),
    canSignIn: z.boolean(),
    expiresAt: instantSchema,
  }),
  parts: z
    .array(z.object({ index: z.int(), version: z.string(), people: z.array(listedPersonSchema) }))
    .describe("The parts of the list whose versions the phone doesn't hold."),
  stamp: z
    .string()
    .describe("Sent back with the next request, it makes no change quicker to find."),
})
export type PeopleUpdate = z.infer<typeof peopleUpdateSchema>

const gateEntrySchema = z.object({
  clientId: idSchema,
  at: instantSchema,
  workerId: idSchema.optional(),
  by: nameSchema("your name").optional().describe("Who is on the gate, if the link is shared."),
})

const blankAsAbsent = (given: unknown): unknown =>
  given === null || (typeof given === "string" && given.trim() === "") ? undefined : given

export const arrivalRequestSchema = gateEntrySchema
  .extend({
    visitor: z
      .object({
        fullName: nameSchema("the visitor's name"),
        organisation: z.preprocess(blankAsAbsent, nameSchema("the organisation").optional()),
      })
      .partial({ organisation: true })
      .optional()
      .describe("The clientId becomes the visitor's id."),
  })
  .refine((body) => !body.workerId !== !body.visitor, "Name either a workerId or a visitor.")
export type ArrivalRequest = z.infer<typeof arrivalRequestSchema>

export const departureRequestSchema = gateEntrySchema
  .extend({ visitorId: idSchema.optional() })
  .refine((body) => !body.workerId !== !body.visitorId, "Name either a workerId or a visitorId.")
export type DepartureRequest = z.infer<typeof departureRequestSchema>

const personStatusSchema = z.enum(["missing", "toCheck", "notSeen", "safe", "absent"])
export type PersonStatus = z.infer<typeof personStatusSchema>

export const finishedRollCallSchema = z
  .object({
    id: idSchema,
    siteName: z.string(),
    kind: alarmKindSchema.nullable().describe("Null if nobody ended it."),
    startedAt: instantSchema,
    startedBy: z.string(),
    endedAt: instantSchema.nullable(),
    endedBy: z.string().nullable(),
    report: z.object({
      counts: z.record(personStatusSchema, z.int()),
      erased: z.int().describe("How many people on the list have since been erased."),
      people: z.array(
        identitySchema.extend({
          status: personStatusSchema,
          since: instantSchema.nullable(),
          leftAt: instantSchema.nullable(),
          tickedAt: instantSchema.nullable(),
          tickedBy: z.string().nullable(),
        }),
      ),
    }),
  })
  .meta({ id: "FinishedRollCall" })
export type FinishedRollCall = z.infer<typeof finishedRollCallSchema>
