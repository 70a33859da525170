import * as z from "zod"

/** For a field that may be left blank. */
export function orBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | undefined, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(schema.optional())
}
