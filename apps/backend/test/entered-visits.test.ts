import { randomUUID } from "node:crypto"
import { afterAll, expect, test } from "vitest"
import { startTestServer } from "./support/test-server"
import { arrangeWeek, when } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company
const arrange = (details = {}) => arrangeWeek(server, company, details)

test("an entered visit says who entered it, holds no declaration, and never doubles", async () => {
  const { worker, wharf, signIn, signOut, records } = await arrange()
  const clientId = randomUUID()
  await Promise.all([clientId, clientId, randomUUID()].map((id) => signIn(wharf, "Mon 07:00", id)))
  const entered = { checkInSource: "entered", checkInBy: "North gate", state: "on_site" }
  expect(await records()).toMatchObject([{ ...entered, reviewFlags: ["no_declaration"] }])
  // An installed app would reject a flag that it doesn't know.
  const [own] = (await worker.api.get("/attendance")).items
  expect(own).toMatchObject({ ...entered, reviewFlags: [] })
  await expect(admin.get(`/admin/attendance/${own.id}/declaration`)).rejects.toThrow(
    /no declaration/,
  )

  await signOut(wharf, "Mon 16:00")
  await signOut(wharf, "Mon 16:05")
  await signIn(wharf, "Mon 07:00", clientId)
  const closed = { endedAt: when("Mon 16:00"), checkOutSource: "entered", checkOutBy: "North gate" }
  expect(await records()).toMatchObject([closed])
  expect((await worker.api.get("/me/export")).attendance).toMatchObject([{ ...closed, ppe: null }])
})

test("nobody is signed in at a site whose crew they were never in", async () => {
  const { signIn, records } = await arrange()
  await expect(signIn(await company.addSite([]), "Mon 07:00")).rejects.toThrow(/doesn't exist/)
  expect(await records()).toEqual([])
})

test.each([
  ["Mon 06:55", "Mon 06:55", "phone"],
  ["Mon 10:00", "Mon 07:00", "entered"],
])(
  "their own check-in at %s makes one visit from %s, in either order",
  async (own, start, source) => {
    for (const gateFirst of [true, false]) {
      const { wharf, enter, leave, signIn, records } = await arrange()
      if (gateFirst) await signIn(wharf, "Mon 07:00")
      const visit = await enter(wharf, own)
      if (!gateFirst) await signIn(wharf, "Mon 07:00")
      expect(await records()).toMatchObject([
        {
          state: "on_site",
          startedAt: when(start),
          checkInSource: source,
          checkInBy: "North gate",
          declarationId: visit.declaration.id,
          reviewFlags: [],
        },
      ])
      await leave(visit, "Mon 16:00")
      expect(await records()).toMatchObject([{ endedAt: when("Mon 16:00") }])
    }
  },
)

test("a check-in sent from home, after the gate signed them out, doesn't put them back on site", async () => {
  const { wharf, enter, signIn, signOut, records } = await arrange()
  await signIn(wharf, "Mon 07:05")
  await signOut(wharf, "Mon 16:00")
  await enter(wharf, "Mon 07:00")
  expect(await records()).toMatchObject([
    { startedAt: when("Mon 07:00"), endedAt: when("Mon 16:00"), reviewFlags: [] },
  ])
})

test.each(["Mon 21:50", "Tue 04:00"])(
  "an entry from %s that arrives after they left reopens nothing",
  async (time) => {
    const { wharf, enter, leave, signIn, records } = await arrange()
    await leave(await enter(wharf, "Mon 22:00"), "Tue 06:00")
    await signIn(wharf, time)
    expect(await records()).toMatchObject([{ endedAt: when("Tue 06:00") }])
  },
)

test.each([true, false])(
  "a check-out from before the gate saw them return leaves them on site (check-in already sent: %s)",
  async (alreadySent) => {
    const { wharf, enter, leave, signIn, records } = await arrange()
    const morning = { clientId: randomUUID() }
    if (alreadySent) await enter(wharf, "Mon 07:00", morning)
    await signIn(wharf, "Mon 13:00")
    await leave(await enter(wharf, "Mon 07:00", morning), "Mon 12:00")
    expect(await records()).toMatchObject([
      { endedAt: when("Mon 12:00"), checkInBy: null, reviewFlags: [] },
      { startedAt: when("Mon 13:00"), state: "on_site", checkInBy: "North gate" },
    ])
  },
)

test("an entry ends a visit left open yesterday or at another site, as a guess", async () => {
  const { wharf, yard, enter, signIn, records } = await arrange()
  await enter(wharf, "Mon 19:00")
  await signIn(wharf, "Tue 07:00")
  await signIn(yard, "Tue 12:00")
  await enter(yard, "Wed 07:00")
  expect(await records()).toMatchObject([
    { endedAt: when("Tue 07:00"), checkOutSource: "guessed" },
    { endedAt: when("Tue 12:00"), reviewFlags: ["no_declaration", "missed_check_out"] },
    { endedAt: when("Wed 07:00"), siteId: yard.id, declarationId: null },
    { state: "on_site", reviewFlags: [] },
  ])
})

test("an old entry or sign-out doesn't take them off the site that they are on now", async () => {
  const { wharf, yard, enter, signIn, signOut, records } = await arrange()
  await enter(yard, "Mon 12:00")
  await signIn(wharf, "Mon 07:00")
  await signOut(wharf, "Mon 11:00")
  await signOut(yard, "Mon 11:30")
  expect(await records()).toMatchObject([
    { siteId: wharf.id, endedAt: when("Mon 11:00"), reviewFlags: ["no_declaration"] },
    { siteId: yard.id, state: "on_site" },
  ])
})

test("an entry and their own check-in at the same moment make one visit", async () => {
  for (let round = 0; round < 5; round++) {
    const { wharf, enter, signIn, records } = await arrange()
    await Promise.all([enter(wharf, "Mon 07:01"), signIn(wharf, "Mon 07:00")])
    expect(await records()).toMatchObject([{ state: "on_site", reviewFlags: [] }])
  }
})

test.each([
  ["in own out", null],
  ["own in out", null],
  ["own left in out", when("Mon 16:00")],
])(
  "a late sign-out doesn't end a stay that their own check-in began after it (%s)",
  async (order, endedAt) => {
    const { wharf, enter, leave, signIn, signOut, records } = await arrange()
    const [own, entryId] = [{ clientId: randomUUID() }, randomUUID()]
    const steps = {
      in: () => signIn(wharf, "Mon 07:00", entryId),
      out: () => signOut(wharf, "Mon 09:00"),
      own: () => enter(wharf, "Mon 13:00", own),
      left: () => leave(own, "Mon 16:00"),
    }
    for (const step of `${order} in out`.split(" ")) await steps[step]()
    expect(await records()).toMatchObject([
      {
        startedAt: when("Mon 07:00"),
        endedAt: when("Mon 09:00"),
        checkInBy: "North gate",
        reviewFlags: ["no_declaration"],
      },
      { startedAt: when("Mon 13:00"), endedAt, checkInBy: null, reviewFlags: [] },
    ])
  },
)

test("a late check-in joins the first of two entered visits", async () => {
  const { wharf, enter, signIn, signOut, records } = await arrange()
  await signIn(wharf, "Mon 07:00")
  await signOut(wharf, "Mon 12:00")
  await signIn(wharf, "Mon 13:00")
  await admin.post("/admin/attendance/review", { ids: [(await records())[0].id] })
  await enter(wharf, "Mon 06:55")
  expect(await records()).toMatchObject([
    { startedAt: when("Mon 06:55"), endedAt: when("Mon 12:00") },
    { startedAt: when("Mon 13:00"), state: "on_site" },
  ])
})
