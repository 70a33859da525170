import { afterAll, expect, test } from "vitest"
import { checkIn, checkInBody, checkOut, hoursAgo, signCheckIn } from "./support/check-in"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"
import { arrangeWeek, when } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company
const arrange = (details = {}) => arrangeWeek(server, company, details)

const idsOf = (records) => records.map(({ id }) => id)
const review = (visits, more = {}) =>
  admin.post("/admin/attendance/review", { ids: idsOf(visits), ...more })
const summaryOf = async (site) =>
  (await admin.get("/admin/site-summaries")).items.find(({ id }) => id === site.id)

test("field case: presentOn lists every visit that touches the date", async () => {
  const { wharf, enter, leave, records } = await arrange()
  const day = await leave(await enter(wharf, "Mon 07:00"), "Mon 15:00")
  const night = await leave(await enter(wharf, "Mon 22:00"), "Tue 06:00")
  const long = await leave(await enter(wharf, "Tue 22:00"), "Fri 06:00")
  const open = await enter(wharf, "Sat 07:00")
  for (const [date, visits] of Object.entries({
    "01-11": [],
    "01-12": [day, night],
    "01-13": [night, long],
    "01-15": [long],
    "01-16": [long],
    "03-01": [open],
  })) {
    expect(idsOf(await records(`presentOn=2026-${date}`)), date).toEqual(idsOf(visits))
  }
  expect(await records("presentOn=2199-01-01")).toEqual([])
})

test("presentOn goes by UK midnight in summer", async () => {
  const { worker, wharf, records } = await arrange()
  const visit = await checkIn(worker, wharf, { checkInAt: "2026-06-30T18:00:00Z" })
  await checkOut(worker, visit, { checkOutAt: "2026-06-30T23:30:00Z" })
  expect(await records("presentOn=2026-07-01")).toHaveLength(1)
})

test("a flagged visit needs attention until it is reviewed, and again if a new doubt arises", async () => {
  const { wharf, enter, leave, records } = await arrange()
  await leave(await enter(wharf, "Mon 07:00"), "Mon 15:00")
  const visit = await enter(wharf, "Tue 07:00", { fix: null })
  const flagged = async () => idsOf(await records("attention=flagged"))
  expect(await flagged()).toEqual([visit.id])
  expect(await summaryOf(wharf)).toMatchObject({
    name: wharf.name,
    onSite: 1,
    overdue: 1,
    flagged: 1,
  })

  expect([await review([visit]), await review([visit])]).toEqual([{ changed: 1 }, { changed: 0 }])
  expect(await flagged()).toEqual([])
  expect((await records())[1]).toMatchObject({
    reviewFlags: ["no_fix"],
    reviewedBy: expect.any(String),
  })
  await review([visit], { reviewed: false })
  expect(await flagged()).toEqual([visit.id])

  await review([visit])
  const next = await enter(wharf, "Wed 07:00", { fix: null })
  await review([next])
  await leave(next, "Wed 15:00")
  expect(await flagged()).toEqual([visit.id])
})

test.each([
  ["at a time that the office types", { checkOutAt: when("Mon 16:00") }, {}, 0],
  ["with no time given", {}, {}, 1],
  ["at a time too late for one shift", { checkOutAt: when("Tue 06:00") }, {}, 1],
  ["with another doubt on it", { checkOutAt: when("Mon 16:00") }, { fix: null }, 1],
])("an overdue visit closed %s", async (_, body, more, flagged) => {
  const { wharf, enter, closeAt, records } = await arrange()
  const visit = await enter(wharf, "Mon 07:00", more)
  expect(await atTime(when("Mon 20:00"), () => records("attention=overdue"))).toEqual([])
  expect(await records("attention=overdue")).toMatchObject([{ overdue: true }])
  await closeAt(visit, "Tue 08:00", body)
  expect(await summaryOf(wharf)).toMatchObject({ onSite: 0, overdue: 0, flagged })
})

test("a signature needs attention once it is an hour late, until it arrives", async () => {
  const { worker, wharf, records } = await arrange()
  const visit = await worker.api.post("/attendance", checkInBody(wharf))
  const later = () => atTime(hoursAgo(-2), () => records("attention=flagged"))
  expect(await records("attention=flagged")).toEqual([])
  expect(await later()).toMatchObject([{ reviewFlags: ["signature_pending"] }])
  await signCheckIn(worker, visit)
  expect(await later()).toEqual([])
})
