import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { readGateCode } from "@cwc/domain"
import { sql } from "drizzle-orm"
import sharp from "sharp"
import { afterAll, expect, test } from "vitest"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"
import { workers } from "../src/db/schema/workers"
import { boundaryAround } from "./support/api"
import { checkIn, checkOut, sha256Of } from "./support/check-in"
import { samplePdf } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company
const pdf = await samplePdf(1)

const edit = (site, changes) => admin.patch(`/admin/sites/${site.id}`, changes)
const sitesOf = async (worker) => (await worker.api.get("/sites")).items

test("a worker gets their own sites, with the code's hash and neither the code nor the crew", async () => {
  const worker = await company.addWorker()
  const rams = await company.addDocument(pdf)
  const site = await company.addSite([worker, worker], { ramsDocIds: [rams.id] })
  await company.addSite([])
  const { qrToken, assignedWorkerIds, createdAt: _, ...shared } = site
  expect(readGateCode(qrToken, server.url)).toBe(qrToken)
  expect(assignedWorkerIds).toEqual([worker.id])
  expect(await sitesOf(worker)).toEqual([shared])
  expect(shared).toMatchObject({
    qrTokenSha256: sha256Of(Buffer.from(qrToken)),
    ramsDocIds: [rams.id],
    rams: [{ title: rams.title, version: 1, fileUrl: rams.fileUrl }],
  })
  expect(await admin.get(`/admin/sites/${site.id}`)).toEqual(site)
  expect((await admin.get("/admin/sites")).items).toContainEqual(site)
})

test.each([{ active: false }, { assignedWorkerIds: [] }])(
  "after %j a site stays listed, as inactive, only until the worker leaves it",
  async (withdrawal) => {
    const worker = await company.addWorker()
    const site = await company.addSite([worker])
    const attendance = await checkIn(worker, site)
    await edit(site, withdrawal)
    expect(await sitesOf(worker)).toMatchObject([{ active: false, boundary: site.boundary }])
    await checkOut(worker, attendance)
    expect(await sitesOf(worker)).toEqual([])

    await edit(site, { active: true, assignedWorkerIds: [worker.id] })
    expect(await sitesOf(worker)).toMatchObject([{ active: true }])
    expect((await checkIn(worker, site)).reviewFlags).toEqual([])
  },
)

test("only changed words make a new agreement version, and an edit leaves the rest alone", async () => {
  const site = await company.addSite([await company.addWorker()])
  const sameWords = { name: "Example Quay", masterAgreementText: `${site.masterAgreementText} ` }
  expect(await edit(site, sameWords)).toEqual({ ...site, name: "Example Quay" })
  const edits = ["One.", "Two.", "Three."].map((text) => edit(site, { masterAgreementText: text }))
  const versions = (await Promise.all(edits)).map((edited) => edited.agreementVersion)
  expect(versions.sort()).toEqual([2, 3, 4])
})

test("a site's RAMS reach its workers on creation, and when either list grows", async () => {
  const [first, second] = [await company.addWorker(), await company.addWorker()]
  const [one, two] = [await company.addDocument(pdf), await company.addDocument(pdf)]
  const assigned = async (worker) =>
    (await worker.api.get("/assignments")).items.map((item) => item.documentId).sort()
  const site = await company.addSite([first], { ramsDocIds: [one.id] })
  expect(await assigned(first)).toEqual([one.id])
  await edit(site, { assignedWorkerIds: [first.id, second.id] })
  expect(await assigned(second)).toEqual([one.id])
  await edit(site, { ramsDocIds: [one.id, two.id] })
  expect(await assigned(first)).toEqual([one.id, two.id].sort())
})

const ring = (...points) => ({ type: "Polygon", coordinates: [points] })

test.each([
  [{ boundary: { type: "Point", coordinates: [0, 0] } }, /GeoJSON Polygon/],
  [{ boundary: ring([0, 0], [1, 1], [0, 0]) }, /three corners/],
  [{ boundary: ring([0, 0], [1, 0], [1, 1], [0, 1]) }, /where it starts/],
  [{ boundary: ring([0, 0], [1, 1], [1, 0], [0, 1], [0, 0]) }, /cross itself/],
  [{ boundary: boundaryAround({ lat: 95, lng: 0 }) }, /Latitude/],
  [{ name: " " }, /site's name/],
  [{ masterAgreementText: "x".repeat(50_001) }, /50,000 characters/],
  [{ assignedWorkerIds: [randomUUID()] }, /That worker doesn't exist/],
  [
    { assignedWorkerIds: [(await company.inviteWorker()).id, randomUUID()] },
    /number 2 in the list/,
  ],
  [{ ramsDocIds: [randomUUID()] }, /That document doesn't exist/],
  [{ assignedWorkerIds: Array.from({ length: 10_001 }, () => randomUUID()) }, /10,000 workers/],
])("bad details %# are refused with their cause and write nothing", async (details, message) => {
  const site = await company.addSite([])
  const before = await admin.get("/admin/sites")
  await expect(company.addSite([], details)).rejects.toThrow(message)
  await expect(edit(site, { name: "Renamed", ...details })).rejects.toThrow(message)
  expect(await admin.get("/admin/sites")).toEqual(before)
})

test("another company's worker or document can't be put on a site", async () => {
  const rival = await server.addCompany()
  const ramsDocIds = [(await rival.addDocument(pdf)).id]
  await expect(company.addSite([await rival.addWorker()])).rejects.toThrow(/doesn't exist/)
  await expect(company.addSite([], { ramsDocIds })).rejects.toThrow(/doesn't exist/)
})

test("a site takes 10,000 workers", async () => {
  const large = await server.addCompany()
  const { rows: crew } = await server.database.system.execute(sql`
    insert into ${workers} (company_id, email, full_name, trade, invite_token_hash)
    select ${large.id}::uuid, n || '@example.com', 'Worker ' || n, 'Labourer', gen_random_uuid()
    from generate_series(1, 10000) n returning id`)
  const site = await large.addSite(crew, { ramsDocIds: [(await large.addDocument(pdf)).id] })
  expect(site.assignedWorkerIds).toHaveLength(10_000)
  const path = `/admin/sites/${site.id}`
  await large.admin.patch(path, { assignedWorkerIds: site.assignedWorkerIds.slice(1) })
  expect((await large.admin.get(path)).assignedWorkerIds).toHaveLength(9_999)
  // Someone just taken off the crew is still looked for.
  expect((await large.admin.get(`${path}/roll-call`)).notSeen).toHaveLength(10_000)
})

test("the poster is self-contained, and its QR code holds the link with the current token", async () => {
  // Left to itself the reader would fetch this from the internet.
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm")
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } })

  const site = await company.addSite([], { name: "<b>Smith & Sons</b>" })
  const { qrToken } = await admin.post(`/admin/sites/${site.id}/rotate-qr`)
  expect(qrToken).not.toBe(site.qrToken)
  const poster = String(await admin.get(`/admin/sites/${site.id}/poster`))
  expect(poster).toContain("&lt;b&gt;Smith &amp; Sons&lt;/b&gt;")
  expect(poster).not.toMatch(/src=|url\(|href="(?!data:)/)

  const svg = Buffer.from(/<svg.*<\/svg>/s.exec(poster)![0])
  const codes = await readBarcodes(await sharp(svg, { density: 600 }).png().toBuffer())
  expect(codes.map((code) => code.text)).toEqual([`${server.url}/gate#${qrToken}`])
})

test("a site's PPE and assembly point reach its workers and its poster, and can be cleared", async () => {
  const worker = await company.addWorker()
  const requiredPpe = ["gloves", "hard_hat", "gloves"]
  const site = await company.addSite([worker], { requiredPpe, assemblyPoint: " Gate <B> " })
  expect(await sitesOf(worker)).toMatchObject([
    { requiredPpe: ["hard_hat", "gloves"], assemblyPoint: "Gate <B>" },
  ])
  const poster = async () => String(await admin.get(`/admin/sites/${site.id}/poster`))
  expect(await poster()).toMatch(/Hard hat.*Gloves.*Fire assembly point.*Gate &lt;B&gt;/s)
  await expect(edit(site, { requiredPpe: ["cape"] })).rejects.toThrow(/Choose PPE from: hard_hat/)
  expect(await edit(site, { requiredPpe: [], assemblyPoint: "" })).toMatchObject({
    assemblyPoint: null,
  })
  expect(await poster()).not.toMatch(/Wear on this site|Fire assembly point/)
})

test("a changed translation is a new version, and none outlives the English that it translates", async () => {
  const site = await company.addSite([], { agreementTranslations: { ro: "Unu.", pl: " " } })
  const after = async (changes) => {
    const { agreementVersion, agreementTranslations } = await edit(site, changes)
    return [agreementVersion, agreementTranslations]
  }
  expect(await after({ agreementTranslations: { ro: "Unu." } })).toEqual([1, { ro: "Unu." }])
  expect(await after({ name: "Example Quay" })).toEqual([1, { ro: "Unu." }])
  expect(await after({ agreementTranslations: { pl: "Dwa." } })).toEqual([2, { pl: "Dwa." }])
  expect(await after({ masterAgreementText: "Three." })).toEqual([3, {}])
})

test("people changing one crew at once all keep their changes, and a repeat changes nothing", async () => {
  const [leaver, ...joiners] = await Promise.all([1, 2, 3, 4, 5].map(() => company.addWorker()))
  const site = await company.addSite([leaver], {
    ramsDocIds: [(await company.addDocument(pdf)).id],
  })
  const change = (body) => admin.post(`/admin/sites/${site.id}/crew`, body)
  const changes = [{ remove: [leaver.id] }, ...joiners.map(({ id }) => ({ add: [id] }))]
  await Promise.all([...changes, ...changes].map(change))

  const { assignedWorkerIds } = await admin.get(`/admin/sites/${site.id}`)
  expect(assignedWorkerIds).toEqual(joiners.map(({ id }) => id).sort())
  expect((await joiners[0].api.get("/assignments")).items).toMatchObject([{ state: "pending" }])
  expect((await leaver.api.get("/assignments")).items).toEqual([])
  await expect(change({})).rejects.toThrow(/add or to remove/)
  await expect(change({ add: [leaver.id], remove: [leaver.id] })).rejects.toThrow(/both/)
  await expect(change({ add: [leaver.id, randomUUID()] })).rejects.toThrow(/number 2/)
})

test("field case: a boundary saved by a drawing tool", async () => {
  const saved = (...shapes) => ({
    type: "FeatureCollection",
    features: shapes.map((geometry) => ({ type: "Feature", properties: {}, geometry })),
  })
  const outline = boundaryAround()
  const site = await company.addSite([], { boundary: saved(outline) })
  expect(site.boundary).toEqual(outline)
  await expect(edit(site, { boundary: saved(outline, outline) })).rejects.toThrow(/2 shapes/)
  const grid = ring([430000, 433000], [430100, 433000], [430100, 433100], [430000, 433000])
  await expect(edit(site, { boundary: saved(grid) })).rejects.toThrow(/National Grid/)
})
