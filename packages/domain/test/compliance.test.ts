import { expect, test } from "vitest"
import { assessCompliance } from "../src"

const assess = (facts) =>
  assessCompliance({
    certifications: [],
    requiredCertTypes: [],
    unsignedRamsTitles: [],
    today: "2027-01-06",
    ...facts,
  })
const card = (type, expiresOn) => ({ type, expiresOn })

test.each([
  ["2027-01-05", "noncompliant"],
  ["2027-01-06", "expiring"],
  ["2027-02-05", "expiring"],
  ["2027-02-06", "compliant"],
])("a card expiring on %s is %s", (expiresOn, status) => {
  expect(assess({ certifications: [card("CSCS", expiresOn)] }).status).toBe(status)
})

test("a renewal replaces the old card, however its type was typed", () => {
  const certifications = [card("first-aid", "2030-01-01"), card("First Aid", "2026-01-01")]
  expect(assess({ certifications, requiredCertTypes: ["FIRST AID"] })).toEqual({
    status: "compliant",
    reasons: [],
  })
})

test("a missing required card fails, and an expired optional one does not", () => {
  expect(
    assess({ certifications: [card("IPAF", "2020-01-01")], requiredCertTypes: ["CSCS"] }),
  ).toEqual({
    status: "noncompliant",
    reasons: ["CSCS is required but has not been added."],
  })
})

test("an unsigned site RAMS outranks an expiring card, and both are named", () => {
  expect(
    assess({ certifications: [card("CSCS", "2027-01-16")], unsignedRamsTitles: ["Roofing"] }),
  ).toEqual({
    status: "noncompliant",
    reasons: ["Roofing is not signed.", "CSCS expires on 16 Jan 2027."],
  })
})
