import { isDeepStrictEqual } from "node:util"
import type { Action } from "@/services/queue/action"
import type { TestWorker } from "../support/backend"
import type { Sample } from "../support/sample-actions"
import type { Wire } from "./wire"

/** One call of `add`. It stays "unknown" if the app was killed before it answered. */
export interface Entry extends Sample {
  worker: TestWorker
  shownAs: "saved" | "not saved" | "unknown"
  dismissed?: boolean
}

export const entryFor = (ledger: Entry[], { clientId, payload }: Action) =>
  ledger.find(
    ({ action }) => action.clientId === clientId && isDeepStrictEqual(action.payload, payload),
  )

const wasRefused = ({ action }: Entry, wire: Wire) =>
  [action.clientId, ...action.files.map(({ id }) => id)].some((id) => wire.refusedIds.has(id))

const nameOf = ({ action }: Entry) => `${action.kind} ${action.clientId}`

/** Holds one worker's records on the server, and what is left in their queue, against the ledger. */
export function deliveryProblems(ledger: Entry[], facts: string[], left: Action[], wire: Wire) {
  const problems: string[] = []
  const sendable = ledger.filter(({ shownAs }) => shownAs !== "not saved")
  for (const held of new Set(facts)) {
    if (facts.indexOf(held) !== facts.lastIndexOf(held)) problems.push(`stored twice: ${held}`)
    if (!sendable.some((entry) => entry.facts.includes(held)))
      problems.push(`stored, but never saved by this worker: ${held}`)
  }

  const notAccepted = left.filter(({ refused }) => refused).map((held) => entryFor(ledger, held))
  const isSettled = (entry: Entry) =>
    entry.facts.every((expected) => facts.includes(expected)) ||
    (wasRefused(entry, wire) && (entry.dismissed || notAccepted.includes(entry)))
  for (const [index, entry] of sendable.entries()) {
    // A refused action may have been replaced by a later one under its clientId.
    const versions = sendable
      .slice(index)
      .filter(({ action }) => action.clientId === entry.action.clientId)
    if (entry.shownAs === "saved" && !versions.some(isSettled))
      problems.push(`lost: ${nameOf(entry)}`)
  }
  return problems
}

function laneOf(route: string) {
  if (route.startsWith("/attendance")) return "attendance"
  return route === "/declarations" ? "gate-signature" : "other"
}

export function orderProblems(ledger: Entry[], wire: Wire, progressWasLost: boolean) {
  const latest: Record<string, number> = {}
  return [...wire.accepted].flatMap((write) => {
    const [route, clientId] = write.split(" ")
    const lane = laneOf(route)
    const index = ledger.findIndex(({ action }) => action.clientId === clientId)
    if (index < 0 || wasRefused(ledger[index], wire)) return []
    // A check-in that must repeat its first request rejoins the signatures behind later ones.
    if (lane === "gate-signature" && progressWasLost) return []
    if (index < latest[lane]) return [`out of order: ${nameOf(ledger[index])} at ${route}`]
    latest[lane] = index
    return []
  })
}

/** Only what is under "Not accepted" may stay on disk, and that must be whole. */
export function diskProblems(names: string[], left: Action[]) {
  const strays = names.filter(
    (name) => !left.some(({ clientId }) => name.split("/")[2] === clientId),
  )
  const missing = left
    .flatMap(({ attachments }) => attachments)
    .filter(({ id }) => !names.some((name) => name.includes(id)))
  return [
    ...strays.map((name) => `left on disk: ${name}`),
    ...missing.map(({ id }) => `missing from disk: file ${id}`),
  ]
}
