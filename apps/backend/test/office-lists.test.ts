import { DAY_MS, londonDate } from "@cwc/domain"
import { afterAll, expect, test } from "vitest"
import { linkTo } from "./support/roll-call"
import { startTestServer } from "./support/test-server"
import { atTime } from "./support/time-travel"
import { staffKey } from "./support/visits"

const server = await startTestServer()
afterAll(() => server.stop())

test("warden links near their end are listed across the caller's open sites", async () => {
  const company = await server.addCompany()
  const [wharf, yard, closed] = [
    await company.addSite([]),
    await company.addSite([]),
    await company.addSite([], { active: false }),
  ]
  for (const [site, label, daysOld] of [
    [wharf, "new", 0],
    [wharf, "soon", 80],
    [yard, "just lapsed", 95],
    [yard, "long lapsed", 120],
    [closed, "closed", 80],
  ]) {
    await atTime(new Date(Date.now() - daysOld * DAY_MS).toISOString(), () =>
      linkTo(company.admin, site, { label }),
    )
  }
  const labelsFor = async (caller) =>
    (await caller.get("/admin/roll-call-links?lapsingWithinDays=14")).items
      .map(({ label }) => label)
      .sort()

  expect(await labelsFor(company.admin)).toEqual(["just lapsed", "soon"])
  expect(await labelsFor(await staffKey(server, company, "site_manager", [wharf]))).toEqual([
    "soon",
  ])
  expect(await labelsFor((await server.addCompany()).admin)).toEqual([])
  await expect(labelsFor(await staffKey(server, company, "payroll"))).rejects.toThrow("403")
})

test("mail can be listed from a UK date, with names", async () => {
  const { admin, inviteWorker } = await server.addCompany()
  await inviteWorker()
  const [{ queuedAt }] = (await admin.get("/admin/mail")).items
  const mailFrom = async (at) => (await admin.get(`/admin/mail?from=${londonDate(at)}`)).items
  expect(await mailFrom(queuedAt)).toMatchObject([{ fullName: "Sam Sample" }])
  expect(await mailFrom(Date.parse(queuedAt) + 2 * DAY_MS)).toEqual([])
})
