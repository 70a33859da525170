import { randomUUID } from "node:crypto"
import { WORDING } from "@cwc/domain"
import { afterAll, describe, expect, test } from "vitest"
import { form, SITE_CENTRE } from "./support/api"
import {
  checkIn,
  checkInBody,
  checkOut,
  checkOutBody,
  hoursAgo,
  signCheckIn,
  slowClock,
} from "./support/check-in"
import { samplePdf, signaturePng } from "./support/sample-files"
import { startTestServer } from "./support/test-server"

const server = await startTestServer()
afterAll(() => server.stop())
const company = await server.addCompany()
const { admin } = company

async function arrange(details = {}) {
  const worker = await company.addWorker()
  const site = await company.addSite([worker], details)
  const send = (overrides = {}, headers = {}) =>
    worker.api.send("POST", "/attendance", checkInBody(site, overrides), headers)
  const records = async () => (await worker.api.get("/attendance")).items
  return { worker, site, send, records }
}

describe("the three requests", () => {
  test("the first puts the worker on site, and the third clears signature_pending", async () => {
    const { worker, site, send, records } = await arrange()
    const { body: attendance } = await send()
    expect(attendance).toMatchObject({
      workerId: worker.id,
      siteId: site.id,
      siteName: site.name,
      state: "on_site",
      checkInLat: SITE_CENTRE.lat,
      checkInLng: SITE_CENTRE.lng,
      checkInAccuracyM: 8,
      reviewFlags: ["signature_pending"],
    })
    expect(await records()).toEqual([attendance])

    const declaration = await signCheckIn(worker, { ...attendance, id: attendance.clientId })
    expect(declaration).toMatchObject({ attendanceId: attendance.id, ppe: true, rams: [] })
    expect(await records()).toEqual([{ ...attendance, reviewFlags: [] }])
    expect((await worker.api.get("/declarations")).items).toEqual([declaration])
  })

  test("a signature may follow later check-ins and check-outs", async () => {
    const { worker, site, send, records } = await arrange()
    const { body: first } = await send({ checkInAt: hoursAgo(2) })
    await checkOut(worker, await checkIn(worker, site))
    await signCheckIn(worker, first)
    expect((await records()).map((record) => record.reviewFlags)).toEqual([
      [],
      ["missed_check_out"],
    ])
  })

  test("a wrong signature is refused, and the worker stays on site, flagged", async () => {
    const { worker, send, records } = await arrange()
    const { body: attendance } = await send()
    const sign = (signatureUrl: string) =>
      worker.api.send("POST", "/declarations", {
        clientId: randomUUID(),
        attendanceId: attendance.id,
        signatureUrl,
        signedAt: attendance.checkInAt,
      })
    const other = await sign(await worker.upload("signature", await signaturePng(1)))
    expect([other.status, other.body.error.message]).toEqual([422, expect.stringMatching(/drawn/)])

    const { worker: colleague, site: theirSite } = await arrange()
    const theirs = await signCheckIn(
      colleague,
      await colleague.api.post("/attendance", checkInBody(theirSite)),
    )
    expect((await sign(theirs.signatureUrl)).body).toEqual(
      (await sign(`/files/${randomUUID()}`)).body,
    )
    await expect(worker.upload("signature", Buffer.from("not a picture"))).rejects.toThrow(/422/)
    expect(await records()).toEqual([attendance])
  })

  test("a colleague's attendance can be neither signed nor closed", async () => {
    const { send, records } = await arrange()
    const { body: attendance } = await send()
    const colleague = await company.addWorker()
    await expect(signCheckIn(colleague, attendance)).rejects.toThrow(/404/)
    await expect(checkOut(colleague, attendance)).rejects.toThrow(/404/)
    expect(await records()).toEqual([attendance])
  })
})

describe("repeats", () => {
  test("field case: a write is stored and its reply lost", async () => {
    const { worker, site, records } = await arrange()
    const body = checkInBody(site)
    await server.setFault("drop-reply")
    await expect(worker.api.post("/attendance", body)).rejects.toThrow()
    await server.setFault("none")
    const stored = await records()
    expect([await worker.api.post("/attendance", body)]).toEqual(stored)
  })

  test.each(["error", "unauthorized", "offline"])(
    "field case: a check-in that meets the fault %s arrives once, with its own time",
    async (fault) => {
      const { worker, site, records } = await arrange()
      const body = checkInBody(site, { checkInAt: hoursAgo(1) })
      await server.setFault(fault)
      await expect(worker.api.post("/attendance", body)).rejects.toThrow()
      await server.setFault("none")
      await worker.api.post("/attendance", body, slowClock(0))
      expect(await records()).toMatchObject([{ checkInAt: body.checkInAt }])
    },
  )

  test("field case: Submit is tapped twice", async () => {
    const { worker, site, records } = await arrange()
    const overrides = { clientId: randomUUID() }
    const [one, two] = await Promise.all([1, 2].map(() => checkIn(worker, site, overrides)))
    expect(two.declaration).toEqual(one.declaration)
    expect(await records()).toHaveLength(1)
    expect((await worker.api.get("/declarations")).items).toHaveLength(1)
  })

  test("a repeat returns its record and changes nothing, whatever has happened since", async () => {
    const { worker, site, send, records } = await arrange()
    const first = await checkIn(worker, site, { checkInAt: hoursAgo(30) })
    const leaving = { clientId: randomUUID(), checkOutAt: hoursAgo(22) }
    const closed = await checkOut(worker, first, leaving)
    const second = await checkIn(worker, site)
    await admin.patch(`/admin/sites/${site.id}`, { active: false })
    const before = await records()

    expect((await send({ clientId: first.clientId })).body).toEqual(closed)
    expect((await send({ clientId: first.clientId, qrToken: "other" })).body).toEqual(closed)
    expect(await checkOut(worker, second, leaving)).toEqual(closed)
    expect(await records()).toEqual(before)
  })

  test("twenty simultaneous check-ins leave exactly one open", async () => {
    const { worker, site, records } = await arrange()
    const sites = [site, await company.addSite([worker])]
    const bodies = Array.from({ length: 20 }, (_, n) =>
      checkInBody(sites[n % 2], { checkInAt: hoursAgo(1 + ((n * 7) % 20) / 60) }),
    )
    await Promise.all(bodies.map((body) => worker.api.post("/attendance", body)))
    const all = await records()
    expect(all).toHaveLength(20)
    expect(all.filter((record) => record.state === "on_site")).toMatchObject([
      { clientId: bodies[0].clientId },
    ])
  })

  test.each([false, true])(
    "twenty simultaneous repeats leave one record (already on site: %s)",
    async (onSite) => {
      const { worker, site, send, records } = await arrange()
      if (onSite) await send({ checkInAt: hoursAgo(1) })
      const body = checkInBody(site)
      const twenty = (path: string, sent: object) =>
        Promise.all(Array.from({ length: 20 }, () => worker.api.post(path, sent)))
      const answers = await twenty("/attendance", body)
      const all = await records()
      expect(all).toHaveLength(onSite ? 2 : 1)
      expect(answers).toEqual(Array(20).fill({ ...all[0], state: "on_site" }))

      const closings = await twenty(`/attendance/${body.clientId}/check-out`, checkOutBody())
      expect(closings).toEqual(Array(20).fill({ ...(await records())[0], state: "off_site" }))
    },
  )
})

describe("refusals", () => {
  const refused = { error: { code: "wrong_site", message: WORDING.wrongSite } }

  test("check 4: unknown, unassigned and other companies' codes get one refusal", async () => {
    const { send, records } = await arrange()
    const unassigned = await company.addSite([])
    const rival = await (await server.addCompany()).addSite([])
    const strangers = ["https://example.com", "WIFI:T:WPA;S:cabin;P:x;;", "", "\0"]
    for (const qrToken of [unassigned.qrToken, rival.qrToken, ...strangers]) {
      expect(await send({ qrToken })).toMatchObject({ status: 403, body: refused })
    }
    expect((await send({ qrToken: "x".repeat(4096) })).body.error.message).toBe(WORDING.wrongSite)
    expect(await records()).toEqual([])
  })

  test.each([
    [{ declaration: { ppe: false } }, /PPE/],
    [{ declaration: { ramsAck: false } }, /RAMS/],
    [{ declaration: { fitForWork: false } }, WORDING.unfitForWork],
    [{ declaration: { masterAgreementAccepted: false } }, /agreement/],
    [{ declaration: { signatureSha256: "abc" } }, /SHA-256/],
    [{ declaration: { agreementVersion: 2 } }, /agreement doesn't exist/],
    [{ declaration: { rams: [{ documentId: randomUUID(), version: 1 }] } }, /RAMS doesn't exist/],
    [{ fix: { lat: 91, lng: 0, accuracyM: 5 } }, /Latitude/],
    [{ fix: { lat: 0, lng: -181, accuracyM: 5 } }, /Longitude/],
    [{ fix: { lat: 0, lng: 0, accuracyM: -1 } }, /Accuracy/],
    [{ checkInAt: "this morning" }, /checkInAt/],
  ])("%j is refused and leaves the open record alone", async (overrides, message) => {
    const { send, records } = await arrange()
    const { body: open } = await send({ checkInAt: hoursAgo(1) })
    const { status, body } = await send(overrides)
    expect(status).toBe(422)
    expect(body.error.message).toMatch(message)
    expect(await records()).toEqual([open])
  })

  test("versions since replaced are accepted; another company's are not", async () => {
    const pdf = await samplePdf(1)
    const rams = await company.addDocument(pdf)
    const { worker, site, send } = await arrange({ ramsDocIds: [rams.id] })
    await admin.post(`/admin/documents/${rams.id}/versions`, form({}, pdf))
    await admin.patch(`/admin/sites/${site.id}`, { masterAgreementText: "New.", ramsDocIds: [] })
    expect((await checkIn(worker, site)).declaration).toMatchObject({
      agreementVersion: 1,
      rams: [{ documentId: rams.id, version: 1 }],
    })

    const rivals = await (await server.addCompany()).addDocument(pdf)
    const cite = (documentId: string, version: number) =>
      send({ declaration: { rams: [{ documentId, version }] } })
    expect((await cite(rivals.id, 1)).status).toBe(422)
    expect((await cite(rams.id, 3)).status).toBe(422)
  })

  describe.each([
    ["a rotated code", (id) => admin.post(`/admin/sites/${id}/rotate-qr`)],
    ["an unassigned worker", (id) => admin.patch(`/admin/sites/${id}`, { assignedWorkerIds: [] })],
    ["an inactive site", (id) => admin.patch(`/admin/sites/${id}`, { active: false })],
  ])("%s", (_, withdraw) => {
    test("admits only a check-in made before, and sent within 30 days", async () => {
      const { site, send } = await arrange()
      await withdraw(site.id)
      expect((await send()).body).toEqual(refused)
      expect((await send({ checkInAt: hoursAgo(30 * 24 + 1) })).body).toEqual(refused)
      expect((await send({ checkInAt: hoursAgo(1.99) }, slowClock(2))).body).toEqual(refused)
      const inside = { state: "on_site", reviewFlags: expect.arrayContaining(["access_withdrawn"]) }
      expect((await send({ checkInAt: hoursAgo(30 * 24 - 1) })).body).toMatchObject(inside)
      expect((await send({ checkInAt: hoursAgo(-1) }, slowClock(-2))).body).toMatchObject(inside)
    })
  })

  test("a deletion request stops later check-ins only, until it is cancelled", async () => {
    const { worker, send } = await arrange()
    await worker.api.post("/me/deletion", { clientId: randomUUID() })
    expect((await send()).body.error.message).toBe(WORDING.deletionStopsCheckIn)

    const { body: queuedEarlier } = await send({ checkInAt: hoursAgo(1) })
    await signCheckIn(worker, queuedEarlier)
    expect((await checkOut(worker, queuedEarlier)).state).toBe("off_site")

    await admin.post(`/admin/workers/${worker.id}/cancel-deletion`)
    expect((await send()).status).toBe(200)
  })
})

test.each([
  [{ fix: null }, ["no_fix"]],
  [{ fix: { lat: 53.81, lng: -1.55, accuracyM: 10 } }, ["outside_boundary"]],
  [{ fix: { lat: 53.81, lng: -1.55, accuracyM: 2500 } }, []],
  [{ fix: { ...SITE_CENTRE, accuracyM: 5, mocked: true } }, ["mocked_location"]],
  [{ fix: { ...SITE_CENTRE, accuracyM: 5, mocked: null } }, []],
])("doubt flags a check-in and never refuses it: %j", async (overrides, flags) => {
  const { worker, site, records } = await arrange()
  await checkIn(worker, site, overrides)
  expect(await records()).toMatchObject([{ state: "on_site", reviewFlags: flags }])
})

test("a check-out keeps its method and fix, and a second one changes nothing", async () => {
  const { worker, site, records } = await arrange()
  const attendance = await checkIn(worker, site, { checkInAt: hoursAgo(8) })
  await expect(checkOut(worker, attendance, { method: "admin" })).rejects.toThrow(/422/)
  const fix = { lat: 53.803, lng: -1.55, accuracyM: 15 }
  const closed = await checkOut(worker, attendance, { method: "auto_geofence", fix })
  expect(closed).toMatchObject({
    state: "off_site",
    checkOutMethod: "auto_geofence",
    checkOutLat: fix.lat,
    checkOutLng: fix.lng,
  })
  expect(await checkOut(worker, attendance, { checkOutAt: hoursAgo(1) })).toEqual(closed)
  expect(await records()).toEqual([closed])
})
