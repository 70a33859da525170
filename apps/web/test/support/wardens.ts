import { countStatuses, MINUTE_MS } from "@cwc/domain"
import { vi } from "vitest"
import { checkInBody, hoursAgo } from "../../../backend/test/support/check-in"
import { linkTo } from "../../../backend/test/support/roll-call"
import { openPhone } from "../../src/warden/phone/phone"
import { headline, listLine, wardensLine } from "../../src/warden/wording"

/** Moves true time on, for the phones and for the server in this process. */
export const pass = (minutes: number) => void vi.setSystemTime(Date.now() + minutes * MINUTE_MS)

export type Signal = "good" | "none" | "answers lost"

/** The page's own code with no page, on a phone whose signal, clock and storage the test controls. */
export function wardenPhone(url: string, secret: string, stored = new Map<string, string>()) {
  const device = {
    clockErrorMs: 0,
    signal: (_path: string): Signal => "good",
    roomFor: Infinity,
    now: () => Date.now() + device.clockErrorMs,
    storage: () => ({
      getItem: (key) => stored.get(key) ?? null,
      removeItem: (key) => stored.delete(key),
      setItem(key, text) {
        if (text.length > device.roomFor) throw new DOMException("Full", "QuotaExceededError")
        stored.set(key, text)
      },
    }),
    async fetch(path, init) {
      const signal = device.signal(path)
      if (signal === "none") throw new TypeError("Failed to fetch")
      const response = await fetch(url + path, init)
      warden.statuses.push(response.status)
      warden.bytesFetched += (await response.clone().arrayBuffer()).byteLength
      if (signal === "answers lost") throw new TypeError("Failed to fetch")
      return response
    },
  }
  const warden = {
    ...openPhone(secret, device),
    device,
    statuses: [] as number[],
    bytesFetched: 0,
    storedText: () => [...stored.values()].join(),
    reload: () => void Object.assign(warden, openPhone(secret, device)),
    secondTab: (changes = {}) => openPhone(secret, { ...device, ...changes }),
    async sync() {
      await warden.syncList()
      await warden.syncMarks()
    },
    statusByName: () =>
      Object.fromEntries(
        warden.view().standings.map(({ person, status }) => [person.fullName, status]),
      ),
    lines() {
      const [view, state, now] = [warden.view(), warden.store.read(), warden.now()]
      return {
        headline: headline(state, view, countStatuses(view.standings), now),
        list: listLine(state, now),
        wardens: wardensLine(state, now),
      }
    },
  }
  return warden
}

/** Twice round, so that each has heard all that the others had to say. */
export async function syncAll(...wardens) {
  for (const warden of [...wardens, ...wardens]) await warden.sync()
}

/** A site where those `inside` checked in two hours ago, and those `unseen` have not. */
export async function siteWith(server, inside: string[], unseen: string[] = []) {
  const company = await server.addCompany()
  const { admin } = company
  const workers = await Promise.all(
    [...inside, ...unseen].map((fullName) => company.addWorker({ fullName })),
  )
  const crew = Object.fromEntries(workers.map((worker) => [worker.fullName, worker]))
  const site = await company.addSite(workers)
  const scan = (name: string, minutesAgo = 0) =>
    crew[name].api.post("/attendance", checkInBody(site, { checkInAt: hoursAgo(minutesAgo / 60) }))
  const visits = {}
  for (const name of inside) visits[name] = await scan(name, 120)

  async function addWarden(label: string, clockErrorMs = 0) {
    const { link, api } = await linkTo(admin, site, { label, canSignIn: true })
    const warden = Object.assign(wardenPhone(server.url, api.bearer), { link })
    warden.device.clockErrorMs = clockErrorMs
    await warden.sync()
    return warden
  }
  const reports = async () => (await admin.get(`/admin/sites/${site.id}/roll-calls`)).items
  return { admin, site, crew, visits, scan, addWarden, reports }
}

export const statusesIn = ({ report }) =>
  Object.fromEntries(report.people.map(({ fullName, status }) => [fullName, status]))
