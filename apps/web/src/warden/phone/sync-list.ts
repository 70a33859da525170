import type { PeopleUpdate } from "@cwc/domain"
import { type Api, isDeadLink, Refused } from "./api"
import { noteContact } from "./contact"
import { fateOf, peopleIn, personIdOf, toSendAgain } from "./gate-entries"
import type { GateEntry } from "./saved"
import type { Store } from "./store"
import type { View } from "./view"

const without = (entries: GateEntry[], unwanted: GateEntry[]): GateEntry[] =>
  entries.filter(({ body }) => !unwanted.some((one) => one.body.clientId === body.clientId))

/** If the server has these after all, it changes nothing. */
export function enterAgain(store: Store, isWanted: (entry: GateEntry) => boolean): void {
  const { listedEntries, contact } = store.read()
  const again = listedEntries.filter(isWanted).map((one) => toSendAgain(one, contact.offsetMs))
  if (again.length === 0) return
  store.update("gateEntries", (all) => [...again, ...all])
  store.update("listedEntries", (all) => without(all, again))
}

async function sendEntry(store: Store, api: Api, entry: GateEntry): Promise<void> {
  try {
    await api.post(entry.path, entry.body)
    store.update("gateEntries", (all) =>
      all.map((one) =>
        one.body.clientId === entry.body.clientId ? { ...one, accepted: true } : one,
      ),
    )
  } catch (error) {
    if (!(error instanceof Refused) || isDeadLink(error)) throw error
    // A repeat is refused when its person has been erased, which needs nothing from the warden.
    if (!entry.again)
      store.update("refusedEntries", (all) => [...all, { entry, reason: error.message }])
    store.update("gateEntries", (all) => without(all, [entry]))
  }
}

async function sendEntries(store: Store, api: Api): Promise<void> {
  for (const entry of store.read().gateEntries)
    if (!entry.accepted) await sendEntry(store, api, entry)
}

/** Keeps each person's latest entry while the list shows it, and repeats it once if the list doesn't. */
function checkEntries(store: Store, accepted: GateEntry[], now: number): void {
  store.reload(["listedEntries"])
  const { list, listedEntries } = store.read()
  const entries = [...listedEntries, ...accepted]
  if (entries.length === 0) return
  const people = peopleIn(list)
  const latest = [...new Map(entries.map((entry) => [personIdOf(entry), entry])).values()]
  enterAgain(store, (entry) => latest.includes(entry) && fateOf(entry, people, now) === "lacking")
  store.update("listedEntries", () => latest.filter((one) => fateOf(one, people, now) === "shown"))
  if (accepted.length > 0) store.update("gateEntries", (all) => without(all, accepted))
}

async function fetchList(store: Store, api: Api, alarmAt: string | undefined): Promise<void> {
  const { list, gateEntries, contact } = store.read()
  const held = list?.parts ?? []
  const versions = held.map(({ version }) => version).join(".")
  const answer = await api.get<PeopleUpdate>("people", {
    alarmAt,
    held: versions,
    stamp: contact.listStamp,
  })
  store.reload(["list"])
  // Another tab has had an answer meanwhile, which may be the newer.
  if (store.read().list !== list) return

  const { now, site, link, stamp, parts: changed } = answer.body
  if (
    changed.length > 0 ||
    JSON.stringify([site, link]) !== JSON.stringify([list?.site, list?.link])
  ) {
    const kept = held.filter(({ index }) => !changed.some((part) => part.index === index))
    store.update("list", () => ({ site, link, parts: [...kept, ...changed] }))
    // Saves the phone's id, so that after a reload it isn't taken for another warden.
    store.update("holder", (holder) => holder)
  }
  const accepted = gateEntries.filter((entry) => entry.accepted)
  noteContact(store, answer, { listAt: Date.parse(now), listAlarmAt: alarmAt, listStamp: stamp })
  checkEntries(store, accepted, Date.parse(now))
  store.report({ linkDead: false, listUnreachable: false })
}

/** Sends sign-ins and sign-outs, then fetches what has changed in the list. */
export async function syncList(store: Store, api: Api, view: () => View): Promise<void> {
  // They are tried again next time, and mustn't keep the list from being refreshed.
  await sendEntries(store, api).catch(() => {})
  await fetchList(store, api, view().rollCall?.startedAt).catch((error: unknown) => {
    store.report({ listUnreachable: true })
    throw error
  })
}
