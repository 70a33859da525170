import * as z from "zod"
import type { Boundary, Point } from "./boundary"

export type Ring = Boundary["coordinates"][number]

// A site is small enough for the ground under it to be taken as flat.
const METRES_PER_DEGREE = 111_195
const CIRCLE_CORNERS = 32
const SQUARE_METRES_PER_HECTARE = 10_000

const RADIUS_HINT = "Give a radius from 10 to 5,000 metres."
export const siteRadiusSchema = z.number(RADIUS_HINT).min(10, RADIUS_HINT).max(5000, RADIUS_HINT)

const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)

/** The area inside a closed ring, in the square of whatever unit its corners are in. */
export function areaOf(ring: Ring): number {
  const [[x0, y0] = [0, 0]] = ring
  const doubled = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x0, y0]
    return sum + (x - x0) * (nextY - y0) - (nextX - x0) * (y - y0)
  }, 0)
  return Math.abs(doubled) / 2
}

/** A boundary that holds every place within `radiusM` of the point. */
export function circleBoundary({ lat, lng }: Point, radiusM: number): Boundary {
  const reachM = radiusM / Math.cos(Math.PI / CIRCLE_CORNERS)
  const ring: Ring = Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS
    return [
      Number((lng + (reachM * Math.cos(angle)) / metresPerDegreeEast(lat)).toFixed(7)),
      Number((lat + (reachM * Math.sin(angle)) / METRES_PER_DEGREE).toFixed(7)),
    ]
  })
  return { type: "Polygon", coordinates: [ring] }
}

export interface BoundaryOutline {
  /** In metres east and south of the north-west corner, ready to draw. */
  rings: Ring[]
  widthM: number
  heightM: number
  areaM2: number
}

export function outlineOf({ coordinates }: Boundary): BoundaryOutline {
  const lngs = coordinates.flat().map(([lng]) => lng)
  const lats = coordinates.flat().map(([, lat]) => lat)
  const [west, south, north] = [Math.min(...lngs), Math.min(...lats), Math.max(...lats)]
  const eastScale = metresPerDegreeEast((north + south) / 2)
  const rings = coordinates.map((ring): Ring =>
    ring.map(([lng, lat]) => [(lng - west) * eastScale, (north - lat) * METRES_PER_DEGREE]),
  )
  const [ground = 0, ...holes] = rings.map(areaOf)
  return {
    rings,
    widthM: (Math.max(...lngs) - west) * eastScale,
    heightM: (north - south) * METRES_PER_DEGREE,
    areaM2: holes.reduce((left, hole) => left - hole, ground),
  }
}

/** "131 m by 222 m, 2.9 hectares". */
export function formatBoundarySize({ widthM, heightM, areaM2 }: BoundaryOutline): string {
  const whole = (value: number): string => Math.round(value).toLocaleString("en-GB")
  const area =
    areaM2 < SQUARE_METRES_PER_HECTARE
      ? `${whole(areaM2)} m²`
      : `${(areaM2 / SQUARE_METRES_PER_HECTARE).toFixed(1)} hectares`
  return `${whole(widthM)} m by ${whole(heightM)} m, ${area}`
}
