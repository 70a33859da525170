import { DAY_MS, formatElapsed, formatInstant, formatRecent, HOUR_MS } from "@cwc/domain"
import { ageOf, type Entry, isStale, type Roll, serverTime, tally } from "./roll"

const EXPIRY_NOTICE_MS = 14 * DAY_MS
const FORGOTTEN_AFTER_MS = 2 * HOUR_MS

export interface Summary {
  headline: string
  detail: string
  tone: "plain" | "danger" | "warning" | "success"
}

/** It turns green only when the list is fresh and nobody on it may still be inside. */
export function summaryOf(roll: Roll, now: number): Summary {
  const { total, unticked: missing } = tally(roll, "onSite")
  const unsure = tally(roll, "justLeft").unticked
  const others = unsure > 0 ? `${unsure} more may be on site.` : ""
  if (!roll.startedAt) return { headline: `${total} on site`, detail: others, tone: "plain" }

  const detail = `${total - missing} of ${total} ticked off. ${others}`.trim()
  if (missing > 0) return { headline: `${missing} missing`, detail, tone: "danger" }
  if (unsure > 0) return { headline: `${unsure} to check`, detail, tone: "warning" }
  const notSeen = tally(roll, "notSeen").unticked
  return {
    headline: "0 missing",
    detail: notSeen > 0 ? `${detail} Ask about the ${notSeen} not seen.` : detail,
    tone: isStale(roll, now) ? "warning" : "success",
  }
}

export const STALE_WARNING = "Later arrivals are not on it."

export function ageLine(roll: Roll, now: number): string {
  const age = ageOf(roll, now)
  if (!isStale(roll, now)) return `List updated ${Math.floor(age / 1000)} s ago`
  const old = age < 0 ? `from ${formatInstant(roll.generatedAt)}` : `${formatElapsed(0, age)} old`
  return `List is ${old}. ${STALE_WARNING}`
}

export function warningsOf(roll: Roll, now: number): string[] {
  const time = serverTime(roll, now)
  const warnings: string[] = []
  if (roll.startedAt && time - roll.startedAt > FORGOTTEN_AFTER_MS) {
    warnings.push(
      `These ticks are from a roll call started ${formatInstant(roll.startedAt)}. For a new alarm, tap End and start again.`,
    )
  }
  if (Date.parse(roll.linkExpiresAt) - time < EXPIRY_NOTICE_MS) {
    warnings.push(`This link stops on ${formatInstant(roll.linkExpiresAt)}. Ask for a new one.`)
  }
  return warnings
}

const DEPARTURES = {
  checked_out: "Checked out",
  signed_out_automatically: "Signed out automatically",
  unconfirmed: "No check-out received, record closed",
} as const

/** The two lines under a name. `today` is any instant of the day that the list is read on. */
export function describe(entry: Entry, today: number): { facts: string; caution: string } {
  const { report } = entry
  const facts = [report.trade]
  const cautions = entry.addedLater ? ["Added during roll call"] : []
  if (report.group === "onSite") {
    facts.push(`since ${formatRecent(report.since, today)}`)
    if (report.overdue) cautions.push("Overdue: over 14 hours")
    if (report.deactivated) cautions.push("Account deactivated")
  }
  if (report.group === "justLeft") {
    facts.push(`${DEPARTURES[report.reason]} ${formatRecent(report.leftAt, today)}`)
  }
  if (entry.group === "onSite" && (report.group !== "onSite" || entry.dropped)) {
    cautions.push("Was on site when listed")
  }
  return { facts: facts.join(" · "), caution: cautions.join(" · ") }
}
