import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { photoJpeg, samplePdf, signaturePng } from "./sample-files"

/** Adds a document, assigns it to one worker, and gives their assignment. */
export async function giveDocument(company: any, worker: any, file?: Uint8Array, details = {}) {
  const { id } = await company.addDocument(file ?? (await samplePdf()), details)
  await company.admin.post("/admin/assignments", { documentId: id, workerIds: [worker.id] })
  return (await company.admin.get(`/admin/assignments?documentId=${id}`)).items[0]
}

export async function signRequest(worker: any, details = {}) {
  return {
    clientId: randomUUID(),
    documentVersion: 1,
    signatureUrl: await worker.upload("signature", await signaturePng()),
    signedAt: new Date().toISOString(),
    ...details,
  }
}

export async function sign(worker: any, assignment: any, details = {}) {
  return worker.api.post(`/assignments/${assignment.id}/sign`, await signRequest(worker, details))
}

/** Waits for the stamped copy of the latest version signed. */
export async function stampedCopyUrl(worker: any, assignment: any): Promise<string> {
  for (let tries = 0; tries < 500; tries++) {
    const { items } = await worker.api.get("/assignments")
    const url = items.find(({ id }: any) => id === assignment.id).signedCopies[0].stampedCopyUrl
    if (url) return url
    await sleep(100)
  }
  throw new Error("The stamped copy never came")
}

export async function claimRequest(worker: any, details = {}) {
  return {
    clientId: randomUUID(),
    date: "2026-03-02",
    category: "travel",
    amountPence: 1250,
    description: "Parking at the wharf",
    receiptUrls: [await worker.upload("receipt", await samplePdf(1))],
    ...details,
  }
}

export async function certificationRequest(worker: any, details = {}) {
  return {
    clientId: randomUUID(),
    type: "CSCS",
    number: "0123 4567",
    expiresOn: "2099-01-31",
    photoUrl: await worker.upload("certification", await photoJpeg()),
    ...details,
  }
}

/** The week in which UK clocks went forward in 2026. */
export function periodRequest(worker: any, site: any, details = {}) {
  return {
    workerId: worker.id,
    start: "2026-03-23",
    end: "2026-03-29",
    entries: [
      { date: "2026-03-29", hours: 7.2, siteId: site.id },
      { date: "2026-03-23", hours: 7.1, siteId: site.id },
    ],
    ...details,
  }
}
