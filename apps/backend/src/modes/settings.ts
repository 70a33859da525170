import * as z from "zod"
import { refuseToStart } from "./lifecycle"

export const portSetting = z.coerce
  .number("must be a port number")
  .int()
  .min(0)
  .max(65_535)
  .default(3000)

/** Reads the environment once, at start, and stops with a line for each setting that is wrong. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value?.trim())
  const { data, error } = schema.safeParse(Object.fromEntries(given))
  if (!error) return data
  return refuseToStart(...error.issues.map(({ path, message }) => `${path.join(".")} ${message}`))
}
