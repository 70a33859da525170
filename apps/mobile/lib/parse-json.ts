import type * as z from "zod"

/** Null where the text is absent, isn't JSON or doesn't fit the schema. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ""))
  } catch {
    return null
  }
}
