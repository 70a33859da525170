import { FILE_RULES, MINUTE_MS, SECOND_MS } from "@cwc/domain"
import { expect, test } from "vitest"
import * as z from "zod"
import { createApi } from "@/services/api/client"
import { errorReply, loginPage } from "./support/backend"
import { manualClock, quiet } from "./support/manual-clock"
import { factsOf, heldFor, online, testPhone } from "./support/test-phone"

const json = (status: number, body: object) => ({ status, text: JSON.stringify(body) })

test.each([...[400, 403, 404, 409, 413, 422].map((status) => errorReply(status)), loginPage(413)])(
  "$status $text is a refusal, kept until it is dismissed",
  async (reply) => {
    const phone = await testPhone()
    phone.network = () => reply
    const { action } = await phone.add("checkIn")
    await phone.relaunch()
    await phone.queue.sync()
    expect(phone.requests).toHaveLength(1)
    expect(phone.actions()).toMatchObject([
      { refused: true, lastError: expect.stringMatching(/isn't allowed|too large/) },
    ])
    await phone.queue.dismiss(action.clientId)
    expect([...phone.actions(), ...phone.disk.names()]).toEqual([])
  },
)

test.each([
  ...[401, 408, 429, 500, 503].map((status) => errorReply(status)),
  ...[200, 204, 302, 400, 401, 403, 404, 502, 511].map(loginPage),
  json(200, { ok: true }),
  json(403, { error: "blocked by the firewall" }),
])("$status $text is not a refusal, and can't be dismissed", async (reply) => {
  const phone = await testPhone()
  phone.network = () => reply
  const { action } = await phone.add("checkIn")
  await phone.queue.dismiss(action.clientId)
  expect(phone.actions()).toMatchObject([{ refused: false, stepsDone: 0, attempts: 1 }])
  expect(phone.onSignedOut).toHaveBeenCalledTimes(
    reply.text === errorReply(401).text && reply.status === 401 ? 1 : 0,
  )
})

test.each([
  [200, "no-connection"],
  [422, "no-connection"],
  [413, "refused"],
])("a %i whose body never ends, as on Android, fails as %s", async (status, kind) => {
  const clock = manualClock()
  const fetch = async () => new Response(new ReadableStream(), { status })
  const api = createApi({ origin: "https://model.example.com", clock, fetch })
  const failure = api.post("/attendance", {}, z.unknown()).catch((error) => error.kind)
  await clock.pass(15 * SECOND_MS)
  expect(await Promise.race([failure, quiet()])).toBe(kind)
})

test("a file over the limit is refused unsent, since the server's 413 may be cut off", async () => {
  const phone = await testPhone()
  const { action } = await phone.sample("submitClaim", { receipts: 1 })
  action.files[0].bytes = new Uint8Array(FILE_RULES.receipt.maxBytes + 1)
  await phone.queue.add(action)
  await phone.queue.sync()
  expect(phone.requests).toEqual([])
  expect(phone.actions()).toMatchObject([
    { refused: true, lastError: "That receipt is over the 10 MB limit." },
  ])
})

test("a 10 MB receipt has time to go up on one bar of signal", async () => {
  const phone = await testPhone()
  phone.network = () => "hang"
  const { action } = await phone.sample("submitClaim", { receipts: 1 })
  action.files[0].bytes = new Uint8Array(FILE_RULES.receipt.maxBytes)
  await phone.queue.add(action)
  await phone.clock.pass(40 * MINUTE_MS)
  expect(phone.requests.map(({ init }) => init.signal?.aborted)).toEqual([false])
})

test("a file that has gone is a refusal, and blocks nothing", async () => {
  const phone = await testPhone()
  phone.network = () => "offline"
  await phone.add("signDocument")
  const hours = await phone.add("confirmHours")
  phone.disk.files.clear()
  phone.network = online
  await phone.queue.sync()
  expect(phone.actions()).toMatchObject([
    { lastError: "Its signature is no longer on this phone." },
  ])
  expect(await heldFor(phone.worker)).toEqual(factsOf(hours))
})

test("a claim that can't return to draft stays queued until it can", async () => {
  const phone = await testPhone()
  phone.network = () => errorReply(422)
  phone.onRefused.mockRejectedValueOnce(new Error("The disk failed"))
  await phone.add("submitClaim")
  expect(phone.actions()).toMatchObject([{ refused: false }])
  await phone.clock.pass(5 * SECOND_MS)
  expect(phone.actions()).toMatchObject([{ refused: true }])
})

test("a claim corrected the moment that it returns to draft is sent, not taken for a repeat", async () => {
  const phone = await testPhone()
  const first = await phone.sample("submitClaim")
  const corrected = await phone.sample("submitClaim", { instead: first })
  phone.network = () => errorReply(422)
  phone.onRefused.mockImplementationOnce(async () => {
    phone.network = online
    void phone.queue.add(corrected.action)
  })
  await phone.queue.add(first.action)
  await phone.settle()
  expect(await heldFor(phone.worker)).toEqual(factsOf(corrected))
  expect(phone.disk.names()).toEqual([])
})

test("a check-in carries the worker's own answers, for the server to judge", async () => {
  const phone = await testPhone()
  const { action } = await phone.sample("checkIn")
  action.payload.answers.ppe = false
  await phone.queue.add(action)
  await phone.settle()
  const { declaration } = JSON.parse(phone.requests[0].init.body)
  expect(declaration).toMatchObject({ ppe: false, ramsAck: true })
})
