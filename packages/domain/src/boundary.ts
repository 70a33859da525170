import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon"
import { centroid } from "@turf/centroid"
import { distance } from "@turf/distance"
import { kinks } from "@turf/kinks"
import { pointToPolygonDistance } from "@turf/point-to-polygon-distance"
import * as z from "zod"
import { type Fix, latitudeSchema, longitudeSchema } from "./location"

const MAX_BOUNDARY_POINTS = 500
const MAX_RADIUS_KM = 100
const GEOFENCE_MARGIN_M = 50
/** The poster hangs on the fence, so an honest scan is often made a few steps outside it. */
const GATE_ALLOWANCE_M = 25
const PRIVATE_BEYOND_M = 1000

const POLYGON_HINT =
  'The boundary must be a GeoJSON Polygon: {"type": "Polygon", "coordinates": [[[lng, lat], …]]}.'

// Map tools often add an altitude, which is ignored.
const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number(), POLYGON_HINT)

/** The shape of a boundary that the server has already accepted. */
export const boundarySchema = z.object(
  {
    type: z.literal("Polygon", POLYGON_HINT),
    coordinates: z.array(z.array(positionSchema, POLYGON_HINT), POLYGON_HINT).min(1, POLYGON_HINT),
  },
  POLYGON_HINT,
)
export type Boundary = z.infer<typeof boundarySchema>
type Ring = Boundary["coordinates"][number]

function enclosesNothing(ring: Ring): boolean {
  const [[x0, y0] = [0, 0]] = ring
  const doubledArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x0, y0]
    return sum + (x - x0) * (nextY - y0) - (nextX - x0) * (y - y0)
  }, 0)
  return Math.abs(doubledArea) < 1e-12
}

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

/** A boundary as an admin supplies it. A double click on a map repeats a point; that is harmless. */
export const newBoundarySchema = boundarySchema
  .overwrite(({ type, coordinates }) => ({
    type,
    coordinates: coordinates.map(withoutRepeatedPoints),
  }))
  .superRefine((boundary, context) => {
    const fault = context.issues.length === 0 && boundaryFault(boundary)
    if (fault) context.addIssue(fault)
  })

type Point = Pick<Fix, "lat" | "lng">

export interface Geofence extends Point {
  radiusM: number
}

/** The circle that the phone's system watches: the centroid, the farthest corner, and a margin. */
export function geofenceFor(boundary: Boundary): Geofence {
  const centre = centroid(boundary).geometry.coordinates
  const [lng = 0, lat = 0] = centre
  const reaches = boundary.coordinates
    .flat()
    .map((corner) => distance(centre, corner, { units: "meters" }))
  return { lat, lng, radiusM: Math.max(...reaches) + GEOFENCE_MARGIN_M }
}

/** How far a point is from the site; 0 anywhere on it. */
export function metresOutside(boundary: Boundary, { lat, lng }: Point): number {
  if (booleanPointInPolygon([lng, lat], boundary)) return 0
  return Math.abs(pointToPolygonDistance([lng, lat], boundary, { units: "meters" }))
}

/** True only beyond the fix's own doubt: wrongly leaving a fire list is the worse error. */
export function hasLeftSite(boundary: Boundary, fix: Fix): boolean {
  return metresOutside(boundary, fix) > fix.accuracyM
}

export function isAwayFromGate(boundary: Boundary, fix: Fix): boolean {
  return metresOutside(boundary, fix) > fix.accuracyM + GATE_ALLOWANCE_M
}

/** Drops a check-out fix taken far from the site: that is the worker's home, not attendance. */
export function reportableCheckOutFix(boundary: Boundary, fix: Fix | null): Fix | null {
  return fix && metresOutside(boundary, fix) <= PRIVATE_BEYOND_M ? fix : null
}
