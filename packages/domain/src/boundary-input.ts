import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon"
import { kinks } from "@turf/kinks"
import * as z from "zod"
import { type Boundary, boundarySchema, geofenceFor } from "./boundary"
import { areaOf, type Ring } from "./boundary-size"

const MAX_BOUNDARY_POINTS = 500
const MAX_RADIUS_KM = 100
/** A collection, its features, their geometry collections, and the shapes in those. */
const MAX_NESTING = 4

const NATIONAL_GRID_HINT =
  "These look like National Grid or other map coordinates, in metres. Save the boundary again in WGS 84 (EPSG:4326), as longitude and latitude."

const geoJsonSchema = z.looseObject({
  type: z.string(),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.array(z.unknown()).optional(),
})

/** The coordinates of each polygon in a GeoJSON object. Markers and lines enclose no ground. */
function polygonsIn(given: unknown, depth = 1): unknown[] {
  const { data } = geoJsonSchema.safeParse(given)
  if (!data || depth > MAX_NESTING) return []
  if (data.type === "Polygon") return [data.coordinates]
  if (data.type === "MultiPolygon") return data.coordinates ?? []
  const parts = data.features ?? data.geometries ?? [data.geometry]
  return parts.flatMap((part) => polygonsIn(part, depth + 1))
}

const isInMetres = (coordinates: unknown): boolean =>
  [coordinates]
    .flat(2)
    .some((position) => Array.isArray(position) && Math.abs(Number(position[1])) > 1000)

/** The one polygon in whatever a drawing tool saved. */
function onlyPolygon(given: unknown, context: z.RefinementCtx): unknown {
  const polygons = polygonsIn(given)
  const [coordinates] = polygons
  if (polygons.length > 1) {
    context.addIssue(
      `That holds ${polygons.length} shapes. Keep only the site's outline, and save it again.`,
    )
  } else if (isInMetres(coordinates)) {
    context.addIssue(NATIONAL_GRID_HINT)
  } else if (polygons.length === 0 && geoJsonSchema.safeParse(given).success) {
    context.addIssue(
      "That holds no GeoJSON Polygon. Draw the site as a closed shape, not a line or a point.",
    )
  }
  return { type: "Polygon", coordinates }
}

const enclosesNothing = (ring: Ring): boolean => areaOf(ring) < 5e-13

function withoutRepeatedPoints(ring: Ring): Ring {
  return ring.filter(([lng, lat], i) => lng !== ring[i - 1]?.[0] || lat !== ring[i - 1]?.[1])
}

const isInUk = (lng: number, lat: number): boolean => lng > -9 && lng < 2 && lat > 49 && lat < 61

/** A boundary in the wrong place would sign out people who are standing on the site. */
function placementFault(boundary: Boundary): string | null {
  const { lat, lng, radiusM } = geofenceFor(boundary)
  if (isInUk(lat, lng)) return "Give each point as [longitude, latitude]. These look swapped."
  if (radiusM > MAX_RADIUS_KM * 1000) {
    return `The boundary can reach at most ${MAX_RADIUS_KM} km from its centre.`
  }
  const [outer = [], ...holes] = boundary.coordinates
  const ground: Boundary = { type: "Polygon", coordinates: [outer] }
  const isInside = holes.flat().every((corner) => booleanPointInPolygon(corner, ground))
  return isInside ? null : "Each ring after the first is a hole, and must lie inside the first."
}

function boundaryFault(boundary: Boundary): string | null {
  const rings = boundary.coordinates
  if (rings.flat().length > MAX_BOUNDARY_POINTS) {
    return `The boundary can have at most ${MAX_BOUNDARY_POINTS} points.`
  }
  if (rings.some((ring) => ring.length < 4)) return "The boundary needs at least three corners."
  if (rings.some((ring) => String(ring[0]) !== String(ring.at(-1)))) {
    return "The boundary must end at the point where it starts."
  }
  if (kinks(boundary).features.length > 0) return "The boundary must not cross itself."
  if (rings.some(enclosesNothing)) return "The boundary must enclose some ground."
  return placementFault(boundary)
}

/** A double click on a map repeats a point; that is harmless. */
const checkedPolygonSchema = boundarySchema
  .overwrite(({ type, coordinates }) => ({
    type,
    coordinates: coordinates.map(withoutRepeatedPoints),
  }))
  .superRefine((boundary, context) => {
    const fault = context.issues.length === 0 && boundaryFault(boundary)
    if (fault) context.addIssue(fault)
  })

/** A boundary as the office supplies it. */
export const newBoundarySchema = z
  .unknown()
  .transform(onlyPolygon)
  .pipe(checkedPolygonSchema)
  .describe("A GeoJSON Polygon, or a Feature, FeatureCollection or MultiPolygon that holds one.")
