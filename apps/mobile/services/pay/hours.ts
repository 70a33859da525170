import { canAnswerPayPeriod, type ChangedDay, type PayPeriod } from "@cwc/domain"
import { formatDate, t } from "@/lib/words"
import { newId } from "@/services/device/crypto"
import { type Action, ofKind, type PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"

type Answer = Action<"confirmHours" | "disputeHours">

/** Which hours the worker was looking at when they chose to answer. */
export type SeenHours = PayloadOf<"confirmHours">

export interface HeldPeriod extends PayPeriod {
  /** Answered on this phone, and not yet sent. */
  queued: boolean
  refusedAnswer: Answer | undefined
}

/** "23 Mar to 29 Mar 2026" */
export function datesOf({ start, end }: Pick<PayPeriod, "start" | "end">): string {
  const isOneYear = start.slice(0, 4) === end.slice(0, 4)
  return t("{{start}} to {{end}}", {
    start: formatDate(start, isOneYear ? "d MMM" : undefined),
    end: formatDate(end),
  })
}

export function seenHoursOf(period: PayPeriod): SeenHours {
  return { periodId: period.id, revision: period.revision, dates: datesOf(period) }
}

/** Each day that differs from when the worker last answered, or from when it was first sent. */
export function changesSinceAnswer({ history }: PayPeriod): ChangedDay[] {
  const answered = history.findLastIndex(
    ({ state }) => state === "disputed" || state === "confirmed",
  )
  const corrections = history.slice(Math.max(answered, 0)).flatMap((step) => step.corrections ?? [])
  const days = new Map<string, ChangedDay>()
  for (const day of corrections.flatMap((correction) => correction.days)) {
    days.set(day.date, { ...day, before: days.get(day.date)?.before ?? day.before })
  }
  return [...days.values()]
    .filter((day) => day.before !== day.after)
    .sort((a, b) => a.date.localeCompare(b.date))
}

function answersTo(periodId: string, actions: readonly Action[]): Answer[] {
  return ofKind(actions, "confirmHours", "disputeHours").filter(
    ({ payload }) => payload.periodId === periodId,
  )
}

export function withQueuedAnswer(period: PayPeriod, actions: readonly Action[]): HeldPeriod {
  const answers = answersTo(period.id, actions)
  const refusedAnswer = answers.findLast((action) => action.refused)
  const answer = answers.find(
    ({ refused, payload }) => !refused && payload.revision === period.revision,
  )
  if (!answer || !canAnswerPayPeriod(period.state))
    return { ...period, queued: false, refusedAnswer }

  const disputeReason = answer.kind === "disputeHours" ? answer.payload.reason : undefined
  const state = disputeReason ? "disputed" : "confirmed"
  return {
    ...period,
    ...(disputeReason && { disputeReason, adminNote: null }),
    state,
    history: [...period.history, { state, at: answer.createdAt, disputeReason }],
    queued: true,
    refusedAnswer,
  }
}

/** Disputes the hours if given a reason, and otherwise confirms them. */
export async function answerHours(queue: Queue, seen: SeenHours, reason?: string): Promise<void> {
  const earlier = answersTo(seen.periodId, queue.state.getState().actions)
  const clientId = newId()
  await queue.add(
    reason === undefined
      ? { kind: "confirmHours", clientId, payload: seen }
      : { kind: "disputeHours", clientId, payload: { ...seen, reason } },
  )
  for (const action of earlier) if (action.refused) await queue.dismiss(action.clientId)
}
