import * as z from "zod"
import { phrase } from "./phrase"

/** The outcome of reading what a person typed: a value, or a message to show beside the field. */
export type Reading<T> = { ok: true; value: T } | { ok: false; message: string }

export const idSchema = z.guid("That isn't a valid id.").toLowerCase()

const INSTANT_HINT = "Give the time in ISO 8601, such as 2027-01-06T07:42:00Z."

/** Wide enough for a phone whose clock was reset, narrow enough for any database or formatter. */
function isPlausibleInstant(text: string): boolean {
  const ms = Date.parse(text)
  return ms >= Date.UTC(1969, 0) && ms < Date.UTC(3000, 0)
}

export const instantSchema = z.iso
  .datetime({ offset: true, error: INSTANT_HINT })
  .refine(isPlausibleInstant, INSTANT_HINT)

const DATE_HINT = phrase("Give a real date as YYYY-MM-DD.")

export const calendarDateSchema = z.iso
  .date(DATE_HINT)
  .refine((text) => text >= "1900" && text < "2200", DATE_HINT)

export const versionSchema = z.int32().min(1)

export const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, "Give the SHA-256 as 64 hexadecimal digits.")

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u

const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]*$/

function checkedText(base: z.ZodString, label: string, max: number): z.ZodString {
  return base
    .trim()
    .refine((text) => !INVISIBLE.test(text), phrase(`Enter ${label}.`))
    .max(
      max,
      phrase(`Keep ${label} to {{max}} characters or fewer.`, { max: max.toLocaleString("en-GB") }),
    )
    .refine(
      (text) => !UNSTORABLE.test(text),
      phrase(`Remove the unreadable character from ${label}.`),
    )
}

/** Required text that keeps its line breaks. `label` completes "Enter …". */
export function paragraphSchema(label: string, max: number): z.ZodString {
  return checkedText(z.string(phrase(`Enter ${label}.`)), label, max)
}

/** Required one-line text: runs of spaces and pasted line breaks become one space. */
export function lineSchema(label: string, max: number): z.ZodString {
  const oneLine = z
    .string(phrase(`Enter ${label}.`))
    .overwrite((text) => text.normalize("NFC").replace(/\s+/g, " "))
  return checkedText(oneLine, label, max)
}

export const adminNoteSchema = paragraphSchema("the note", 1000)

export interface Page<T> {
  items: T[]
  nextCursor: string | null
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      existingId: idSchema
        .optional()
        .describe("The worker or pay period that a new one would repeat."),
    }),
  })
  .meta({ id: "ErrorBody" })
export type ErrorBody = z.infer<typeof errorBodySchema>
