import { createHash } from "node:crypto"
import type { ActionKind } from "@/services/queue/action"
import type { AttachedFile } from "@/services/queue/action-store"
import type { NewAction } from "@/services/queue/queue"
import { type Backend, fact, idOf, type TestWorker } from "./backend"

type MarkedFile = AttachedFile & { mark: string }

export interface Sample {
  action: NewAction & { files: MarkedFile[] }
  /** What the server holds once it has the whole action, files included. */
  facts: string[]
}

interface Options {
  receipts?: number
  /** For a check-out, its check-in. */
  visit?: Sample
  /** A refused action to send again under its clientId, changed, as a corrected draft is. */
  instead?: Sample
}

/** Makes actions that all differ in content. */
export function sampleActions(backend: Backend) {
  let count = 0
  const newFile = async () => ({ id: idOf(++count), ...(await backend.fileFor(count)) })

  return async function sample(
    worker: TestWorker,
    kind: ActionKind,
    { receipts = 2, visit, instead }: Options = {},
  ): Promise<Sample> {
    const number = ++count
    const files: MarkedFile[] = []
    const attach = async () => files[files.push(await newFile()) - 1]
    const { id: siteId, name: siteName, qrToken, agreementVersion } = worker.site
    const fix = { lat: 53.8, lng: -1.55, accuracyM: number }
    const hours = async () => ({ periodId: await worker.newPeriod(), revision: 1, dates: "2 Mar" })

    const makers: Record<ActionKind, () => Promise<[payload: object, ...facts: string[]]>> = {
      async checkIn() {
        const { bytes, mark } = await attach()
        const signatureSha256 = createHash("sha256").update(bytes).digest("hex")
        const answers = {
          ppe: true,
          ramsAck: true,
          fitForWork: true,
          masterAgreementAccepted: true,
        }
        return [
          { siteId, siteName, qrToken, fix, agreementVersion, rams: [], signatureSha256, answers },
          fact("checkIn", number),
          fact("declaration", number, mark),
        ]
      },
      checkOut: async () => [
        { checkInClientId: visit!.action.clientId, siteName, method: "auto_geofence", fix },
        visit!.facts[0].replace("checkIn", "checkOut"),
      ],
      async signDocument() {
        const assignmentId = await worker.newAssignment()
        const signed = fact("signed", assignmentId, (await attach()).mark)
        return [{ assignmentId, title: "Working at height", documentVersion: 1 }, signed]
      },
      async confirmHours() {
        const payload = await hours()
        return [payload, fact("confirmed", payload.periodId)]
      },
      async disputeHours() {
        const payload = { ...(await hours()), reason: "Monday is missing." }
        return [payload, fact("disputed", payload.periodId)]
      },
      async submitClaim() {
        if (instead) files.push(instead.action.files[0])
        while (files.length < receipts) await attach()
        return [
          { date: "2026-03-02", category: "travel", amountPence: number, description: "Parking" },
          fact(
            "claim",
            number,
            files.map(({ mark }) => mark),
          ),
        ]
      },
      addCertification: async () => [
        { type: "CSCS", number: String(number), expiresOn: "2099-01-31" },
        fact("card", number, (await attach()).mark),
      ],
      requestDeletion: async () => [{}, fact("deletion")],
    }

    const [payload, ...facts] = await makers[kind]()
    const clientId = instead?.action.clientId ?? idOf(number)
    return {
      action: { kind, clientId, payload, files } as Sample["action"],
      facts: [...facts, ...files.map(({ mark }) => fact("file", mark))],
    }
  }
}
