import { expect, test } from "vitest"
import {
  instantSchema,
  daysBetween,
  formatElapsed,
  formatRecent,
  isOverdue,
  londonDate,
  londonTime,
} from "../src"

test("today is the UK's, just after midnight in summer too", () => {
  expect(londonDate("2027-06-30T23:05:00Z")).toBe("2027-07-01")
  expect(londonTime("2027-06-30T23:05:00Z")).toBe("00:05")
})

test("field case: a night shift reads as since yesterday", () => {
  const checkInAt = "2027-01-05T18:30:00Z"
  expect(formatRecent(checkInAt, "2027-01-05T23:00:00Z")).toBe("18:30")
  expect(formatRecent(checkInAt, "2027-01-06T02:00:00Z")).toBe("yesterday 18:30")
  expect(formatRecent(checkInAt, "2027-01-08T02:00:00Z")).toBe("Tue 5 Jan 18:30")
})

test("field case: a shift across a clock change shows true elapsed time", () => {
  expect(formatElapsed("2027-03-27T22:00:00+00:00", "2027-03-28T06:00:00+01:00")).toBe("7 h 0 min")
  expect(formatElapsed("2027-10-30T22:00:00+01:00", "2027-10-31T06:00:00+00:00")).toBe("9 h 0 min")
  expect(daysBetween("2027-03-22", "2027-03-29")).toBe(7)
})

test("a visit of seconds, or one that the clock ran backwards in, is under a minute", () => {
  expect(formatElapsed(0, 59_999)).toBe("under a minute")
  expect(formatElapsed(120_000, 0)).toBe("under a minute")
  expect(formatElapsed(0, 60_000)).toBe("1 min")
})

test("a shift is overdue after 14 hours", () => {
  expect(isOverdue("2027-01-05T07:00:00Z", "2027-01-05T21:00:00Z")).toBe(false)
  expect(isOverdue("2027-01-05T07:00:00Z", "2027-01-05T21:00:01Z")).toBe(true)
})

test("an instant's range is judged in UTC, as it will be stored", () => {
  expect(instantSchema.safeParse("2999-12-31T23:00:00Z").success).toBe(true)
  expect(instantSchema.safeParse("2999-12-31T23:00:00-05:00").success).toBe(false)
})
