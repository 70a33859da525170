import type { ArrivalRequest, DepartureRequest, Mark, MarksUpdate, PeopleUpdate } from "@cwc/domain"
import { newId } from "./ids"

export interface UnsentMark {
  /** Dated by the server's clock, as this phone reckoned it. */
  mark: Mark
  phoneAt: string
  lastHeardAt?: string
  /** The server once had it. It may be another warden's. */
  again?: true
}

export type GateRequest =
  | { path: "arrivals"; body: ArrivalRequest }
  | { path: "departures"; body: DepartureRequest }

export type GateEntry = GateRequest & {
  madeAt: string
  /** The stay that a departure ends. */
  stayKey?: string
  accepted?: boolean
  /** The server once had it. */
  again?: true
}

export interface RefusedEntry {
  entry: GateEntry
  reason: string
}

/** What one link keeps. Each part has its own key, so that a tap never rewrites the whole list. */
export interface Saved {
  list: Omit<PeopleUpdate, "now" | "stamp"> | null
  shared: { cursor?: string; marks: Mark[]; others: NonNullable<MarksUpdate["others"]> }
  unsentMarks: UnsentMark[]
  /** Each stays here until a list fetched after its acceptance has arrived. */
  gateEntries: GateEntry[]
  /** Then it moves here, in case the server is restored from a backup that lacks it. */
  listedEntries: GateEntry[]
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
    listStamp?: string
    marksAt: number
  }
}

export function nothingSaved(): Saved {
  return {
    list: null,
    shared: { marks: [], others: [] },
    unsentMarks: [],
    gateEntries: [],
    listedEntries: [],
    refusedEntries: [],
    holder: { phoneId: newId() },
    contact: { offsetMs: 0, listAt: 0, marksAt: 0 },
  }
}
