import { DAY_MS, HOUR_MS, MINUTE_MS } from "@cwc/domain"
import { expect, test } from "vitest"
import {
  ended,
  hasExpired,
  isStale,
  started,
  tally,
  withList,
  withTick,
} from "../src/roll-call/browser/roll"
import { matcherFor, searchableText } from "../src/roll-call/browser/search"
import { ageLine, summaryOf, warningsOf } from "../src/roll-call/browser/wording"

const ALARM = Date.parse("2027-01-06T10:00:00Z")
// The warden's own clock is a day slow throughout.
const phone = (minute: number) => ALARM - DAY_MS + minute * MINUTE_MS
const iso = (minute: number) => new Date(ALARM + minute * MINUTE_MS).toISOString()

const person = (name: string) => ({ workerId: name, fullName: name, trade: "Joiner" })
const inside = (name: string, minute = -60) => ({ ...person(name), since: iso(minute) })
const gone = (name: string) => ({ ...person(name), leftAt: iso(0), reason: "checked_out" })

function refreshed(roll, minute: number, lists) {
  const heading = { siteName: "Wharf", generatedAt: iso(minute), linkExpiresAt: iso(90 * 24 * 60) }
  return withList(
    roll,
    { ...heading, onSite: [], justLeft: [], notSeen: [], ...lists },
    phone(minute),
  )
}
const begun = (lists) => started(refreshed(null, 0, lists), phone(0))
const placesIn = (roll) => roll.entries.map(({ report, group }) => `${report.fullName} ${group}`)

test("before the start, each list replaces the last", () => {
  const roll = refreshed(null, 0, { onSite: [inside("Ann"), inside("Bob")] })
  expect(placesIn(refreshed(roll, 1, { justLeft: [gone("Ann")] }))).toEqual(["Ann justLeft"])
})

test("after the start nobody is removed or moved, and arrivals join the end", () => {
  const roll = refreshed(
    begun({ onSite: [inside("Bob"), inside("Cy")], notSeen: [person("Al")] }),
    1,
    { onSite: [inside("Al"), inside("Ann", 1)], justLeft: [gone("Bob")] },
  )
  expect(placesIn(roll)).toEqual(["Bob onSite", "Cy onSite", "Al onSite", "Ann onSite"])
  expect(roll.entries.map((entry) => Boolean(entry.addedLater))).toEqual([false, false, true, true])
  expect(summaryOf(roll, phone(1)).headline).toBe("4 missing")
  expect(placesIn(ended(roll))).toEqual(["Bob justLeft", "Al onSite", "Ann onSite"])
})

test("a tick outlasts a late report, but not a check-in made after it", () => {
  let roll = begun({ onSite: [inside("Ann")], notSeen: [person("Bob")] })
  for (const name of ["Ann", "Bob"]) roll = withTick(roll, name, true, phone(2))
  roll = refreshed(roll, 5, { onSite: [inside("Ann", 4), inside("Bob")] })
  expect(roll.entries.map((entry) => Boolean(entry.tickedAt))).toEqual([false, true])
  expect(tally(started(ended(roll), phone(6)), "onSite")).toEqual({ total: 2, unticked: 2 })
})

test("the count is green only when the list is fresh and nobody may be inside", () => {
  let roll = begun({ onSite: [inside("Ann")], justLeft: [gone("Bob")] })
  expect(summaryOf(roll, phone(0))).toMatchObject({ headline: "1 missing", tone: "danger" })
  roll = withTick(roll, "Ann", true, phone(0))
  expect(summaryOf(roll, phone(0))).toMatchObject({ headline: "1 to check", tone: "warning" })
  roll = withTick(roll, "Bob", true, phone(0))
  expect(summaryOf(roll, phone(0))).toMatchObject({ headline: "0 missing", tone: "success" })
  expect(summaryOf(roll, phone(2)).tone).toBe("warning")
})

test("age and expiry don't depend on the phone's clock being right", () => {
  const roll = begun({})
  expect([0.5, 2, -1].map((minute) => isStale(roll, phone(minute)))).toEqual([false, true, true])
  expect(ageLine(roll, phone(75))).toMatch(/^List is 1 h 15 min old/)
  expect(hasExpired(roll, phone(0) + 89 * DAY_MS)).toBe(false)
  expect(hasExpired(roll, phone(0) + 90 * DAY_MS)).toBe(true)
})

test("a roll call left running, and a link near its end, are pointed out", () => {
  expect(warningsOf(begun({}), phone(0) + HOUR_MS)).toEqual([])
  expect(warningsOf(begun({}), phone(0) + 80 * DAY_MS)).toEqual([
    expect.stringContaining("started 6 Jan 2027, 10:00"),
    expect.stringContaining("Ask for a new one"),
  ])
})

test.each([
  ["lukasz zolc", true],
  [" o'brien  ŁUK", true],
  ["joiner", true],
  ["lucas", false],
  ["Иван", false],
])("searching for %j: %s", (search, expected) => {
  expect(matcherFor(search)(searchableText(person("Łukasz Żółć-O’Brien")))).toBe(expected)
})
