import { describe, expect, test } from "vitest"
import {
  assessCompliance,
  certificationRequestSchema,
  claimRequestSchema,
  disputeReasonSchema,
  emailSchema,
  firstSpoken,
  inspectFile,
  LANGUAGE_FILES,
  LANGUAGES,
  oversizeMessage,
  readTypedAmount,
  readTypedDate,
  readTypedExpiry,
  siteSchema,
  translatorFor,
  uploadPurposeSchema,
} from "../src"
import { appSources, bypassesIn, otherSources, parse, phrasesIn } from "./support/source-phrases"

const app = appSources()
const uses = phrasesIn([...app, ...otherSources()])
const used = [...new Set(uses.map(({ english }) => english))]

const slotsIn = (text: string) => [...new Set(text.match(/(?<=\{\{)\w+(?=\}\})/g))].sort()
const isPlural = (english: string) => slotsIn(english).includes("count")
const [en, ro, pl] = [translatorFor("en"), translatorFor("ro"), translatorFor("pl")]

describe.each(LANGUAGES)("the %s file", (language) => {
  const { phrases } = LANGUAGE_FILES[language]
  const needed = language === "en" ? used.filter(isPlural) : used

  test("lacks no phrase", () => {
    expect(needed.filter((english) => !phrases[english])).toEqual([])
  })

  test("has no unused phrase", () => {
    expect(Object.keys(phrases).filter((english) => !needed.includes(english))).toEqual([])
  })

  test("has every plural form, and the English's placeholders", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort()
    for (const [english, said] of Object.entries(phrases)) {
      const isPlain = typeof said === "string"
      expect(isPlain ? [] : Object.keys(said).sort(), english).toEqual(
        isPlural(english) ? forms : [],
      )
      for (const words of isPlain ? [said] : Object.values(said))
        expect(slotsIn(words), words).toEqual(slotsIn(english))
    }
  })

  test("writes dates and money that can be typed back", () => {
    const { formatDate, formatPence } = translatorFor(language)
    for (let month = 1; month <= 12; month++) {
      const value = `2027-${String(month).padStart(2, "0")}-25`
      for (const pattern of ["d MMM yyyy", "d MMMM yyyy"])
        expect(readTypedDate(formatDate(value, pattern))).toEqual({ ok: true, value })
    }
    for (const value of [5, 1250, 125_000, 1_000_000])
      expect(readTypedAmount(formatPence(value))).toEqual({ ok: true, value })
  })
})

test("every call gives the values that its phrase names", () => {
  expect(
    uses.filter(({ english, given }) => given && given.join() !== slotsIn(english).join()),
  ).toEqual([])
})

test("no text in the app bypasses translation", () => {
  const found = app.flatMap((source) =>
    bypassesIn(source).map((node) => `${source.fileName}: ${node.getText()}`),
  )
  expect(found).toEqual([])
})

test("each kind of bypass is noticed", () => {
  const source = parse(
    "screen.tsx",
    `import { formatDate } from "@cwc/domain"
    const TITLE = t("Home")
    const Screen = () => <Row title="Back" className="flex-1 px-4" hint={t("Fine")} note={WORDING.wrongSite}
      detail={\`\${n} left\`} onPress={() => navigation.navigate("Scan")}>hello</Row>`,
  )
  expect(bypassesIn(source).map((node) => node.getText())).toEqual([
    "formatDate",
    't("Home")',
    '"Back"',
    "WORDING.wrongSite",
    "`${n} left`",
    "hello",
  ])
})

test("Romanian has commas below its s and t, not cedillas", () => {
  expect(JSON.stringify(LANGUAGE_FILES.ro.phrases)).not.toMatch(/[şţ]/i)
})

test.each([
  [1, "1 hour", "1 oră", "1 godzina"],
  [0, "0 hours", "0 ore", "0 godzin"],
  [2, "2 hours", "2 ore", "2 godziny"],
  [12, "12 hours", "12 ore", "12 godzin"],
  [22, "22 hours", "22 de ore", "22 godziny"],
  [101, "101 hours", "101 ore", "101 godzin"],
])("%i takes each language's plural", (count, ...said) => {
  expect([en, ro, pl].map(({ t }) => t("{{count}} hours", { count }))).toEqual(said)
})

test("dates, durations and money are written each language's way, by UK clocks", () => {
  expect(ro.formatInstant("2027-06-30T23:30:00Z")).toBe("1 iul 2027, 00:30")
  expect(pl.formatDate("2027-03-25", "EEEE d MMMM yyyy")).toBe("czwartek 25 marca 2027")
  expect(ro.formatRecent("2027-01-05T18:30:00Z", "2027-01-06T07:00:00Z")).toBe("ieri 18:30")
  expect(pl.formatHours(7.5)).toBe("7 godz. 30 min")
  expect([en, ro, pl].map(({ formatPence }) => formatPence(125_050))).toEqual([
    "£1,250.50",
    "1.250,50\u00a0£",
    "1250,50\u00a0£",
  ])
  expect(readTypedDate("25.03.2027 r.")).toEqual({ ok: true, value: "2027-03-25" })
  expect(readTypedExpiry("Październik 2028")).toEqual({ ok: true, value: "2028-10-31" })
})

test("people's own text goes into a phrase untouched", () => {
  const siteName = "O'Neill & <Sons> $& $t(Back) {{count}}"
  expect(ro.t("Leaving {{siteName}}?", { siteName })).toBe(`Pleci de la ${siteName}?`)
})

test("a finished message is retold from any language, with its figures and plural", () => {
  const english = "Too many tries. Try again in 22 minutes."
  expect(pl.retell(english)).toBe("Za dużo prób. Spróbuj ponownie za 22 minuty.")
  expect(en.retell(ro.retell(english))).toBe(english)
  for (const unknown of ["Enter the 7-digit code from the e-mail.", "constructor", ""])
    expect(pl.retell(unknown)).toBe(unknown)
})

test("whatever a worker's form can object to is translated", () => {
  const claim = claimRequestSchema.shape
  const card = certificationRequestSchema.shape
  const objections = (schema, ...inputs) =>
    inputs.map((input) => schema.safeParse(input).error.issues[0].message)
  const messages = [
    ...[claim.description, card.type, card.number, disputeReasonSchema].flatMap((schema) =>
      objections(schema, "", "x".repeat(600), "unreadable \0"),
    ),
    ...objections(disputeReasonSchema, "short"),
    ...objections(claim.date, "2199-01-01", "1999-01-01", "0202-01-01"),
    ...objections(claim.amountPence, 0),
    ...objections(claim.category, null),
    ...objections(emailSchema, "x", "a@b.uk, c@d.uk"),
    ...["", "1,250"].map((typed) => readTypedAmount(typed).message),
    ...["", "03/25/2027", "31/02/2027", "13/2028"].map((typed) => readTypedExpiry(typed).message),
    ...uploadPurposeSchema.options.flatMap((purpose) => [
      oversizeMessage(purpose, 1e9),
      ...[0, 9].map((size) => inspectFile(purpose, new Uint8Array(size)).message),
    ]),
  ]
  expect(messages.filter((message) => pl.retell(message) === message)).toEqual([])
})

test("compliance gives its reasons in the reader's language", () => {
  const facts = {
    certifications: [{ type: "CSCS", expiresOn: "2027-01-05" }],
    requiredCertTypes: [],
    unsignedRamsTitles: [],
    today: "2027-01-06",
  }
  expect(assessCompliance(facts, ro).reasons).toEqual(["CSCS: a expirat pe 5 ian 2027."])
})

test("the first preferred language that we have is chosen, whatever its region", () => {
  expect(firstSpoken(["uk-UA", "RO_md", "en-GB"])).toBe("ro")
  expect(firstSpoken(["rof", "*", ""])).toBeUndefined()
})

test("an installed app reads a site whose agreement has a language that the app lacks", () => {
  const translations = { ro: "Unu.", lt: "Vienas." }
  expect(siteSchema.shape.agreementTranslations.parse(translations)).toEqual(translations)
})
