import { randomUUID } from "node:crypto"
import { enteredVisitsIn } from "../../src/attendance/entered-visits"
import { apiClient } from "./api"
import { checkIn, checkOut } from "./check-in"
import { atTime } from "./time-travel"

const WEEK = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun", "NextMon"]

/** "Tue 07:00" in a past winter week, when UK time is UTC. */
export function when(dayAndTime: string) {
  const [day = "", time] = dayAndTime.split(" ")
  return `2026-01-${12 + WEEK.indexOf(day)}T${time}:00.000Z`
}

/** A new worker on two new sites, and what they, the gate and the office can do at a given time. */
export async function arrangeWeek(server: any, company: any, details = {}) {
  const worker = await company.addWorker()
  const wharf = await company.addSite([worker], details)
  const yard = await company.addSite([worker], { name: "Example Yard" })
  const onGate =
    (action: "arrive" | "depart") =>
    (site: any, time: string, clientId: string = randomUUID()) =>
      enteredVisitsIn(server.database)[action]({
        companyId: company.id,
        workerId: worker.id,
        siteId: site.id,
        clientId,
        at: { at: Date.parse(when(time)), correctionMs: 0, doubtful: false },
        enteredBy: "North gate",
      })
  return {
    worker,
    wharf,
    yard,
    enter: (site: any, time: string, more = {}) =>
      checkIn(worker, site, { checkInAt: when(time), ...more }),
    leave: (visit: any, time: string, more = {}) =>
      checkOut(worker, { id: visit.clientId }, { checkOutAt: when(time), ...more }),
    signIn: onGate("arrive"),
    signOut: onGate("depart"),
    closeAt: (visit: any, time: string, body = {}): Promise<any> =>
      atTime(when(time), () => company.admin.post(`/admin/attendance/${visit.id}/check-out`, body)),
    /** The office's records of this worker, earliest first. */
    records: async (query = "") =>
      (await company.admin.get(`/admin/attendance?workerId=${worker.id}&${query}`)).items.reverse(),
  }
}

export async function staffKey(server: any, company: any, role: string, sites?: any[]) {
  const siteIds = sites?.map(({ id }) => id)
  const { key } = await company.admin.post("/admin/keys", { name: `Pat ${role}`, role, siteIds })
  return apiClient(server.url, key)
}
