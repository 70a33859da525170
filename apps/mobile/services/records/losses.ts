import type { Page } from "@cwc/domain"
import * as z from "zod"
import { type Action, ofKind } from "@/services/queue/action"
import type { RecordOf } from "./resources"

/** Something that the worker sent, and that the server once had. This is a stored format. */
export const lossSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("signDocument"), title: z.string() }),
  z.object({ kind: z.enum(["confirmHours", "disputeHours"]), start: z.string(), end: z.string() }),
  z.object({ kind: z.literal("submitClaim"), amountPence: z.number() }),
  z.object({ kind: z.literal("addCertification"), type: z.string() }),
  z.object({ kind: z.literal("requestDeletion") }),
])
export type Loss = z.infer<typeof lossSchema>

export const LOSABLE = ["assignments", "payPeriods", "claims", "certifications", "me"] as const
export type Losable = (typeof LOSABLE)[number]

/** What each list has lost between two reads, leaving out what goes in the ordinary way. */
export const LOSSES_IN: {
  [Name in Losable]: (
    before: RecordOf<Name>[],
    now: Page<RecordOf<Name>>,
    queued: readonly Action[],
  ) => Loss[]
} = {
  assignments: (before, { items }) =>
    before
      .filter(
        ({ id, signedCopies }) =>
          signedCopies.length > (items.find((now) => now.id === id)?.signedCopies.length ?? 0),
      )
      .map(({ document }) => ({ kind: "signDocument", title: document.title })),

  // When the office asks again, the revision rises.
  payPeriods: (before, { items }) =>
    before.flatMap(({ id, state, revision, start, end }) => {
      const now = items.find((period) => period.id === id)
      if (now?.state !== "awaiting" || now.revision > revision) return []
      if (state === "confirmed") return { kind: "confirmHours", start, end }
      return state === "disputed" ? { kind: "disputeHours", start, end } : []
    }),

  claims(before, { items, nextCursor }) {
    const isListed = ({ id }: RecordOf<"claims">): boolean => items.some((now) => now.id === id)
    // Old claims move off the page, and settled ones are deleted in time.
    const onThisPage = nextCursor ? before.slice(0, before.findLastIndex(isListed) + 1) : before
    return onThisPage
      .filter((claim) => ["submitted", "approved"].includes(claim.state) && !isListed(claim))
      .map(({ amountPence }) => ({ kind: "submitClaim", amountPence }))
  },

  certifications(before, { items }, queued) {
    const accountedFor = [
      ...items.map((card) => card.clientId),
      ...[...before, ...items].flatMap((card) => card.replaces ?? []),
      ...ofKind(queued, "removeCertification").map(({ payload }) => payload.cardClientId),
    ]
    return before
      .filter((card) => !card.removedAt && !accountedFor.includes(card.clientId))
      .map(({ type }) => ({ kind: "addCertification", type }))
  },

  me([before], { items: [now] }) {
    const hasGone = before?.deletionRequestedAt && !now?.deletionRequestedAt
    const wasCancelled = (now?.deletionCancelledAt ?? "") > (before?.deletionCancelledAt ?? "")
    return hasGone && !wasCancelled ? [{ kind: "requestDeletion" }] : []
  },
}
