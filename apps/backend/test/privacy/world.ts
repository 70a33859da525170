import { randomUUID } from "node:crypto"
import { inviteTokenIn } from "@cwc/domain"
import { apiClient, boundaryAround, OPERATOR_KEY, SITE_CENTRE } from "../support/api"
import { checkIn, checkInBody, checkOut, hoursAgo, sha256Of } from "../support/check-in"
import {
  certificationRequest,
  claimRequest,
  giveDocument,
  periodRequest,
  sign,
  stampedCopyUrl,
} from "../support/records"
import { samplePdf, signaturePng } from "../support/sample-files"
import type { startTestServer } from "../support/test-server"
import { type Contents, readEverything } from "./catalogue"

type Server = Awaited<ReturnType<typeof startTestServer>>
type Company = Awaited<ReturnType<Server["addCompany"]>>

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g
const fileId = (url: string) => url.replace("/files/", "")
let people = 0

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
  const serial = ++people
  const signature = await signaturePng(serial)
  const fix = { ...SITE_CENTRE, lat: Number(`53.8001234${serial}1`), accuracyM: 8 }
  const document = await company.addDocument(await samplePdf(1), { title: `${company.name} RAMS` })
  const site = await company.addSite([worker], {
    name: `${company.name} Wharf`,
    boundary: boundaryAround(),
    ramsDocIds: [document.id],
  })
  const link = await admin.post(`/admin/sites/${site.id}/roll-call-links`)
  const [pending] = (await worker.api.get("/assignments")).items

  const signed = await giveDocument(company, worker, await samplePdf(1))
  const signatureUrl = await worker.upload("signature", signature)
  await sign(worker, signed, { signatureUrl })
  const stampedCopy = await stampedCopyUrl(worker, signed)

  const past = await checkIn(worker, site, { fix, checkInAt: hoursAgo(3) })
  await checkOut(worker, past, { fix, checkOutAt: hoursAgo(2) })
  const declaration = { signatureSha256: sha256Of(signature) }
  const checkInNow = checkInBody(site, { fix, declaration, checkInAt: hoursAgo(1) })
  const attendance = await worker.api.post("/attendance", checkInNow)

  const period = await admin.post("/admin/pay-periods", periodRequest(worker, site))
  const dates = {
    start: "2026-03-30",
    end: "2026-04-05",
    entries: [{ date: "2026-03-30", hours: 8, siteId: site.id }],
  }
  const disputed = await admin.post("/admin/pay-periods", periodRequest(worker, site, dates))
  const dispute = { clientId: randomUUID(), revision: 1, reason: `${surname} stayed late` }
  await worker.api.post(`/pay-periods/${disputed.id}/dispute`, dispute)

  const description = `Parking for ${surname}`
  const claim = await worker.api.post("/claims", await claimRequest(worker, { description }))
  await admin.post(`/admin/claims/${claim.id}/state`, {
    state: "approved",
    adminNote: `Thanks, ${surname}`,
  })
  const card = await certificationRequest(worker, { number: `${surname} 1` })
  const certification = await worker.api.post("/certifications", card)

  await worker.api.post("/me/deletion", { clientId: randomUUID() })
  await admin.post(`/admin/workers/${worker.id}/cancel-deletion`)

  const leaver = await company.inviteWorker()

  return {
    worker,
    site,
    fix,
    linkSecret: new URL(link.url).hash.slice(1),
    traces: [surname, String(fix.lat), sha256Of(signature)],
    refs: {
      worker: worker.id,
      /** Another of the company's workers, with no records and off site. */
      leaver: leaver.id,
      inviteToken: inviteTokenIn(worker.inviteUrl),
      site: site.id,
      gateCode: site.qrToken,
      link: link.id,
      document: document.id,
      documentFile: fileId(document.fileUrl),
      assignment: pending.id,
      attendance: attendance.id,
      checkInClientId: attendance.clientId,
      pastAttendance: past.id,
      declaration: past.declaration.id,
      signatureFile: fileId(signatureUrl),
      stampedCopy: fileId(stampedCopy),
      receiptFile: fileId(claim.receiptUrls[0]),
      photoFile: fileId(card.photoUrl),
      period: period.id,
      disputedPeriod: disputed.id,
      claim: claim.id,
      certification: certification.id,
    },
  }
}

export type Person = Awaited<ReturnType<typeof addPerson>>
/** The ids and codes that a request can cite. */
export type Refs = Record<keyof Person["refs"], string>

/** What every worker of a company may cite. The rest of a person's refs are theirs alone. */
export const SHARED_IN_COMPANY = ["document", "documentFile"]

/** The ids that appear only in rows which name this worker or company. */
export function idsOwnedBy(ownerId: string, contents: Contents) {
  const rows = Object.values(contents).flat()
  const idsIn = (some: string[]) => some.flatMap((row) => row.match(UUID) ?? [])
  const elsewhere = new Set(idsIn(rows.filter((row) => !row.includes(ownerId))))
  const theirs = idsIn(rows.filter((row) => row.includes(ownerId)))
  return [...new Set(theirs)].filter((id) => !elsewhere.has(id))
}

export function tracesIn(text: string, traces: string[]) {
  const lowered = text.toLowerCase()
  return traces.filter((trace) => lowered.includes(trace.toLowerCase()))
}

export interface Caller {
  name: string
  role?: "worker" | "owner" | "warden" | "operator"
  bearer?: string
  /** Whose records they use when acting for themselves. */
  actsFor?: Person
  /** Text that must be in nothing that they are sent, and in no row that they change. */
  mustNotSee: string[]
}

/** Two companies on one server, and everyone who might call it. */
export async function buildWorld(server: Server) {
  const employer = await server.addCompany("Alderbuild")
  const rival = await server.addCompany("Birchworks")
  const [owner, colleague, outsider] = await Promise.all([
    addPerson(employer, "Ownerby"),
    addPerson(employer, "Mateson"),
    addPerson(rival, "Farside"),
  ])
  const { token: revoked } = await server.anonymous.post("/stand-in/tokens", {
    workerId: owner.worker.id,
  })
  await apiClient(server.url).post("/oauth2/revoke", { token: revoked })

  const contents = await readEverything(server.database.system)
  const of = (person: Person) => [...person.traces, ...idsOwnedBy(person.worker.id, contents)]
  const ofCompany = (company: Company, ...staff: Person[]) => [
    company.name,
    ...idsOwnedBy(company.id, contents),
    ...staff.flatMap((person) => [...person.traces, person.refs.gateCode]),
  ]
  const employers = ofCompany(employer, owner, colleague)
  const rivals = ofCompany(rival, outsider)
  const everything = [...employers, ...rivals]

  const asWorker = (name: string, person: Person, ...mustNotSee: string[][]): Caller => ({
    name,
    role: "worker",
    bearer: person.worker.token,
    actsFor: person,
    mustNotSee: mustNotSee.flat(),
  })
  const asAdmin = (
    name: string,
    { admin }: Company,
    actsFor: Person,
    mustNotSee: string[],
  ): Caller => ({
    name,
    role: "owner",
    bearer: admin.bearer,
    actsFor,
    mustNotSee,
  })
  const asWarden = (name: string, actsFor: Person, ...mustNotSee: string[][]): Caller => ({
    name,
    role: "warden",
    bearer: actsFor.linkSecret,
    actsFor,
    mustNotSee: mustNotSee.flat(),
  })

  const callers: Caller[] = [
    { name: "nobody", mustNotSee: everything },
    asWorker("the owner", owner, of(colleague), rivals),
    asWorker("a colleague", colleague, of(owner), rivals),
    asWorker("another company's worker", outsider, employers),
    asAdmin("the employer's admin", employer, owner, rivals),
    asAdmin("another company's admin", rival, outsider, employers),
    asWarden("a roll-call link", owner, of(colleague), rivals),
    asWarden("another site's roll-call link", colleague, of(owner), rivals),
    { name: "the operator", role: "operator", bearer: OPERATOR_KEY, mustNotSee: everything },
    { name: "a revoked token", bearer: revoked, mustNotSee: everything },
  ]
  return { rival, owner, outsider, callers }
}
