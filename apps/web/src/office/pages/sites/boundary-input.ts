import {
  type Boundary,
  circleBoundary,
  MEGABYTE,
  newBoundarySchema,
  type Point,
  siteRadiusSchema,
} from "@cwc/domain"
import * as z from "zod"

export interface BoundaryInput {
  source: "circle" | "file"
  point: string
  radius: string
  file: File | null
}

export const BLANK_BOUNDARY: BoundaryInput = {
  source: "circle",
  point: "",
  radius: "100",
  file: null,
}

const LARGEST_FILE = 5 * MEGABYTE
const POINT = /^\(?(-?\d+(?:\.\d+)?)°?\s*([NS])?[,;\s]+(-?\d+(?:\.\d+)?)°?\s*([EW])?\)?$/

/** Latitude and longitude, as map apps copy them. */
function readPoint(typed: string): Point | null {
  const [, north, pole, east, side] =
    POINT.exec(typed.trim().toUpperCase().replaceAll("−", "-")) ?? []
  const lat = pole === "S" ? -Math.abs(Number(north)) : Number(north)
  const lng = side === "W" ? -Math.abs(Number(east)) : Number(east)
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null
}

type Outcome = { boundary: Boundary } | { field: keyof BoundaryInput; message: string | undefined }

function readCircle(input: BoundaryInput): Outcome {
  const centre = readPoint(input.point)
  const message = "Enter the latitude, then the longitude, such as 53.7915, -1.5385."
  if (!centre) return { field: "point", message }
  const radius = siteRadiusSchema.safeParse(
    Number(input.radius.replace(/,(?=\d{3})|m(etres)?\s*$/gi, "")),
  )
  if (radius.error) return { field: "radius", message: radius.error.issues[0]?.message }
  const { data } = newBoundarySchema.safeParse(circleBoundary(centre, radius.data))
  return data ? { boundary: data } : { field: "point", message }
}

async function readDrawing(file: File | null): Promise<Outcome> {
  const field = "file"
  if (!file) return { field, message: "Choose a GeoJSON file." }
  if (file.size > LARGEST_FILE)
    return { field, message: "That file is over 5 MB. Save only the site's outline." }
  try {
    const { data, error } = newBoundarySchema.safeParse(JSON.parse(await file.text()))
    return data ? { boundary: data } : { field, message: error.issues[0]?.message }
  } catch {
    return {
      field,
      message: "That isn't GeoJSON. Export the outline from your drawing tool as GeoJSON.",
    }
  }
}

export const boundaryInputSchema = z.custom<BoundaryInput>().transform(async (input, context) => {
  const outcome = input.source === "circle" ? readCircle(input) : await readDrawing(input.file)
  if ("boundary" in outcome) return outcome.boundary
  context.addIssue({ code: "custom", path: [outcome.field], message: outcome.message })
  return z.NEVER
})
