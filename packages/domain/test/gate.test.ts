import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  circleBoundary,
  formatBoundarySize,
  gateLink,
  geofenceFor,
  isNewWorkingDay,
  newBoundarySchema,
  outlineOf,
  readGateCode,
} from "../src"

describe("a gate link", () => {
  const server = "https://checkin.example.com"
  const code = "cwc-gate-Ab_9-z"

  test.each([
    gateLink(server, code),
    code,
    ` ${code}\n`,
    `HTTPS://CHECKIN.EXAMPLE.COM/gate#${code}`,
  ])("%j gives its code", (scanned) => expect(readGateCode(scanned, `${server}/`)).toBe(code))

  test.each([
    gateLink("https://other.example.com", code),
    gateLink(`${server}.example.org`, code),
    gateLink(`${server}@example.org`, code),
    gateLink("http://checkin.example.com", code),
    `https://example.org/?next=${gateLink(server, code)}`,
    `${server}/gate`,
    gateLink(server, ""),
    gateLink(server, `${code} x`),
    code + "x".repeat(200),
  ])("%j gives none", (scanned) => expect(readGateCode(scanned, server)).toBeNull())
})

test.each([
  ["2026-01-12T17:30Z", "2026-01-13T07:00Z", true],
  ["2026-01-12T22:00Z", "2026-01-13T02:30Z", false],
  ["2026-01-12T05:00Z", "2026-01-12T23:00Z", false],
  ["2026-07-12T22:00+01:00", "2026-07-13T03:10+01:00", true],
])("from %s, %s is a new working day: %s", (start, now, expected) => {
  expect(isNewWorkingDay(start, now)).toBe(expected)
})

describe("a boundary", () => {
  const polygon = circleBoundary({ lat: 53.8, lng: -1.55 }, 100)
  const feature = (geometry) => ({ type: "Feature", properties: null, geometry })
  const marker = { type: "Point", coordinates: [-1.55, 53.8] }
  const collection = (...shapes) => ({ type: "FeatureCollection", features: shapes.map(feature) })

  test.each([
    feature(polygon),
    collection(marker, null, polygon),
    collection({ type: "MultiPolygon", coordinates: [polygon.coordinates] }),
    collection({ type: "GeometryCollection", geometries: [polygon] }),
  ])("is found in saved file %#", (saved) =>
    expect(newBoundarySchema.parse(saved)).toEqual(polygon),
  )

  test.each([
    [{ type: "MultiPolygon", coordinates: [polygon.coordinates, polygon.coordinates] }, /2 shapes/],
    [collection({ type: "LineString", coordinates: polygon.coordinates[0] }), /closed shape/],
    [collection(), /no GeoJSON Polygon/],
    ["Leeds", /must be a GeoJSON Polygon/],
  ])("in bad file %# is refused with one cause", (saved, message) => {
    expect(newBoundarySchema.safeParse(saved).error?.issues).toMatchObject([
      { message: expect.stringMatching(message) },
    ])
  })

  test("from a point and radius is accepted, and is that size", () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true })
    const property = fc.property(
      between(50, 60),
      between(-8, 1.7),
      between(10, 5000),
      (lat, lng, radius) => {
        const boundary = newBoundarySchema.parse(circleBoundary({ lat, lng }, radius))
        expect((geofenceFor(boundary).radiusM - 50) / radius).toBeCloseTo(1.005, 2)
        expect(outlineOf(boundary).areaM2 / (Math.PI * radius ** 2)).toBeCloseTo(1.003, 2)
      },
    )
    fc.assert(property, { seed: 20_270_106 })
  })

  test("has its size in words, less any hole", () => {
    expect(formatBoundarySize(outlineOf(polygon))).toBe("201 m by 201 m, 3.2 hectares")
    const hole = circleBoundary({ lat: 53.8, lng: -1.55 }, 90).coordinates
    const ring = { ...polygon, coordinates: [...polygon.coordinates, ...hole] }
    expect(formatBoundarySize(outlineOf(ring))).toMatch(/^201 m by 201 m, 5,9\d\d m²$/)
  })
})
