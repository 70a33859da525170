import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  emailSchema,
  formatPence,
  inviteTokenIn,
  lineSchema,
  readTypedAmount,
  readTypedDate,
  readTypedExpiry,
} from "../src"

describe("amounts", () => {
  test.each([
    ["12,50", 1250],
    ["12.5", 1250],
    ["£19.99", 1999],
    ["1,250.00", 125000],
    [" £ 12 ", 1200],
    ["12.", 1200],
    [".5", 50],
    ["50p", 50],
    ["£12.50p", 1250],
    ["1.250,00", 125000],
    ["1 250", 125000],
    ["GBP 7.05", 705],
    ["１２．５０", 1250],
    ["0.07", 7],
  ])("field case: %s is %i pence", (typed, pence) => {
    expect(readTypedAmount(typed)).toEqual({ ok: true, value: pence })
  })

  test.each(["1,250", "1.250"])("field case: %s asks which was meant", (typed) => {
    expect(readTypedAmount(typed)).toEqual({
      ok: false,
      message: "Did you mean 1250.00 or 1.25? Type the one you meant.",
    })
  })

  test.each(["", "£", ".", "-5", "1e3", "12.5.0", "12 50", "$5", "0.125", "£5p", "twelve"])(
    "%j is refused",
    (typed) => expect(readTypedAmount(typed).ok).toBe(false),
  )

  test("any amount reads back from its printed form", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e9 }), (pence) => {
        expect(readTypedAmount(formatPence(pence))).toEqual({ ok: true, value: pence })
      }),
      { seed: 1 },
    )
  })
})

describe("dates", () => {
  test.each([
    "5/3/2027",
    "05/03/27",
    "5.3.2027",
    "05-03-2027",
    "2027-03-05",
    "2027/3/5",
    "5 Mar 2027",
    "5th of March 2027",
    "Fri 5 March, 2027",
    "March 5th, 2027",
    "05032027",
    "050327",
    " 5 3 27 ",
    "5MAR27",
  ])("%s is 5 March 2027", (typed) => {
    expect(readTypedDate(typed)).toEqual({ ok: true, value: "2027-03-05" })
  })

  test.each([
    ["03/25/2027", /Put the day first/],
    ["30/02/2027", /doesn't exist/],
    ["5 Smarch 2027", /doesn't exist/],
    ["5/3/202", /doesn't exist/],
    ["03/27", /day, month and year/],
    ["", /day, month and year/],
  ])("%j names its fault", (typed, message) => {
    expect(readTypedDate(typed)).toEqual({ ok: false, message: expect.stringMatching(message) })
  })
})

describe("addresses", () => {
  test.each([
    "Pat.O'Neil@Example.com",
    " pat.o'neil@example.com\n",
    "pat. o’neil @example.com.",
    "Pat O'Neil <pat.o'neil@example.com>",
    "mailto:pat.o'neil@example.com",
    "\u200bpat.o'neil＠example.com",
  ])("%j is one address", (typed) => {
    expect(emailSchema.parse(typed)).toBe("pat.o'neil@example.com")
  })

  test.each(["pat", "pat@", "a@example.com, b@example.com", `${"a".repeat(300)}@example.com`])(
    "%j is refused",
    (typed) =>
      expect(emailSchema.safeParse(typed).error?.issues[0]?.message).toMatch(/e-mail address/),
  )

  test("an invite token is found in a pasted message", () => {
    expect(inviteTokenIn("Join: https://x.example/invite/abcDEF0123456789_-z. Thanks")).toBe(
      "abcDEF0123456789_-z",
    )
    expect(inviteTokenIn("pat@example.com")).toBeNull()
  })
})

test("a line of text is tidied, and refused where it can't be stored", () => {
  const name = lineSchema("a name", 20)
  expect(name.parse("  Łukasz \n Żółć 👷")).toBe("Łukasz Żółć 👷")
  for (const typed of ["   ", "\u200b", "a\0b", "a\ud800", "x".repeat(21)]) {
    expect(name.safeParse(typed).success).toBe(false)
  }
})

test.each([
  ["12£50", 1250],
  ["12 pounds 50p", 1250],
  ["12£", 1200],
  ["1£2£3", false],
  ["12£5", false],
  ["12gbp50", false],
])("a currency sign inside %s never joins the figures around it", (typed, pence) => {
  const reading = readTypedAmount(typed)
  expect(reading.ok && reading.value).toBe(pence)
})

test.each([
  ["03/2028", "2028-03-31"],
  ["Feb 28", "2028-02-29"],
  ["2027-04", "2027-04-30"],
  ["25/03/2028", "2028-03-25"],
  ["25/03", false],
  ["25 March", false],
])("an expiry of %s is read as %s", (typed, date) => {
  const reading = readTypedExpiry(typed)
  expect(reading.ok && reading.value).toBe(date)
})
