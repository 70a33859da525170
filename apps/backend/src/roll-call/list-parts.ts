import { createHash } from "node:crypto"
import { type ListedPerson, MINUTE_MS, type PeopleUpdate, WARDEN_HISTORY_MS } from "@cwc/domain"
import type { Db } from "../db/database"
import { readListChecksum } from "./list-checksum"
import { readPeople, workerIdsOf } from "./people"

const PART_COUNT = 32
const HASH_LENGTH = 8

const hashOf = (...values: unknown[]): string =>
  createHash("sha256").update(JSON.stringify(values)).digest("base64url").slice(0, HASH_LENGTH)

/** A version is a hash of its part, so any server can answer, and a removal is a change like any other. */
function splitById(people: ListedPerson[]): PeopleUpdate["parts"] {
  const parts = Array.from({ length: PART_COUNT }, (): ListedPerson[] => [])
  for (const person of people) parts[parseInt(person.id.slice(-2), 16) % PART_COUNT]?.push(person)
  return parts.map((part, index) => ({ index, version: hashOf(index, part), people: part }))
}

interface PartsQuery {
  alarmAt?: string
  held: string
  stamp?: string
}

/** The parts whose versions the phone lacks, and the workers who were read to find them. */
export async function readChangedParts(
  db: Db,
  siteId: string,
  { alarmAt, held, stamp }: PartsQuery,
  now: number,
): Promise<Pick<PeopleUpdate, "parts" | "stamp"> & { workerIds: string[] }> {
  const wanted = Math.min(alarmAt ? Date.parse(alarmAt) : now, now)
  const period = { from: Math.max(wanted, now - WARDEN_HISTORY_MS) }
  const heldVersions = held.split(".")
  // Read before the list, so that a change between the two is fetched again and never missed.
  const checksum = await readListChecksum(db, siteId, period)
  // Time alone changes the list too, as when someone becomes overdue.
  const minute = Math.floor(now / MINUTE_MS)
  const stampOf = (versions: string[]): string => hashOf(checksum, minute, alarmAt, versions.sort())
  if (stamp === stampOf(heldVersions)) return { parts: [], stamp, workerIds: [] }

  const people = await readPeople(db, siteId, period)
  const parts = splitById(people)
  return {
    parts: parts.filter(({ version }) => !heldVersions.includes(version)),
    stamp: stampOf(parts.map(({ version }) => version)),
    workerIds: workerIdsOf(people),
  }
}
