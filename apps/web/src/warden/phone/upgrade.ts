import {
  DAY_MS,
  type ListedPerson,
  type MarkContent,
  type Stay,
  stayKeyOf,
  UNLABELLED_WARDEN,
} from "@cwc/domain"
import { isoTime } from "./clock"
import { newId } from "./ids"
import type { UnsentMark } from "./saved"
import type { Store } from "./store"

export const FORMAT_1_PREFIX = "roll-call:1:"

interface Format1Entry {
  report: { workerId: string; fullName: string; trade: string } & (
    | { group: "onSite"; since: string; overdue: boolean; deactivated: boolean }
    | { group: "justLeft"; leftAt: string; reason: NonNullable<Stay["left"]>["reason"] }
    | { group: "notSeen" }
  )
  /** Where they were listed, which during a roll call could be more urgent than the report. */
  group: "onSite" | "justLeft" | "notSeen"
  addedLater?: boolean
  tickedAt?: number
}

/** What releases 0.1.0 and 0.2.0 kept for a link. */
export interface Format1 {
  siteName: string
  generatedAt: string
  linkExpiresAt: string
  fetchedAt: number
  startedAt: number | null
  entries: Format1Entry[]
}

function staysOf({ report, group }: Format1Entry, roll: Format1): Stay[] {
  if (group === "notSeen") return []
  const key = stayKeyOf(report.workerId)
  if (report.group === "onSite")
    return [{ key, since: report.since, overdue: report.overdue || undefined }]
  const listedAt = isoTime(roll.startedAt ?? Date.parse(roll.generatedAt))
  if (group === "onSite") return [{ key, since: listedAt }]
  const { leftAt: at, reason } =
    report.group === "justLeft" ? report : { leftAt: listedAt, reason: "unconfirmed" as const }
  return [
    { key, since: at, left: { at, reason, inDoubtUntil: isoTime(Date.parse(listedAt) + DAY_MS) } },
  ]
}

function toPerson(entry: Format1Entry, roll: Format1): ListedPerson {
  const { report } = entry
  return {
    id: report.workerId,
    kind: "worker",
    fullName: report.fullName,
    detail: report.trade,
    inCrew: true,
    deactivated: (report.group === "onSite" && report.deactivated) || undefined,
    stays: staysOf(entry, roll),
  }
}

function marksOf({ startedAt, entries }: Format1, offsetMs: number): UnsentMark[] {
  if (!startedAt) return []
  const startId = newId()
  const unsent = (id: string, at: number, content: MarkContent): UnsentMark => ({
    mark: { id, startId, at: isoTime(at), by: UNLABELLED_WARDEN, content },
    phoneAt: isoTime(at - offsetMs),
    lastHeardAt: isoTime(at),
  })
  const ticks = entries.flatMap(({ report: { workerId }, group, addedLater, tickedAt }) => {
    // A tick under "not seen" may have meant only "not here today", so it never becomes "safe".
    if (!tickedAt || addedLater) return []
    return unsent(newId(), tickedAt, {
      type: "tick",
      personId: workerId,
      answer: group === "notSeen" ? "absent" : "safe",
      replaces: [],
      stayKeys: [stayKeyOf(workerId)],
    })
  })
  return [unsent(startId, startedAt, { type: "start", replaces: [] }), ...ticks]
}

export function upgradeFormat1(store: Store, roll: Format1): void {
  const listAt = Date.parse(roll.generatedAt)
  const offsetMs = listAt - roll.fetchedAt
  store.update("unsentMarks", (marks) => [...marksOf(roll, offsetMs), ...marks])
  if (store.read().list) return
  store.update("list", () => ({
    site: { name: roll.siteName, assemblyPoint: null },
    link: { label: null, canSignIn: false, expiresAt: roll.linkExpiresAt },
    parts: [{ index: 0, version: "", people: roll.entries.map((entry) => toPerson(entry, roll)) }],
  }))
  store.update("contact", () => ({ offsetMs, listAt, marksAt: 0 }))
}
