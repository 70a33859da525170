import { type Attendance, isNewWorkingDay, isOverdue, MINUTE_MS } from "@cwc/domain"
import { type Action, ofKind } from "@/services/queue/action"

/** An open app asks every minute, so this is several missed answers in a row. */
const RECENT_MS = 5 * MINUTE_MS

/** The worker's latest stay on a site, as this phone knows it. */
export interface Visit extends Pick<
  Attendance,
  | "clientId"
  | "siteId"
  | "siteName"
  | "checkInAt"
  | "checkInSource"
  | "checkOutAt"
  | "checkOutMethod"
> {
  /** Whether the server has heard of its latest change, and so whether the roll call is right. */
  reported: boolean
}

/** Lays the queue over the server's records (newest first), so a refetch never undoes an action. */
export function latestVisit(
  records: readonly Attendance[],
  actions: readonly Action[],
): Visit | null {
  let visit: Visit | null = records[0] ? { ...records[0], reported: true } : null
  for (const action of ofKind(actions, "checkIn", "checkOut")) {
    if (action.refused || action.stepsDone > 0) continue
    const { clientId, createdAt } = action
    if (action.kind === "checkOut") {
      const { checkInClientId, method, leftAt = createdAt } = action.payload
      if (visit?.clientId !== checkInClientId || visit.checkOutAt) continue
      visit = { ...visit, checkOutAt: leftAt, checkOutMethod: method, reported: false }
    } else if (records[0]?.clientId === clientId) {
      visit = { ...records[0], reported: true }
    } else if (!records.some((record) => record.clientId === clientId)) {
      const { siteId, siteName } = action.payload
      visit = {
        clientId,
        siteId,
        siteName,
        checkInAt: createdAt,
        checkInSource: "phone",
        checkOutAt: null,
        checkOutMethod: null,
        reported: false,
      }
    }
  }
  return visit
}

export function whileOnSite(visit: Visit | null | undefined): Visit | null {
  return visit?.checkOutAt === null ? visit : null
}

/** A night shift or a forgotten check-out. Only the worker knows which. */
export function mayBeForgotten({ checkInAt }: Visit, now: number): boolean {
  return isNewWorkingDay(checkInAt, now) || isOverdue(checkInAt, now)
}

/** Whether what the server said then may still be shown in green. */
export function isRecent(heardAt: number, now: number): boolean {
  return Math.abs(now - heardAt) <= RECENT_MS
}

/** What the phone can say of an open visit and the fire roll call. */
export function rollCallStanding(
  visit: Visit,
  heardAt: number,
  now: number,
): "unsent" | "confirmed" | "unconfirmed" {
  if (!visit.reported) return "unsent"
  return isRecent(heardAt, now) ? "confirmed" : "unconfirmed"
}
