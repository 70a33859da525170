import { randomUUID } from "node:crypto"
import { DECLARATION_STATEMENTS, statementsIn } from "@cwc/domain"
import { afterAll, describe, expect, test } from "vitest"
import { visitors } from "../src/db/schema/roll-call"
import { form } from "./support/api"
import { checkInBody } from "./support/check-in"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"
import { arrangeWeek, when } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company
const arrange = (details = {}) => arrangeWeek(server, company, details)

const pdf = await samplePdf(1)
const edit = (site, changes) => admin.patch(`/admin/sites/${site.id}`, changes)
const recordOf = (visit) => admin.get(`/admin/attendance/${visit.id}/declaration`)
const textAt = async (path) => String(await admin.get(path)).replace(/\s+/g, " ")

function showing({ name: siteName, requiredPpe }, language: any = "en", more = {}) {
  const shown = { language, statements: statementsIn(language), requiredPpe, siteName, ...more }
  return { declaration: { shown } }
}

describe("an earlier version", () => {
  test.each([
    ["the agreement is replaced", true, (site) => edit(site, { masterAgreementText: "New." })],
    [
      "a RAMS is revised",
      true,
      (site) => admin.post(`/admin/documents/${site.ramsDocIds[0]}/versions`, form({}, pdf)),
    ],
    [
      "a RAMS is added",
      true,
      async (site) =>
        edit(site, { ramsDocIds: [...site.ramsDocIds, (await company.addDocument(pdf)).id] }),
    ],
    ["more PPE is required", true, (site) => edit(site, { requiredPpe: ["gloves", "harness"] })],
    ["less is asked", false, (site) => edit(site, { requiredPpe: [], ramsDocIds: [] })],
    ["only the name changes", false, (site) => edit(site, { name: "Example Quay" })],
  ])("%s before the check-in arrives: recorded as %s", async (_, earlierVersion, change) => {
    const ramsDocIds = [(await company.addDocument(pdf)).id]
    const { wharf, enter, records } = await arrange({ ramsDocIds, requiredPpe: ["gloves"] })
    await change(wharf)
    const visit = await enter(wharf, "Mon 07:00", showing(wharf))
    expect(visit.reviewFlags).toEqual([])
    expect(await recordOf(visit)).toMatchObject({ earlierVersion, requiredPpe: ["gloves"] })
    expect(await records()).toMatchObject([
      { reviewFlags: earlierVersion ? ["earlier_version"] : [] },
    ])
  })

  test("words other than the current ones are kept as shown, and flagged", async () => {
    const { wharf, enter } = await arrange()
    const statements = { ...DECLARATION_STATEMENTS, ppe: "I own some PPE." }
    const visit = await enter(wharf, "Mon 07:00", showing(wharf, "en", { statements }))
    expect(await recordOf(visit)).toMatchObject({
      statements,
      statementsShown: statements,
      earlierVersion: true,
    })
  })
})

test("signed records keep the names that were shown", async () => {
  const { worker, wharf, enter, records } = await arrange()
  const before = await enter(wharf, "Mon 07:00")
  await edit(wharf, { name: "Example Quay" })
  await admin.patch(`/admin/workers/${worker.id}`, { fullName: "Sam Renamed" })
  await enter(wharf, "Tue 07:00", showing(wharf))
  await enter(wharf, "Wed 07:00", showing(wharf, "en", { siteName: "Never its name" }))

  expect(await recordOf(before)).toMatchObject({ siteName: wharf.name, fullName: worker.fullName })
  const names = [wharf.name, wharf.name, "Example Quay"]
  expect((await records()).map((record) => record.siteName)).toEqual(names)
  const { items } = await worker.api.get("/signing-history")
  expect(items.map((entry) => entry.title).reverse()).toEqual(names)
})

test("the record keeps the language and exact words, with the English beside them", async () => {
  const ro = "Respectați regulile șantierului."
  const { wharf, enter } = await arrange({ agreementTranslations: { ro } })
  const statements = { ...statementsIn("ro"), ppe: "Port echipamentul cerut." }
  const romanian = await enter(wharf, "Mon 07:00", showing(wharf, "ro", { statements }))
  const polish = await enter(wharf, "Tue 07:00", showing(wharf, "pl"))
  await edit(wharf, { agreementTranslations: { ro: "Altceva.", pl: "Coś innego." } })

  expect(await recordOf(romanian)).toMatchObject({
    language: "ro",
    statementsShown: statements,
    statements: DECLARATION_STATEMENTS,
    agreementShown: { language: "ro", text: ro },
    masterAgreementText: wharf.masterAgreementText,
  })
  expect(await recordOf(polish)).toMatchObject({
    language: "pl",
    agreementShown: { language: "en", text: wharf.masterAgreementText },
    earlierVersion: false,
  })
  const printed = await textAt(`/admin/attendance/${romanian.id}/declaration/print`)
  for (const words of [ro, statements.ppe, DECLARATION_STATEMENTS.ppe, wharf.masterAgreementText]) {
    expect(printed).toContain(words)
  }
})

describe("a day's pack", () => {
  const packFor = (site, date = "2026-01-13") =>
    textAt(`/admin/sites/${site.id}/day-pack?date=${date}`)

  test("holds each visit that touches the day, its signature and each set of words once", async () => {
    const rams = await company.addDocument(pdf, { title: "<i>Lifting</i>" })
    const details = { name: "<b>Wharf</b>", ramsDocIds: [rams.id], requiredPpe: ["hard_hat"] }
    const { wharf, yard, enter, leave, signIn, signOut } = await arrange(details)
    const night = await enter(wharf, "Mon 22:00", showing(wharf))
    await leave(night, "Tue 06:00")
    await leave(await enter(wharf, "Tue 08:00", showing(wharf)), "Tue 09:00", { source: "stated" })
    await leave(await enter(yard, "Tue 09:30"), "Tue 09:45")
    const revised = await edit(wharf, { masterAgreementText: "<!--gap--> Mind the crane." })
    await leave(await enter(revised, "Tue 10:00", showing(wharf)), "Tue 11:00")
    await signIn(wharf, "Tue 14:00")
    await signOut(wharf, "Tue 15:00")
    await enter(wharf, "Wed 07:00")

    const pack = await packFor(wharf)
    const times = (words) => pack.split(words).length - 1
    for (const words of [
      "4 visits recorded",
      "12 Jan 2026, 22:00",
      "Stated later by the worker",
      "Nothing signed",
      wharf.masterAgreementText,
      "&lt;!--gap--&gt; Mind the crane.",
    ]) {
      expect(times(words), words).toBe(1)
    }
    expect(pack).toContain("&lt;i&gt;Lifting&lt;/i&gt; (version 1)")
    expect(pack).not.toMatch(/<b>Wharf|<i>|Example Yard|(src|href)="(?!data:)/)
    const signatures = [...pack.matchAll(/base64,([^"]+)/g)].map(([, data]) =>
      Buffer.from(data, "base64"),
    )
    expect(signatures).toEqual(Array(3).fill(await admin.get(night.declaration.signatureUrl)))
    expect(await packFor(wharf, "2026-01-01")).toContain("0 visits recorded")
  })

  test("lists that day's visitors", async () => {
    const { wharf, yard } = await arrange()
    const visitor = (fullName: string, site, day: string) => ({
      id: randomUUID(),
      companyId: company.id,
      siteId: site.id,
      fullName,
      arrivedAt: when(`${day} 09:00`),
      leftAt: when(`${day} 10:00`),
      enteredBy: "North gate",
    })
    await server.database.system
      .insert(visitors)
      .values([
        visitor("Val <Example>", wharf, "Tue"),
        visitor("Other", wharf, "Mon"),
        visitor("Other", yard, "Tue"),
      ])
    expect(await packFor(wharf)).toMatch(
      /1 visit recorded.*Val &lt;Example&gt;.*09:00.*North gate.*10:00/,
    )
  })

  test("holds every visit of a busy day", async () => {
    const { worker, wharf } = await arrange()
    for (let n = 0; n < 55; n++) {
      await worker.api.post("/attendance", checkInBody(wharf, { checkInAt: when("Tue 07:00") }))
    }
    expect((await packFor(wharf)).match(/Not yet received/g)).toHaveLength(55)
  })
})
