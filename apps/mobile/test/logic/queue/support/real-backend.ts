import { DAY_MS } from "@cwc/domain"
import sharp from "sharp"
import { giveDocument } from "../../../../../backend/test/support/records"
import { samplePdf } from "../../../../../backend/test/support/sample-files"
import { spawnStandIn } from "../../../../../backend/test/support/stand-in-process"
import { type Backend, fact } from "./backend"

// The server encodes each picture afresh, so it is the pixels that must arrive unchanged.
const markOf = async (png: Uint8Array) => (await sharp(png).raw().toBuffer()).toString("hex")

async function factsOf(api): Promise<string[]> {
  const held = await api.get("/me/export")
  const uploads = held.files.filter(({ type }) => type === "image/png")
  const marks: Record<string, string> = {}
  for (const { url } of uploads) marks[url] = await markOf(await api.get(url))
  const visit = (id: string) => held.attendance.find((row) => row.id === id).checkInAccuracyM
  return [
    ...uploads.map(({ url }) => fact("file", marks[url])),
    ...held.attendance.map((row) => fact("checkIn", visit(row.id))),
    // The tests check out by geofence. "manual" is the server closing a visit at the next check-in.
    ...held.attendance
      .filter((row) => row.checkOutMethod === "auto_geofence")
      .map((row) => fact("checkOut", visit(row.id))),
    ...held.declarations.map((row) =>
      fact("declaration", visit(row.attendanceId), marks[row.signatureUrl]),
    ),
    ...held.assignments.flatMap(({ id, signedCopies }) =>
      signedCopies.map((copy) => fact("signed", id, marks[copy.signatureUrl])),
    ),
    ...held.payPeriodSteps
      .filter((step) => step.state !== "awaiting")
      .map((step) => fact(step.state, step.periodId)),
    ...held.claims.map((row) =>
      fact(
        "claim",
        row.amountPence,
        row.receiptUrls.map((url) => marks[url]),
      ),
    ),
    ...held.certifications.map((row) => fact("card", row.number, marks[row.photoUrl])),
    ...held.deletionRequests.map(() => fact("deletion")),
  ]
}

export async function startRealBackend() {
  const server = await spawnStandIn()
  const company = await server.addCompany()
  const pdf = await samplePdf(1)
  let daysUsed = 0

  const backend: Backend = {
    origin: server.url,
    async addWorker() {
      const worker = await company.addWorker()
      const site = await company.addSite([worker])
      return {
        ...worker,
        site,
        newAssignment: async () => (await giveDocument(company, worker, pdf)).id,
        async newPeriod() {
          const date = new Date(Date.UTC(2024, 0) + daysUsed++ * DAY_MS).toISOString().slice(0, 10)
          const entries = [{ date, hours: 8, siteId: site.id }]
          const period = { workerId: worker.id, start: date, end: date, entries }
          return (await company.admin.post("/admin/pay-periods", period)).id
        },
        facts: () => factsOf(worker.api),
      }
    },
    async handle(url, init) {
      // Once a request has left the phone, giving up on it no longer stops it.
      const response = await fetch(url, { ...init, signal: null })
      return { status: response.status, text: await response.text() }
    },
    async fileFor(number) {
      const pixels = Buffer.from(String(number).padStart(12, "0"))
      const raw = { width: 2, height: 2, channels: 3 } as const
      const bytes = await sharp(pixels, { raw }).png().toBuffer()
      return { type: "image/png", bytes, mark: await markOf(bytes) }
    },
  }
  return { ...backend, stop: server.stop }
}
