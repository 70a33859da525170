import { randomUUID } from "node:crypto"
import { boundaryAround, form } from "../support/api"
import { checkInBody, checkOutBody } from "../support/check-in"
import { photoJpeg, samplePdf } from "../support/sample-files"
import type { Caller, Refs } from "./world"

export interface Entry {
  /** Each `:name` is one of the refs in world.ts. A route may be listed once for each way to call it. */
  route: string
  roles: Caller["role"][]
  /** A good request. Every ref that it reads is also tried by callers who have no right to it. */
  body?: (refs: Refs) => unknown
  /** A ref that must be in the answer, to show that the caller really got their records. */
  shows?: keyof Refs
  status?: number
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
const admin = forRoles("owner")
const workerOrAdmin = forRoles("worker", "owner")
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
const strangersSignIn = { oauthQuery: "code_challenge=x", loginHint: "ownerby@example.com" }

/** Who may call each route. This is stated apart from the routes, so that each checks the other. */
export const MATRIX: Entry[] = [
  worker("GET /me", "worker"),
  worker("GET /me/export", "claim"),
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

  workerOrAdmin("GET /files/:signatureFile"),
  workerOrAdmin("GET /files/:receiptFile"),
  workerOrAdmin("GET /files/:photoFile"),
  workerOrAdmin("GET /files/:stampedCopy"),
  workerOrAdmin("GET /files/:documentFile"),

  admin("POST /admin/rotate-key"),
  admin("GET /admin/workers", "worker"),
  admin("POST /admin/workers", () => ({
    fullName: "New",
    trade: "Roofer",
    email: "new@example.com",
  })),
  admin("GET /admin/workers/:worker", "worker"),
  admin("PATCH /admin/workers/:worker", () => ({ trade: "Roofer" })),
  admin("GET /admin/workers/:worker/export", "claim"),
  admin("POST /admin/workers/:worker/resend-invitation"),
  admin("POST /admin/workers/:worker/deactivate"),
  admin("POST /admin/workers/:worker/reactivate"),
  admin("POST /admin/workers/:worker/cancel-deletion"),
  admin("POST /admin/workers/:leaver/erase"),
  admin("GET /admin/sites", "site"),
  admin("POST /admin/sites", (r) => ({ ...site, ...crew(r) })),
  admin("GET /admin/sites/:site", "gateCode"),
  admin("PATCH /admin/sites/:site", (r) => ({ name: "Renamed", ...crew(r) })),
  admin("POST /admin/sites/:site/rotate-qr"),
  admin("GET /admin/sites/:site/poster"),
  admin("GET /admin/sites/:site/roll-call", "worker"),
  admin("GET /admin/sites/:site/roll-call-links", "link"),
  admin("POST /admin/sites/:site/roll-call-links"),
  admin("DELETE /admin/sites/:site/roll-call-links/:link"),
  admin("GET /admin/attendance", "attendance"),
  admin("GET /admin/attendance?siteId=:site&workerId=:worker", "attendance"),
  admin("GET /admin/attendance?format=csv"),
  admin("GET /admin/attendance?format=csv&siteId=:site"),
  admin("GET /admin/attendance/:pastAttendance/declaration"),
  admin("GET /admin/attendance/:checkInClientId/declaration"),
  admin("POST /admin/attendance/:attendance/check-out", () => ({})),
  admin("POST /admin/attendance/:checkInClientId/check-out", () => ({})),
  admin("GET /admin/documents", "document"),
  admin("POST /admin/documents", () => form({ type: "policy", title: "New" }, pdf)),
  admin("POST /admin/documents/:document/versions", () => form({}, pdf)),
  admin("GET /admin/assignments", "assignment"),
  admin("GET /admin/assignments?documentId=:document&workerId=:worker", "assignment"),
  admin("POST /admin/assignments", (r) => ({ documentId: r.document, workerIds: [r.leaver] })),
  admin("GET /admin/pay-periods", "period"),
  admin("GET /admin/pay-periods?workerId=:worker", "period"),
  admin("POST /admin/pay-periods", (r) => ({ workerId: r.leaver, ...week, entries: hours(r) })),
  admin("PATCH /admin/pay-periods/:period", (r) => ({ entries: hours(r) })),
  admin("POST /admin/pay-periods/:disputedPeriod/state", () => ({ state: "resolved" })),
  admin("GET /admin/claims", "claim"),
  admin("GET /admin/claims?workerId=:worker", "claim"),
  admin("POST /admin/claims/:claim/state", () => ({ state: "paid" })),
  admin("GET /admin/certifications", "certification"),
  admin("GET /admin/certifications?workerId=:worker", "certification"),
  admin("POST /admin/certifications/:certification/verify"),
  admin("DELETE /admin/certifications/:certification"),

  warden("GET /roll-call/list", "worker"),
  operator("POST /operator/companies", () => ({ name: "New Example Ltd" })),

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
  anyone("GET /health"),
  anyone("HEAD /health"),
  anyone("GET /roll-call"),
  anyone("GET /roll-call/page.js"),
  anyone("GET /roll-call-offline.js"),
  anyone("GET /openapi.json"),
  anyone("GET /docs"),
  anyone("GET /docs/json"),
  anyone("GET /docs/yaml"),
  anyone("GET /docs/static/swagger-initializer.js"),
  anyone("GET /docs/static/index.html", undefined, 302),
  anyone("GET /docs/static/*"),
  anyone("HEAD /docs/static/*"),
]
