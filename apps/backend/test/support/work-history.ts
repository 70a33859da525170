import { randomUUID } from "node:crypto"
import type { Sweep } from "../../src/jobs/sweeps"
import { SITE_CENTRE } from "./api"
import { checkInBody, checkOut, sha256Of, signCheckIn } from "./check-in"
import { claimRequest, periodRequest } from "./records"
import { signaturePng } from "./sample-files"

let serial = 0
const fileId = (url: string) => url.replace("/files/", "")

export const runSweep = (server: any, sweep: Sweep) =>
  sweep.run((work) => server.database.transact({ role: "system" }, work), undefined as never)

/** A signed visit, made just now. Its position and signature are unlike any other's. */
export async function addVisit(worker: any, site: any, { open = false } = {}) {
  const signature = Buffer.from(await signaturePng(++serial))
  const fix = { ...SITE_CENTRE, lat: Number(`53.8004321${serial}1`), accuracyM: 8 }
  const declaration = { signatureSha256: sha256Of(signature) }
  const visit = await worker.api.post("/attendance", checkInBody(site, { fix, declaration }))
  const signed = await signCheckIn(worker, visit, signature)
  if (!open) await checkOut(worker, visit, { fix })
  return {
    ...visit,
    position: String(fix.lat),
    traces: [visit.id, fileId(signed.signatureUrl), sha256Of(signature)],
  }
}

export async function addHours({ admin }: any, worker: any, site: any, date: string, paid = true) {
  const entries = [{ date, hours: 8, siteId: site.id }]
  const { id } = await admin.post(
    "/admin/pay-periods",
    periodRequest(worker, site, { start: date, end: date, entries }),
  )
  if (paid) {
    await worker.api.post(`/pay-periods/${id}/confirm`, { clientId: randomUUID(), revision: 1 })
    await admin.post(`/admin/pay-periods/${id}/state`, { state: "paid" })
  }
  return { id, traces: [id] }
}

export async function addClaim({ admin }: any, worker: any, state = "paid") {
  const description = `Parking ${randomUUID()}`
  const claim = await worker.api.post("/claims", await claimRequest(worker, { description }))
  await admin.post(`/admin/claims/${claim.id}/state`, { state, adminNote: "Checked." })
  return { id: claim.id, traces: [claim.id, description, fileId(claim.receiptUrls[0])] }
}
