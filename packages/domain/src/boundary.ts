import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon"
import { centroid } from "@turf/centroid"
import { distance } from "@turf/distance"
import { pointToPolygonDistance } from "@turf/point-to-polygon-distance"
import * as z from "zod"
import { type Fix, latitudeSchema, longitudeSchema } from "./location"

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

export type Point = Pick<Fix, "lat" | "lng">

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
