import type { Attendance } from "@cwc/domain"
import { type Action, ofKind } from "@/services/queue/action"

/** The worker's latest stay on a site, as this phone knows it. */
export interface Visit extends Pick<
  Attendance,
  "clientId" | "siteId" | "siteName" | "checkInAt" | "checkOutAt" | "checkOutMethod"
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
      const { checkInClientId, method } = action.payload
      if (visit?.clientId !== checkInClientId || visit.checkOutAt) continue
      visit = { ...visit, checkOutAt: createdAt, checkOutMethod: method, reported: false }
    } else if (!records.some((record) => record.clientId === clientId)) {
      const { siteId, siteName } = action.payload
      visit = {
        clientId,
        siteId,
        siteName,
        checkInAt: createdAt,
        checkOutAt: null,
        checkOutMethod: null,
        reported: false,
      }
    }
  }
  return visit
}

export function whileOnSite(visit: Visit | null): Visit | null {
  return visit?.checkOutAt === null ? visit : null
}
