import type { ArrivalRequest, DepartureRequest, Mark, MarksUpdate, PeopleUpdate } from "@cwc/domain"
import { newId } from "./ids"

export interface UnsentMark {
  /** Dated by the server's clock, as this phone reckoned it. */
  mark: Mark
  phoneAt: string
  lastHeardAt?: string
}

export type GateRequest =
  | { path: "arrivals"; body: ArrivalRequest }
  | { path: "departures"; body: DepartureRequest }

/** Kept after it is accepted, until a list that holds it has arrived. */
export type GateEntry = GateRequest & { madeAt: string; accepted?: boolean }

export interface RefusedEntry {
  entry: GateEntry
  reason: string
}

/** What one link keeps. Each part has its own key, so that a tap never rewrites the whole list. */
export interface Saved {
  list: Omit<PeopleUpdate, "now"> | null
  shared: { cursor?: string; marks: Mark[]; others: NonNullable<MarksUpdate["others"]> }
  unsentMarks: UnsentMark[]
  gateEntries: GateEntry[]
  refusedEntries: RefusedEntry[]
  holder: { phoneId: string; name?: string }
  /** Times are by the server's clock. */
  contact: {
    /** What to add to this phone's clock to get the server's. */
    offsetMs: number
    /** Used in its place while this phone's clock is plainly wrong. */
    guessedOffsetMs?: number
    listAt: number
    /** The roll call that the list was fetched for. */
    listAlarmAt?: string
    marksAt: number
  }
}

export function nothingSaved(): Saved {
  return {
    list: null,
    shared: { marks: [], others: [] },
    unsentMarks: [],
    gateEntries: [],
    refusedEntries: [],
    holder: { phoneId: newId() },
    contact: { offsetMs: 0, listAt: 0, marksAt: 0 },
  }
}
