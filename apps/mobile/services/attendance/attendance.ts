import {
  type Fix,
  type Language,
  PPE_NAMES,
  reportableCheckOutFix,
  type Site,
  statementsIn,
} from "@cwc/domain"
import pLimit from "p-limit"
import { t } from "@/lib/words"
import { withBackgroundTime } from "@/services/device/background-time"
import { newId, sha256Hex } from "@/services/device/crypto"
import type { PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { Records } from "@/services/records/records"
import { type Answers, termsOf } from "./declaration-form"
import { readCheckOutFix } from "./fix"
import { latestVisit, type Visit, whileOnSite } from "./visit"

export interface SignedDeclaration {
  /** Made when the form opens, so that two taps on Submit are one check-in. */
  clientId: string
  site: Site
  qrToken: string
  language: Language
  answers: Answers
  signaturePng: Uint8Array
  takeFix(): Promise<Fix | null>
}

export interface AttendanceService {
  openVisit(): Visit | null
  siteOf(visit: Visit): Site | undefined
  onChange(listener: () => void): () => void
  checkIn(declaration: SignedDeclaration): Promise<void>
  /** Does nothing if the worker has ended that visit meanwhile. */
  checkOut(visit: Visit, method: PayloadOf<"checkOut">["method"], fix: Fix | null): Promise<void>
  /** For a check-out that was forgotten. `leftAt` is null if the worker can't say when. */
  checkOutLate(visit: Visit, leftAt: number | null): Promise<void>
}

type Departure = Omit<PayloadOf<"checkOut">, "checkInClientId" | "siteName">

export function checkOutByHand(attendance: AttendanceService, visit: Visit): Promise<void> {
  return withBackgroundTime(async () =>
    attendance.checkOut(visit, "manual", await readCheckOutFix()),
  )
}

export function createAttendanceService(queue: Queue, records: Records): AttendanceService {
  const oneAtATime = pLimit(1)
  const latest = (): Visit | null =>
    latestVisit(records.read("attendance"), queue.state.getState().actions)
  const siteOf = (visit: Visit): Site | undefined =>
    records.read("sites").find((site) => site.id === visit.siteId)

  async function checkIn(declaration: SignedDeclaration): Promise<void> {
    const { clientId, site, qrToken, language, answers, signaturePng, takeFix } = declaration
    const { agreementVersion, rams } = termsOf(site)
    const [fix, signatureSha256] = await Promise.all([takeFix(), sha256Hex(signaturePng)])
    await queue.add({
      kind: "checkIn",
      clientId,
      payload: {
        agreementVersion,
        rams,
        siteId: site.id,
        siteName: site.name,
        qrToken,
        fix,
        signatureSha256,
        answers: { ...answers, fitForWork: answers.fitForWork === true },
        shown: {
          language,
          statements: statementsIn(language),
          requiredPpe: site.requiredPpe,
          ppeNames: site.requiredPpe.map((item) => t(PPE_NAMES[item])),
          siteName: site.name,
        },
      },
      files: [{ id: newId(), type: "image/png", bytes: signaturePng }],
    })
  }

  const depart = ({ clientId, siteName }: Visit, departure: Departure): Promise<void> =>
    oneAtATime(async () => {
      const held = latest()
      // The worker's own time still counts after the office has closed the visit.
      const takesCheckOut = held?.checkOutAt === null || held?.checkOutMethod === "admin"
      if (held?.clientId !== clientId || !takesCheckOut) return
      const payload = { ...departure, checkInClientId: clientId, siteName }
      await queue.add({ kind: "checkOut", clientId: newId(), payload })
    })

  return {
    openVisit: () => whileOnSite(latest()),
    siteOf,
    onChange(listener) {
      const stops = [
        queue.state.subscribe(listener),
        records.client.getQueryCache().subscribe(listener),
      ]
      return () => stops.forEach((stop) => stop())
    },
    checkIn: (declaration) => withBackgroundTime(() => oneAtATime(checkIn, declaration)),
    checkOut(visit, method, fix) {
      const site = siteOf(visit)
      return depart(visit, { method, fix: site ? reportableCheckOutFix(site.boundary, fix) : null })
    },
    checkOutLate: (visit, leftAt) =>
      depart(visit, {
        method: "manual",
        fix: null,
        ...(leftAt === null
          ? { source: "guessed" }
          : { source: "stated", leftAt: new Date(leftAt).toISOString() }),
      }),
  }
}
