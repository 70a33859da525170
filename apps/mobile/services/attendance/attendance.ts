import { type Fix, reportableCheckOutFix, type Site } from "@cwc/domain"
import pLimit from "p-limit"
import { newId, sha256Hex } from "@/services/device/crypto"
import type { PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { Records } from "@/services/records/records"
import { readCheckOutFix } from "./fix"
import { latestVisit, type Visit, whileOnSite } from "./visit"

export interface SignedDeclaration {
  /** Made when the form opens, so that two taps on Submit are one check-in. */
  clientId: string
  site: Site
  qrToken: string
  signaturePng: Uint8Array
  fix: Fix | null
}

export interface AttendanceService {
  openVisit(): Visit | null
  siteOf(visit: Visit): Site | undefined
  onChange(listener: () => void): () => void
  checkIn(declaration: SignedDeclaration): Promise<void>
  /** Does nothing if that visit has ended meanwhile. */
  checkOut(visit: Visit, method: PayloadOf<"checkOut">["method"], fix: Fix | null): Promise<void>
}

export async function checkOutByHand(attendance: AttendanceService, visit: Visit): Promise<void> {
  await attendance.checkOut(visit, "manual", await readCheckOutFix())
}

export function createAttendanceService(queue: Queue, records: Records): AttendanceService {
  const oneAtATime = pLimit(1)
  const openVisit = (): Visit | null =>
    whileOnSite(latestVisit(records.read("attendance"), queue.state.getState().actions))
  const siteOf = (visit: Visit): Site | undefined =>
    records.read("sites").find((site) => site.id === visit.siteId)

  return {
    openVisit,
    siteOf,
    onChange(listener) {
      const stops = [
        queue.state.subscribe(listener),
        records.client.getQueryCache().subscribe(listener),
      ]
      return () => stops.forEach((stop) => stop())
    },
    checkIn: ({ clientId, site, qrToken, signaturePng, fix }) =>
      oneAtATime(async () =>
        queue.add({
          kind: "checkIn",
          clientId,
          payload: {
            siteId: site.id,
            siteName: site.name,
            qrToken,
            fix,
            agreementVersion: site.agreementVersion,
            rams: site.rams.map(({ id, version }) => ({ documentId: id, version })),
            signatureSha256: await sha256Hex(signaturePng),
          },
          files: [{ id: newId(), type: "image/png", bytes: signaturePng }],
        }),
      ),
    checkOut: (visit, method, fix) =>
      oneAtATime(async () => {
        if (openVisit()?.clientId !== visit.clientId) return
        const site = siteOf(visit)
        await queue.add({
          kind: "checkOut",
          clientId: newId(),
          payload: {
            checkInClientId: visit.clientId,
            siteName: visit.siteName,
            method,
            fix: site ? reportableCheckOutFix(site.boundary, fix) : null,
          },
        })
      }),
  }
}
