import { createHash, randomUUID } from "node:crypto"
import { vi } from "vitest"
import { systemClock } from "@/lib/clock"
import { type ApiOptions, createApi } from "@/services/api/client"
import { matchGateCode } from "@/services/attendance/gate-code"
import { rollCallStanding } from "@/services/attendance/visit"
import { openAccount } from "@/services/session/account"
import { SITE_CENTRE } from "../../../../backend/test/support/api"
import { signaturePng } from "../../../../backend/test/support/sample-files"
import { quiet } from "../queue/support/manual-clock"

const { storage } = await vi.hoisted(async () => {
  const { memoryDisk } = await import("../queue/support/memory-disk")
  return { storage: memoryDisk().storage(async (_operation, _name, perform) => perform()) }
})
vi.mock("react-native", () => ({}))
vi.mock("@/services/device/files", () => ({ files: storage.files }))
vi.mock("@/services/device/key-value", () => ({ keyValue: storage.keyValue }))
vi.mock("@/services/device/server-address", () => ({ SERVER_URL: "https://server.example" }))
vi.mock("@/services/device/background-time", () => ({ withBackgroundTime: (work) => work() }))
vi.mock("@/services/device/geofence", () => ({ disarmGeofence: async () => {} }))
vi.mock("@/services/device/location", () => ({
  locationAccess: async () => ({ foreground: "blocked" }),
}))
vi.mock("@/services/device/crypto", () => ({
  newId: () => randomUUID(),
  sha256Hex: async (data) => createHash("sha256").update(data).digest("hex"),
}))
// No backoff ever ends, so whatever is queued goes only because the app noticed the server's return.
vi.mock("@/lib/clock", () => ({ systemClock: { now: () => Date.now(), after: () => () => {} } }))

export type Wire = (deliver: ApiOptions["fetch"]) => ApiOptions["fetch"]

const FIX = { ...SITE_CENTRE, accuracyM: 8 }
const ANSWERS = { ppe: true, ramsAck: true, fitForWork: true, masterAgreementAccepted: true }
const SIGNATURE = await signaturePng()

/** Everything below the app's screens, on a phone whose disk is in memory. */
export async function openPhone(origin: string, worker, wire: Wire = (deliver) => deliver) {
  async function deliver(url: string, init: RequestInit) {
    if (phone.signal === "none") throw new TypeError("Network request failed")
    const response = await fetch(url, init)
    if (phone.signal === "good" || init.method === "GET") return response
    phone.signal = "none"
    throw new TypeError("The reply was lost")
  }
  const api = createApi({ origin, token: worker.token, clock: systemClock, fetch: wire(deliver) })

  const phone = {
    /** A fading signal carries one write, loses its reply and goes. */
    signal: "good" as "good" | "fading" | "none",
    app: await openAccount(worker.id, api),

    async settle() {
      const { queue, records, rollCall } = phone.app
      const isBusy = () =>
        records.client.isFetching() > 0 ||
        Object.values(queue.state.getState().lanes).some((lane) => lane.is === "sending")
      do await rollCall.settled().then(quiet)
      while (isBusy())
    },

    /** What an open app does by itself. */
    async poll() {
      await Promise.all((["sites", "attendance"] as const).map(phone.app.records.refresh))
      await phone.settle()
    },

    async restart() {
      await phone.app.close()
      phone.app = await openAccount(worker.id, api)
      await phone.app.queue.sync()
      await phone.settle()
    },

    async scan(code: string) {
      const match = await matchGateCode(phone.app.records, code)
      return match.is === "site" ? match.pass : undefined
    },

    async checkIn(pass) {
      const clientId = randomUUID()
      await phone.app.attendance.checkIn({
        ...pass,
        clientId,
        language: "en",
        answers: ANSWERS,
        signaturePng: SIGNATURE,
        takeFix: async () => FIX,
      })
      await phone.settle()
      return clientId
    },

    /** Now, or with `leftAt` as `checkOutLate` takes it. */
    async checkOut(leftAt?: number | null) {
      const { attendance } = phone.app
      const visit = attendance.openVisit()!
      await (leftAt === undefined
        ? attendance.checkOut(visit, "manual", FIX)
        : attendance.checkOutLate(visit, leftAt))
      await phone.settle()
    },

    /** What the screens are given to show. */
    shows() {
      const { attendance, records, queue, rollCall } = phone.app
      const visit = attendance.openVisit()
      const heardAt = records.client.getQueryState(["attendance"])!.dataUpdatedAt
      return {
        visit,
        isGreen: visit !== null && rollCallStanding(visit, heardAt, Date.now()) === "confirmed",
        removal: rollCall.state.getState().removal,
        refusals: queue.state.getState().actions.filter((action) => action.refused),
      }
    },

    async acknowledge() {
      await phone.app.rollCall.acknowledge()
      for (const { clientId } of phone.shows().refusals) await phone.app.queue.dismiss(clientId)
    },
  }
  await phone.poll()
  return phone
}
