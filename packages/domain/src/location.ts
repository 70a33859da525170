import * as z from "zod"
import { SECOND_MS } from "./dates"

/** A fix older than this says nothing about where the worker is now. */
export const FIX_MAX_AGE_MS = 60 * SECOND_MS

const LATITUDE_HINT = "Latitude must be a number from -90 to 90."
const LONGITUDE_HINT = "Longitude must be a number from -180 to 180."
const ACCURACY_HINT = "Accuracy must be a number of metres, 0 or more."

export const latitudeSchema = z.number(LATITUDE_HINT).min(-90, LATITUDE_HINT).max(90, LATITUDE_HINT)
export const longitudeSchema = z
  .number(LONGITUDE_HINT)
  .min(-180, LONGITUDE_HINT)
  .max(180, LONGITUDE_HINT)

export const fixSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number(ACCURACY_HINT).min(0, ACCURACY_HINT),
  mocked: z.boolean().nullable().transform(Boolean).optional(),
})
export type Fix = z.infer<typeof fixSchema>
