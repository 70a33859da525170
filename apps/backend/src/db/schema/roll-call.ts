import type { ListedPerson, MarkContent } from "@cwc/domain"
import { getTableName, type SQL, sql } from "drizzle-orm"
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  jsonb,
  type PgPolicy,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../columns"
import {
  allow,
  companyRows,
  managedSiteRows,
  ownerMay,
  policies,
  wardenSiteRows,
  workerMay,
} from "../policies"
import { belongsToSite, siteColumns } from "./sites"
import { belongsToWorker } from "./workers"

type Commands = Parameters<typeof ownerMay>

const siteStaffMay = (...commands: Commands): PgPolicy[] => [
  ...ownerMay(...commands),
  ...allow("site_manager", managedSiteRows, ...commands),
]
const wardenRows = sql`${companyRows} and ${wardenSiteRows}`
const wardenMay = (...commands: Commands): PgPolicy[] => allow("warden", wardenRows, ...commands)

type OfSite = Record<"companyId" | "siteId", AnyPgColumn>

/** Phones choose these ids, so they are unique, and can be cited, only within one site. */
function partOf(
  parent: OfSite & { id: AnyPgColumn },
  t: OfSite,
  id: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(id.table)}_${id.name}_fk`,
    columns: [t.siteId, id, t.companyId],
    foreignColumns: [parent.siteId, parent.id, parent.companyId],
  }).onDelete("cascade")
}

export const rollCallLinks = pgTable(
  "roll_call_links",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...siteColumns,
    secretHash: text().notNull().unique(),
    label: text(),
    issuedBy: text(),
    canSignIn: boolean().notNull().default(false),
    lastOpenedAt: instant(),
    expiresAt: instant().notNull(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    index().on(t.siteId),
    belongsToSite(t),
    ...policies(
      siteStaffMay("select", "insert", "update", "delete"),
      allow("warden", wardenSiteRows, "select"),
    ),
  ],
)

const notErased = (rows: SQL): SQL => sql`${rows} and full_name <> ''`

/**
 * One row for each visit. Its id is the clientId of the arrival. Erasing a visit leaves a blank row
 * that no caller can read, so that a phone which sends the arrival again can't bring the name back.
 */
export const visitors = pgTable(
  "visitors",
  {
    id: uuid().notNull(),
    ...siteColumns,
    fullName: text().notNull(),
    organisation: text(),
    arrivedAt: instant().notNull(),
    enteredBy: text().notNull(),
    leftAt: instant(),
    signedOutBy: text(),
  },
  (t) => [
    primaryKey({ columns: [t.siteId, t.id, t.companyId] }),
    index().on(t.siteId, t.leftAt),
    index().on(t.siteId, t.arrivedAt),
    check("visitors_leave_after_arriving", sql`left_at >= arrived_at`),
    belongsToSite(t),
    ...policies(
      ownerMay("delete"),
      siteStaffMay("insert", "update"),
      wardenMay("insert", "update"),
      allow("owner", notErased(companyRows), "select"),
      allow("site_manager", notErased(managedSiteRows), "select"),
      allow("warden", notErased(wardenRows), "select"),
    ),
  ],
)

/** Append-only: every Start, tick and End. Roll calls are worked out from these, and not stored. */
export const rollCallMarks = pgTable(
  "roll_call_marks",
  {
    id: uuid().notNull(),
    ...siteColumns,
    /** The order of arrival. One site's writers share a lock, so none commits behind a later one. */
    position: bigint({ mode: "number" }).notNull(),
    startClientId: uuid().notNull(),
    at: instant().notNull(),
    by: text().notNull(),
    content: jsonb().$type<MarkContent>().notNull(),
    /** Whom a tick is about, so that it is erased with them. */
    workerId: uuid(),
    visitorId: uuid(),
    /** How many rows of roll_call_people were saved with this mark, if the list was saved. */
    listSize: integer(),
  },
  (t) => [
    primaryKey({ columns: [t.siteId, t.id, t.companyId] }),
    unique().on(t.siteId, t.position),
    index().on(t.siteId, t.at),
    index().on(t.workerId),
    index().on(t.visitorId),
    belongsToSite(t),
    belongsToWorker(t),
    partOf(visitors, t, t.visitorId),
    ...policies(siteStaffMay("select"), wardenMay("select", "insert"), workerMay("select")),
  ],
)

/** The list as it stood at a Start or an End, so that later changes don't rewrite the report. */
export const rollCallPeople = pgTable(
  "roll_call_people",
  {
    ...siteColumns,
    markId: uuid().notNull(),
    workerId: uuid(),
    visitorId: uuid(),
    person: jsonb().$type<ListedPerson>().notNull(),
  },
  (t) => [
    index().on(t.markId),
    index().on(t.workerId),
    index().on(t.visitorId),
    belongsToWorker(t),
    partOf(rollCallMarks, t, t.markId),
    partOf(visitors, t, t.visitorId),
    ...policies(siteStaffMay("select"), wardenMay("insert"), workerMay("select")),
  ],
)

/** When each phone in a roll call was last heard, so that the others know whose ticks they lack. */
export const rollCallPhones = pgTable(
  "roll_call_phones",
  {
    id: uuid().notNull(),
    ...siteColumns,
    name: text().notNull(),
    lastHeardAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.siteId, t.id] }),
    belongsToSite(t),
    ...policies(wardenMay("select", "insert", "update", "delete")),
  ],
)
