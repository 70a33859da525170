import { strFromU8, unzipSync } from "fflate"
import { afterAll, expect, test } from "vitest"
import { sha256Of } from "./support/check-in"
import { certificationRequest, giveDocument, sign, stampedCopyUrl } from "./support/records"
import { holdDrill, linkTo } from "./support/roll-call"
import { startTestServer } from "./support/test-server"
import { addClaim, addHours, addVisit } from "./support/work-history"

const server = await startTestServer()
afterAll(server.stop)
const company = await server.addCompany()
const worker = await company.addWorker({ fullName: "Ștefan <script>Test</script>" })
const colleague = await company.addWorker({ fullName: "Colin Colleague" })
const site = await company.addSite([worker, colleague])
await addVisit(worker, site, { open: true })
await addVisit(colleague, site)
await addHours(company, worker, site, "2026-03-02")
const corrected = await addHours(company, worker, site, "2026-03-03", false)
await company.admin.patch(`/admin/pay-periods/${corrected.id}`, {
  entries: [{ date: "2026-03-03", hours: 6, siteId: site.id }],
})
await holdDrill((await linkTo(company.admin, site)).api, [worker.id, colleague.id])
await addClaim(company, worker)
await worker.api.post("/certifications", await certificationRequest(worker))
const assignment = await giveDocument(company, worker)
await sign(worker, assignment)
await stampedCopyUrl(worker, assignment)

test.each([
  ["the worker", worker.api, "/me/export"],
  ["an owner", company.admin, `/admin/workers/${worker.id}/export`],
])(
  "%s gets one ZIP of the records, the files and a page that links to them",
  async (_, api, path) => {
    const { headers, body } = await api.send("GET", `${path}?format=zip`)
    expect([headers.get("content-type"), headers.get("content-length")]).toEqual([
      "application/zip",
      String(body.length),
    ])
    const zip = unzipSync(body)
    const [page, json] = [strFromU8(zip["index.html"]!), strFromU8(zip["data.json"]!)]
    const { files, attendance, claims, payPeriodSteps, rollCallTicks, rollCallListings } =
      JSON.parse(json)

    expect(await api.get(path)).toMatchObject({ attendance, claims })
    expect(payPeriodSteps.at(-1).entriesBefore).toMatchObject([{ hours: 8 }])
    expect(rollCallTicks).toMatchObject([{ answer: "safe" }])
    expect(rollCallListings[0].person.id).toBe(worker.id)
    expect(page).not.toMatch(/\dT\d\d:/)
    expect(files).toHaveLength(5)
    expect(Object.keys(zip)).toHaveLength(7)
    for (const file of files) {
      expect((await api.get(file.url)).equals(zip[file.path])).toBe(true)
      expect(page).toContain(`href="${file.path}"`)
    }
    for (const words of ["Ștefan &lt;script&gt;", "Example Wharf", "£12.50", "2 Mar 2026"])
      expect(page).toContain(words)
    expect(page).not.toContain("<script")
    for (const secret of [colleague.id, "Colleague", sha256Of(Buffer.from(worker.token)), "Hash"]) {
      expect(page + json).not.toContain(secret)
    }
  },
)
