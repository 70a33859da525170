import { MINUTE_MS } from "@cwc/domain"
import type { WardenRollCall } from "../schema"

/** Most likely to be inside first. */
export const GROUPS = ["onSite", "justLeft", "notSeen"] as const
export type Group = (typeof GROUPS)[number]

const STALE_AFTER_MS = MINUTE_MS

/** What the server last said about one person. */
export type Report = { [G in Group]: { group: G } & WardenRollCall[G][number] }[Group]

export interface Entry {
  report: Report
  /** Where they are listed. During a roll call it only ever becomes more urgent. */
  group: Group
  addedLater?: boolean
  /** The server has stopped listing them since the roll call began. */
  dropped?: boolean
  /** By the server's clock. */
  tickedAt?: number
}

export interface Roll extends Omit<WardenRollCall, Group> {
  /** When the list was asked for, by this phone's clock. */
  fetchedAt: number
  /** By the server's clock. Null until "Start roll call". */
  startedAt: number | null
  entries: Entry[]
}

/** Negative if the phone's clock has been set back since. */
export const ageOf = (roll: Roll, now: number): number => now - roll.fetchedAt

export function isStale(roll: Roll, now: number): boolean {
  const age = ageOf(roll, now)
  return age < 0 || age > STALE_AFTER_MS
}

/** The time by the server's clock, however wrong this phone's is. */
export function serverTime(roll: Roll, now: number): number {
  return Date.parse(roll.generatedAt) + Math.max(0, ageOf(roll, now))
}

export function hasExpired(roll: Roll, now: number): boolean {
  return serverTime(roll, now) >= Date.parse(roll.linkExpiresAt)
}

function isMoreUrgent(report: Report, entry: Entry): boolean {
  return GROUPS.indexOf(report.group) < GROUPS.indexOf(entry.group)
}

function carriedOver(entry: Entry | undefined, report: Report): Entry {
  const escalated = !entry || isMoreUrgent(report, entry)
  // Someone who checks in after being ticked off may have gone back inside.
  const wentBackIn = report.group === "onSite" && Date.parse(report.since) > (entry?.tickedAt ?? 0)
  return {
    report,
    group: escalated ? report.group : entry.group,
    addedLater: escalated ? report.group !== "notSeen" : entry.addedLater,
    tickedAt: wentBackIn ? undefined : entry?.tickedAt,
  }
}

/** Takes in a new list. Once the roll call has begun it can add people, and never removes any. */
export function withList(roll: Roll | null, list: WardenRollCall, fetchedAt: number): Roll {
  const { onSite, justLeft, notSeen, ...heading } = list
  const reports: Report[] = [
    ...onSite.map((person) => ({ ...person, group: "onSite" as const })),
    ...justLeft.map((person) => ({ ...person, group: "justLeft" as const })),
    ...notSeen.map((person) => ({ ...person, group: "notSeen" as const })),
  ]
  if (!roll?.startedAt) {
    const entries = reports.map((report) => ({ report, group: report.group }))
    return { ...heading, fetchedAt, startedAt: null, entries }
  }

  // A Map keeps each person's place, so no row moves from under the warden's thumb.
  const entries = new Map<string, Entry>(
    roll.entries.map((entry) => [entry.report.workerId, { ...entry, dropped: true }]),
  )
  for (const report of reports) {
    const before = entries.get(report.workerId)
    if (before && isMoreUrgent(report, before)) entries.delete(report.workerId)
    entries.set(report.workerId, carriedOver(before, report))
  }
  return { ...heading, fetchedAt, startedAt: roll.startedAt, entries: [...entries.values()] }
}

export function started(roll: Roll, now: number): Roll {
  return { ...roll, startedAt: roll.startedAt ?? serverTime(roll, now) }
}

export function ended(roll: Roll): Roll {
  const entries = roll.entries
    .filter((entry) => !entry.dropped)
    .map(({ report }) => ({ report, group: report.group }))
  return { ...roll, startedAt: null, entries }
}

export function withTick(roll: Roll, workerId: string, ticked: boolean, now: number): Roll {
  if (!roll.startedAt) return roll
  const tickedAt = ticked ? serverTime(roll, now) : undefined
  const entries = roll.entries.map((entry) =>
    entry.report.workerId === workerId ? { ...entry, tickedAt } : entry,
  )
  return { ...roll, entries }
}

export function tally(roll: Roll, group: Group): { total: number; unticked: number } {
  const listed = roll.entries.filter((entry) => entry.group === group)
  return { total: listed.length, unticked: listed.filter((entry) => !entry.tickedAt).length }
}
