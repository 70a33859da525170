import { formatHours, geofenceFor } from "@cwc/domain"
import { expect, test } from "vitest"
import { typedHoursSchema } from "../src/office/lib/typed-hours"
import { ukClockSchema } from "../src/office/lib/uk-calendar"
import { BLANK_BOUNDARY, boundaryInputSchema } from "../src/office/pages/sites/boundary-input"

test.each(["7.5", "7,5", " 7:30 ", "7h30", "7 h 30 min", "7.5 Hours", "450 min"])(
  "%s is seven and a half hours",
  (typed) => {
    expect(typedHoursSchema.parse(typed)).toBe(7.5)
  },
)

test.each(["", "-1", "25", "7:75", "7:3", "all day"])("'%s' is refused as hours", (typed) => {
  expect(typedHoursSchema.safeParse(typed).error?.issues[0]?.message).toMatch(/^Enter up to 24/)
})

test("every minute of a day reads back as it was shown", () => {
  for (let minutes = 0; minutes <= 24 * 60; minutes++) {
    expect(Math.round(typedHoursSchema.parse(formatHours(minutes / 60)) * 60)).toBe(minutes)
  }
})

test("a typed time is a UK time, and one that the clocks skipped is refused", () => {
  expect(ukClockSchema.parse("2026-01-14T07:30")).toBe("2026-01-14T07:30:00.000Z")
  expect(ukClockSchema.parse("2026-07-14T00:30")).toBe("2026-07-13T23:30:00.000Z")
  expect(ukClockSchema.safeParse("2026-03-29T01:30").success).toBe(false)
})

const readCentre = (point: string) =>
  boundaryInputSchema.safeParseAsync({ ...BLANK_BOUNDARY, point })

test.each(["53.8, -1.55", "53.8 −1.55", "(53.8,-1.55)", "53.8° N, 1.55° W"])(
  "%s is in Leeds",
  async (point) => {
    expect(geofenceFor((await readCentre(point)).data!)).toMatchObject({
      lat: expect.closeTo(53.8, 4),
      lng: expect.closeTo(-1.55, 4),
    })
  },
)

test.each(["", "LS1 4AP", "-1.55, 53.8", "429700, 433800"])(
  "'%s' is refused as a site's centre",
  async (point) => {
    expect((await readCentre(point)).error?.issues).toMatchObject([{ path: ["point"] }])
  },
)
