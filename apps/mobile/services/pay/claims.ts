import type { Claim } from "@cwc/domain"
import { type Action, ofKind, type PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { AnyFile } from "@/services/records/downloads"

export interface HeldClaim
  extends PayloadOf<"submitClaim">, Pick<Claim, "clientId" | "state" | "history" | "adminNote"> {
  /** Submitted on this phone, and not yet sent. */
  queued: boolean
  receipts: AnyFile[]
}

/** Newest first: the claims still to send, then the server's. */
export function withQueuedClaims(
  sent: readonly Claim[],
  actions: readonly Action[],
  fileName: Queue["fileName"],
): HeldClaim[] {
  const queued = ofKind(actions, "submitClaim")
    // The server may hold a claim whose reply was lost.
    .filter(
      ({ refused, clientId }) => !refused && !sent.some((claim) => claim.clientId === clientId),
    )
    .map(({ clientId, payload, attachments }): HeldClaim => ({
      ...payload,
      clientId,
      state: "submitted",
      history: [],
      adminNote: null,
      queued: true,
      receipts: attachments.map((file) => ({
        type: file.type,
        fileName: fileName(clientId, file),
      })),
    }))
  return [...queued.reverse(), ...sent.map((claim) => ({ ...claim, queued: false }))]
}
