import { randomUUID } from "node:crypto"
import { londonDate } from "@cwc/domain"
import { boundaryAround, form } from "../support/api"
import { checkInBody, checkOutBody, hoursAgo } from "../support/check-in"
import { gateEntry } from "../support/roll-call"
import { photoJpeg, samplePdf } from "../support/sample-files"
import type { Refs } from "./person"
import type { Role } from "./world"

export interface Entry {
  /** Each `:name` is one of the refs in world.ts. A route may be listed once for each way to call it. */
  route: string
  roles: Role[]
  /** A good request. Every ref that it reads is also tried by callers who have no right to it. */
  body?: (refs: Refs) => unknown
  /** A ref that must be in the answer, to show that the caller really got their records. */
  shows?: keyof Refs
  status?: number
  /** Refused to a warden's link that was made without `canSignIn`. */
  signsIn?: boolean
  /** A person who is signed in is told to use a key. */
  needsKey?: boolean
  /** It succeeds without whatever it cites that doesn't exist. */
  dropsUnknown?: boolean
  /** Why it may name workers to staff and add nothing to the access log. */
  unlogged?: string
}

const forRoles =
  (...roles: Entry["roles"]) =>
  (route: string, detail?: Entry["body"] | Entry["shows"], status?: number): Entry => ({
    route,
    roles,
    status,
    ...(typeof detail === "string" ? { shows: detail } : { body: detail }),
  })

const anyone = forRoles()
const worker = forRoles("worker")
const owner = forRoles("owner")
const managers = forRoles("owner", "site_manager")
const payOffice = forRoles("owner", "payroll")
const staff = forRoles("owner", "site_manager", "payroll")
const workerOrStaff = forRoles("worker", "owner", "site_manager", "payroll")
const warden = forRoles("warden")
const operator = forRoles("operator")

const pdf = await samplePdf(1)
const photo = await photoJpeg()
const write = (fields = {}) => ({ clientId: randomUUID(), ...fields })
const signed = (r: Refs) => ({
  signatureUrl: `/files/${r.signatureFile}`,
  signedAt: new Date().toISOString(),
})
const checkIn = (r: Refs) =>
  checkInBody({ qrToken: r.gateCode, agreementVersion: 1, rams: [{ id: r.document, version: 1 }] })
const claim = { date: "2026-03-02", category: "tools", amountPence: 900, description: "Blades" }
const card = { type: "First aid", number: "1", expiresOn: "2099-01-31" }
const site = { name: "New site", boundary: boundaryAround(), masterAgreementText: "Be safe." }
const crew = (r: Refs) => ({ assignedWorkerIds: [r.worker], ramsDocIds: [r.document] })
const hours = (r: Refs) => [{ date: "2026-03-23", hours: 4, siteId: r.site }]
const week = { start: "2026-03-23", end: "2026-03-29" }
const today = londonDate(Date.now())
const lately = { start: londonDate(hoursAgo(24)), end: today }
const invitee = { fullName: "New", email: "new@example.com" }
const crewList = Buffer.from("Name,Email,Trade\nNew,new@example.com,Roofer\n")
const visitor = () => gateEntry({ visitor: { fullName: "Vic Visitor" } })
function tickOf(personId: string) {
  const [startId, at] = [randomUUID(), new Date().toISOString()]
  const tick = { type: "tick", personId, answer: "safe", replaces: [], stayKeys: [] }
  const marks = [
    { id: startId, startId, at, content: { type: "start", replaces: [] } },
    { id: randomUUID(), startId, at, content: tick },
  ]
  return { phoneId: randomUUID(), marks }
}
const workerAsStaff = { email: "ownerby@example.com", attemptId: randomUUID() }
const strangersSignIn = { oauthQuery: "code_challenge=x", loginHint: "ownerby@example.com" }

/** Who may call each route. This is stated apart from the routes, so that each checks the other. */
export const MATRIX: Entry[] = [
  worker("GET /me", "worker"),
  worker("GET /me/export", "claim"),
  worker("GET /me/export?format=zip", "claim"),
  worker("GET /me/access-log"),
  worker("GET /me/retention"),
  worker("GET /me/phones", "phone"),
  { ...worker("POST /me/phones/:phone/sign-out"), dropsUnknown: true },
  worker("POST /me/deletion", () => write()),
  worker("GET /sites", "site"),
  worker("GET /attendance", "attendance"),
  worker("POST /attendance", checkIn),
  worker("POST /attendance/:attendance/check-out", () => checkOutBody()),
  worker("POST /attendance/:checkInClientId/check-out", () => checkOutBody()),
  worker("GET /declarations", "declaration"),
  worker("POST /declarations", (r) => write({ attendanceId: r.attendance, ...signed(r) })),
  worker("POST /declarations", (r) => write({ attendanceId: r.checkInClientId, ...signed(r) })),
  worker("POST /uploads", () => form(write({ purpose: "receipt" }), photo)),
  worker("GET /assignments", "assignment"),
  worker("POST /assignments/:assignment/sign", (r) => write({ documentVersion: 1, ...signed(r) })),
  worker("GET /signing-history", "stampedCopy"),
  worker("GET /pay-periods", "period"),
  worker("POST /pay-periods/:period/confirm", () => write({ revision: 1 })),
  worker("POST /pay-periods/:period/dispute", () =>
    write({ revision: 1, reason: "An hour short" }),
  ),
  worker("GET /claims", "claim"),
  worker("POST /claims", (r) => write({ ...claim, receiptUrls: [`/files/${r.receiptFile}`] })),
  worker("GET /certifications", "certification"),
  worker("POST /certifications", (r) => write({ ...card, photoUrl: `/files/${r.photoFile}` })),
  worker("POST /certifications/:certification/remove"),

  workerOrStaff("GET /files/:signatureFile"),
  workerOrStaff("GET /files/:signOffFile"),
  workerOrStaff("GET /files/:receiptFile"),
  workerOrStaff("GET /files/:photoFile"),
  workerOrStaff("GET /files/:stampedCopy"),
  workerOrStaff("GET /files/:documentFile"),

  staff("GET /admin/me"),
  owner("GET /admin/staff", "member"),
  owner("POST /admin/staff", (r) => ({ ...invitee, role: "site_manager", siteIds: [r.site] })),
  owner("PATCH /admin/staff/:member", (r) => ({ role: "site_manager", siteIds: [r.site] })),
  owner("DELETE /admin/staff/:member"),
  owner("GET /admin/keys", "key"),
  owner("POST /admin/keys", (r) => ({ name: "New", role: "site_manager", siteIds: [r.site] })),
  owner("DELETE /admin/keys/:key"),
  { ...owner("POST /admin/rotate-key"), needsKey: true },
  { ...owner("GET /admin/access-log", "worker"), unlogged: "It is the log." },
  { ...owner("GET /admin/access-log?workerId=:worker", "worker"), unlogged: "It is the log." },
  owner("GET /admin/retention"),
  owner("GET /admin/retention/preview?positions=30&pay=30"),
  owner("PATCH /admin/retention", () => ({ positions: 30 })),
  managers("GET /admin/mail", "worker"),
  managers("GET /admin/mail?workerId=:worker", "worker"),

  staff("GET /admin/workers", "worker"),
  staff("GET /admin/workers?search=sam&order=name", "worker"),
  managers("GET /admin/workers?siteId=:site", "worker"),
  managers("GET /admin/workers?signedIn=true&invitationState=signed_in", "worker"),
  owner("GET /admin/workers?deletionRequested=false", "worker"),
  managers("GET /admin/workers/counts?siteId=:site"),
  staff("GET /admin/workers/:worker", "worker"),
  owner("POST /admin/workers", () => ({ ...invitee, trade: "Roofer" })),
  owner("POST /admin/workers/import", () => form({ dryRun: "false" }, crewList)),
  owner("POST /admin/workers/invitations", (r) => ({ workerIds: [r.newcomer] })),
  owner("PATCH /admin/workers/:worker", () => ({ trade: "Roofer" })),
  owner("PATCH /admin/workers/:newcomer", () => ({ email: "corrected@example.com" })),
  owner("GET /admin/workers/:worker/export", "claim"),
  owner("GET /admin/workers/:worker/export?format=zip", "claim"),
  owner("GET /admin/workers/:worker/phones", "phone"),
  { ...owner("POST /admin/workers/:worker/phones/:phone/sign-out"), dropsUnknown: true },
  owner("POST /admin/workers/:worker/resend-invitation"),
  owner("POST /admin/workers/:worker/deactivate"),
  owner("POST /admin/workers/:leaver/reactivate"),
  owner("POST /admin/workers/:worker/cancel-deletion"),
  owner("GET /admin/workers/:worker/erasure"),
  owner("POST /admin/workers/:leaver/erase"),

  managers("GET /admin/sites", "site"),
  owner("POST /admin/sites", (r) => ({ ...site, ...crew(r) })),
  managers("GET /admin/sites/:site", "gateCode"),
  managers("PATCH /admin/sites/:site", (r) => ({ name: "Renamed", ...crew(r) })),
  managers("POST /admin/sites/:site/crew", (r) => ({ add: [r.worker], remove: [r.newcomer] })),
  managers("POST /admin/sites/:site/rotate-qr"),
  managers("GET /admin/sites/:site/poster"),
  managers(`GET /admin/sites/:site/day-pack?date=${today}`),
  managers("GET /admin/sites/:site/roll-call", "worker"),
  managers("GET /admin/sites/:site/roll-calls", "worker"),
  managers("GET /admin/sites/:site/roll-calls/:rollCall", "worker"),
  managers("GET /admin/roll-call-links?lapsingWithinDays=90", "link"),
  managers("GET /admin/sites/:site/roll-call-links", "link"),
  managers("POST /admin/sites/:site/roll-call-links", () => ({ canSignIn: true })),
  managers("PATCH /admin/sites/:site/roll-call-links/:link", () => ({ label: "North gate" })),
  managers("POST /admin/sites/:site/roll-call-links/:link/renew"),
  managers("DELETE /admin/sites/:site/roll-call-links/:link"),
  managers("POST /admin/sites/:site/arrivals", (r) => gateEntry({ workerId: r.newcomer })),
  managers("POST /admin/sites/:site/arrivals", visitor),
  managers("POST /admin/sites/:site/departures", (r) => gateEntry({ workerId: r.worker })),
  managers("POST /admin/sites/:site/departures", (r) => gateEntry({ visitorId: r.visitor })),
  managers("GET /admin/sites/:site/visitors", "visitor"),
  owner("DELETE /admin/sites/:site/visitors/:visitor"),

  staff("GET /admin/site-summaries", "site"),
  staff("GET /admin/attendance", "attendance"),
  staff("GET /admin/attendance?siteId=:site&workerId=:worker", "attendance"),
  staff(`GET /admin/attendance?presentOn=${today}&state=on_site`, "attendance"),
  staff("GET /admin/attendance?attention=flagged", "newcomersVisit"),
  staff("GET /admin/attendance?format=csv", "attendance"),
  staff("GET /admin/attendance?format=csv&siteId=:site", "attendance"),
  staff("GET /admin/attendance/:pastAttendance", "worker"),
  managers("PATCH /admin/attendance/:pastAttendance", () => ({
    endedAt: hoursAgo(1.5),
    reason: "Left later.",
  })),
  managers("POST /admin/attendance/review", (r) => ({ ids: [r.pastAttendance] })),
  managers("GET /admin/attendance/:pastAttendance/declaration", "signatureFile"),
  managers("GET /admin/attendance/:checkInClientId/declaration", "attendance"),
  managers("GET /admin/attendance/:pastAttendance/declaration/print"),
  managers("POST /admin/attendance/:attendance/check-out", () => ({})),
  managers("POST /admin/attendance/:checkInClientId/check-out", () => ({})),

  managers("GET /admin/documents", "document"),
  managers("GET /admin/documents/:document", "documentFile"),
  managers("POST /admin/documents", (r) =>
    form({ type: "policy", title: "New", siteId: r.site }, pdf),
  ),
  managers("POST /admin/documents/:document/versions", () => form({}, pdf)),
  managers("GET /admin/documents/:document/register?siteId=:site", "worker"),
  managers("GET /admin/documents/:document/register?format=html"),
  managers("GET /admin/assignments", "assignment"),
  managers(
    "GET /admin/assignments?documentId=:document&workerId=:worker&siteId=:site",
    "assignment",
  ),
  managers("POST /admin/assignments", (r) => ({ documentId: r.document, workerIds: [r.newcomer] })),
  managers("POST /admin/assignments/withdraw", (r) => ({
    documentId: r.policy,
    workerIds: [r.worker],
  })),
  managers("GET /admin/certifications", "certification"),
  managers("GET /admin/certifications?workerId=:worker&siteId=:site", "certification"),
  managers("POST /admin/certifications/:certification/verify"),
  managers("DELETE /admin/certifications/:certification"),

  payOffice(`GET /admin/pay-drafts?${new URLSearchParams(lately)}`, "worker"),
  payOffice(`GET /admin/pay-drafts?${new URLSearchParams(lately)}&workerId=:worker`, "worker"),
  payOffice("POST /admin/pay-drafts/send", (r) => ({
    ...lately,
    workerIds: [r.newcomer],
    decisions: [{ attendanceId: r.newcomersVisit, hours: 1 }],
  })),
  payOffice("GET /admin/pay-periods", "period"),
  payOffice("GET /admin/pay-periods?format=csv"),
  payOffice("GET /admin/pay-periods?workerId=:worker&siteId=:site", "period"),
  payOffice("GET /admin/pay-periods/:period", "period"),
  payOffice("POST /admin/pay-periods", (r) => ({
    workerId: r.newcomer,
    ...week,
    entries: hours(r),
  })),
  payOffice("PATCH /admin/pay-periods/:period", (r) => ({ entries: hours(r) })),
  payOffice("POST /admin/pay-periods/:disputedPeriod/state", () => ({ state: "resolved" })),
  payOffice("POST /admin/pay-periods/mark-paid", (r) => ({ ids: [r.confirmedPeriod] })),
  payOffice("GET /admin/claims", "claim"),
  payOffice("GET /admin/claims?format=csv"),
  payOffice("GET /admin/claims?workerId=:worker", "claim"),
  payOffice("GET /admin/claims/:claim", "receiptFile"),
  payOffice("POST /admin/claims/:claim/state", () => ({ state: "paid" })),
  payOffice("POST /admin/claims/mark-paid", (r) => ({ ids: [r.claim] })),

  warden("GET /roll-call/list", "worker"),
  warden("GET /roll-call/people", "worker"),
  warden("GET /roll-call/marks", "worker"),
  { ...warden("POST /roll-call/marks", (r) => tickOf(r.worker)), dropsUnknown: true },
  { ...warden("POST /roll-call/marks", (r) => tickOf(r.visitor)), dropsUnknown: true },
  ...[
    warden("POST /roll-call/arrivals", (r) => gateEntry({ workerId: r.newcomer })),
    warden("POST /roll-call/arrivals", visitor),
    warden("POST /roll-call/departures", (r) => gateEntry({ workerId: r.worker })),
    warden("POST /roll-call/departures", (r) => gateEntry({ visitorId: r.visitor })),
  ].map((entry) => ({ ...entry, signsIn: true })),
  operator("POST /operator/companies", () => ({ name: "New Example Ltd", owner: invitee })),

  anyone("POST /auth/invite/resolve", () => ({ email: "ownerby@example.com" })),
  anyone("GET /invite/:inviteToken"),
  anyone("GET /.well-known/openid-configuration"),
  anyone("GET /auth/sign-in.js"),
  anyone("POST /oauth2/revoke", () => ({ token: "unknown" })),
  // No bearer credential stands in for a step of sign-in.
  anyone("GET /oauth2/authorize", undefined, 400),
  anyone("GET /auth/sign-in", undefined, 400),
  anyone("POST /auth/code/send", () => strangersSignIn, 422),
  anyone("POST /auth/code/check", () => ({ ...strangersSignIn, code: "123456" }), 422),
  anyone("POST /auth/employer", () => ({ ticket: "unknown", companyId: randomUUID() }), 422),
  anyone("POST /oauth2/token", () => ({ grant_type: "client_credentials" }), 400),
  anyone("POST /auth/staff/code", () => workerAsStaff, 404),
  anyone("POST /auth/staff/sign-in", () => ({ ...workerAsStaff, code: "123456" }), 404),
  anyone("POST /auth/staff/sign-out", () => ({ token: "unknown" })),
  anyone("GET /oauth2/jwks"),
  anyone("GET /"),
  anyone("GET /gate"),
  anyone("GET /gate/script.js"),
  anyone("GET /get-app"),
  anyone("GET /office"),
  anyone("GET /office/*"),
  anyone("GET /health"),
  anyone("HEAD /health"),
  anyone("GET /roll-call"),
  anyone("GET /web/:file", undefined, 404),
  anyone("GET /roll-call-offline.js"),
  anyone("GET /openapi.json"),
  anyone("GET /docs"),
  anyone("GET /docs/*"),
  anyone("GET /docs/json"),
  anyone("GET /docs/yaml"),
  anyone("GET /docs/static/swagger-initializer.js"),
  anyone("GET /docs/static/index.html", undefined, 302),
  anyone("GET /docs/static/*"),
  anyone("HEAD /docs/static/*"),
]
