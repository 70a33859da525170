import { randomUUID } from "node:crypto"
import { inviteTokenIn } from "@cwc/domain"
import { form, SITE_CENTRE } from "../support/api"
import { checkInBody, checkOut, hoursAgo, sha256Of, signCheckIn } from "../support/check-in"
import {
  certificationRequest,
  claimRequest,
  giveDocument,
  periodRequest,
  sign,
  stampedCopyUrl,
} from "../support/records"
import { gateEntry, holdDrill, linkTo } from "../support/roll-call"
import { photoJpeg, samplePdf, signaturePng } from "../support/sample-files"
import type { startTestServer } from "../support/test-server"

export type Server = Awaited<ReturnType<typeof startTestServer>>
export type Company = Awaited<ReturnType<Server["addCompany"]>>

const fileId = (url: string) => url.replace("/files/", "")
let serial = 10

/** Large enough to be stored in slices, and small again once its comments are removed. */
async function paddedPhoto() {
  const photo = await photoJpeg()
  const comment = Buffer.concat([Buffer.from("fffeffff", "hex"), Buffer.alloc(0xffff - 2)])
  return Buffer.concat([photo.subarray(0, 2), ...Array(17).fill(comment), photo.subarray(2)])
}

/** A site where this worker has made one signed visit, with a RAMS, a visitor and a drill. */
export async function addWorkplace(company: Company, worker: any, hoursBack: number) {
  const place = `${company.name} Plot${++serial}`
  const fix = { ...SITE_CENTRE, lat: Number(`53.8001234${serial}1`), accuracyM: 8 }
  const signature = await signaturePng(serial)
  const { id } = await company.addSite([worker], {
    name: `${place} Wharf`,
    masterAgreementText: `The rules of ${place}`,
  })
  const rams = await company.addDocument(await samplePdf(1), { title: `${place} RAMS`, siteId: id })
  const site = await company.admin.patch(`/admin/sites/${id}`, { ramsDocIds: [rams.id] })
  const [assignment] = (await company.admin.get(`/admin/assignments?documentId=${rams.id}`)).items

  const signed = { fix, declaration: { signatureSha256: sha256Of(signature) } }
  const arrive = (hours: number) =>
    worker.api.post("/attendance", checkInBody(site, { ...signed, checkInAt: hoursAgo(hours) }))
  const visit = await arrive(hoursBack)
  const declaration = await signCheckIn(worker, visit, signature)
  await checkOut(worker, visit, { fix, checkOutAt: hoursAgo(hoursBack - 0.5) })
  await company.admin.patch(`/admin/attendance/${visit.id}`, {
    endedAt: hoursAgo(hoursBack - 1),
    reason: `Seen later at ${place}`,
  })

  const { link, api: gate } = await linkTo(company.admin, site, { canSignIn: true })
  const visitorName = `Guest of ${place}`
  const arrival = gateEntry({ visitor: { fullName: visitorName } })
  await gate.post("/roll-call/arrivals", arrival)

  return {
    site,
    gate,
    arrive,
    traces: {
      place,
      visitorName,
      position: String(fix.lat),
      signature: sha256Of(signature),
      agreement: site.masterAgreementText,
    },
    refs: {
      site: id,
      gateCode: site.qrToken,
      link: link.id,
      visitor: arrival.clientId,
      rollCall: await holdDrill(gate, [worker.id, arrival.clientId]),
      document: rams.id,
      documentFile: fileId(rams.fileUrl),
      assignment: assignment.id,
      pastAttendance: visit.id,
      declaration: declaration.id,
      signatureFile: fileId(declaration.signatureUrl),
    },
  }
}

export type Workplace = Awaited<ReturnType<typeof addWorkplace>>

export async function signOff(worker: any, assignment: { id: string }) {
  const { signatureUrl } = await sign(worker, assignment)
  return {
    signOffFile: fileId(signatureUrl),
    stampedCopy: fileId(await stampedCopyUrl(worker, assignment)),
  }
}

async function addPay({ admin }: Company, worker: any, site: any, words: string) {
  const addPeriod = async (date: string, answer?: string) => {
    const day = { start: date, end: date, entries: [{ date, hours: 8, siteId: site.id }] }
    const { id } = await admin.post("/admin/pay-periods", periodRequest(worker, site, day))
    const body = { clientId: randomUUID(), revision: 1, reason: `${words} is short` }
    if (answer) await worker.api.post(`/pay-periods/${id}/${answer}`, body)
    return id
  }
  const receiptUrls = [await worker.upload("receipt", await paddedPhoto())]
  const claim = await worker.api.post(
    "/claims",
    await claimRequest(worker, { description: `${words} for parking`, receiptUrls }),
  )
  await admin.post(
    `/admin/claims/${claim.id}/state`,
    { state: "approved", adminNote: `${words} agreed` },
    { "idempotency-key": randomUUID() },
  )
  return {
    period: await addPeriod("2026-03-23"),
    disputedPeriod: await addPeriod("2026-03-30", "dispute"),
    confirmedPeriod: await addPeriod("2026-04-06", "confirm"),
    claim: claim.id,
    receiptFile: fileId(claim.receiptUrls[0]),
  }
}

/**
 * A worker on a site of their own, with a row in every table. All their free text holds their
 * surname, and their location and signature are theirs alone, so that a leak can be recognised.
 */
export async function addPerson(company: Company, surname: string, email?: string) {
  const { admin } = company
  const worker = await company.addWorker({
    fullName: `Sam ${surname}`,
    email: email ?? `${surname.toLowerCase()}@example.com`,
  })
  const workplace = await addWorkplace(company, worker, 3)
  const { site, gate, traces } = workplace
  const attendance = await workplace.arrive(1)

  const given = await giveDocument(company, worker, await samplePdf(1), { type: "policy" })
  const signed = await signOff(worker, given)
  const payWords = `Money for ${surname}`
  const pay = await addPay(company, worker, site, payWords)
  const cardRequest = await certificationRequest(worker, { number: `${surname} 0042` })
  const card = await worker.api.post("/certifications", cardRequest)
  const [phone] = (await worker.api.get("/me/phones")).items

  await worker.api.post("/me/deletion", { clientId: randomUUID() })
  await admin.post(`/admin/workers/${worker.id}/cancel-deletion`)

  const leaver = await company.inviteWorker({ fullName: `Lee Leaver${++serial}` })
  await admin.post(`/admin/workers/${leaver.id}/deactivate`)
  const list = `Name,Email,Trade\nNat Newcomer${++serial},${randomUUID()}@example.com,Roofer`
  const { rows } = await admin.post(
    "/admin/workers/import",
    form({ dryRun: "false" }, Buffer.from(list)),
  )
  const newcomer = { id: rows[0].workerId, ...rows[0].values }
  await admin.post(`/admin/sites/${site.id}/crew`, { add: [newcomer.id] })
  await gate.post("/roll-call/arrivals", gateEntry({ workerId: newcomer.id, at: hoursAgo(3) }))
  await gate.post("/roll-call/departures", gateEntry({ workerId: newcomer.id, at: hoursAgo(2) }))
  const [entered] = (await admin.get(`/admin/attendance?workerId=${newcomer.id}`)).items
  const clerk = { fullName: "Pat Clerk", email: `${randomUUID()}@example.com`, role: "payroll" }

  const refs = {
    ...workplace.refs,
    ...signed,
    ...pay,
    worker: worker.id,
    /** In no crew, deactivated, and with no records. */
    leaver: leaver.id,
    /** In the same crew, off site, and never signed in to the app. */
    newcomer: newcomer.id,
    newcomersVisit: entered.id,
    inviteToken: inviteTokenIn(worker.inviteUrl),
    phone: phone.id,
    /** A document of the whole company's. */
    policy: given.document.id,
    member: (await admin.post("/admin/staff", clerk)).id,
    key: (await admin.post("/admin/keys", { name: "Wages", role: "payroll" })).id,
    attendance: attendance.id,
    checkInClientId: attendance.clientId,
    certification: card.id,
    photoFile: fileId(card.photoUrl),
  }
  return {
    company,
    worker,
    others: [leaver, newcomer],
    workplace,
    refs,
    traces: [surname, traces.position, traces.signature],
    /** What gives away each kind of data that some role may not see. */
    markers: {
      account: [worker.email, newcomer.email, leaver.email, worker.authSubject, phone.id],
      positions: [traces.position],
      pay: [payWords, ...Object.values(pay)],
      cards: [card.number, card.id, refs.photoFile],
      declarations: [traces.signature, traces.agreement, refs.declaration, refs.signatureFile],
      signOff: [refs.assignment, refs.document, refs.documentFile, ...Object.values(signed)],
      visitors: [traces.visitorName, refs.visitor],
      gateCodes: [refs.gateCode],
    },
  }
}

export type Person = Awaited<ReturnType<typeof addPerson>>
/** The ids and codes that a request can cite. */
export type Refs = Record<keyof Person["refs"], string>
