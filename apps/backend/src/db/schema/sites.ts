import type { AgreementTranslations, Boundary, PpeItem } from "@cwc/domain"
import { sql } from "drizzle-orm"
import type { AnyPgColumn, ForeignKeyBuilder } from "drizzle-orm/pg-core"
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { companyColumns, instant, ownedReference } from "../columns"
import {
  ownerMay,
  allow,
  companyRows,
  managedSiteRows,
  payrollMay,
  policies,
  scopedSite,
  scopedSites,
  workersMayRead,
  wardenSiteRows,
  workerMay,
} from "../policies"
import { companies } from "./companies"
import { documents } from "./documents"
import { belongsToWorker } from "./workers"

export const sites = pgTable(
  "sites",
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    /** A phone with an old list of sites may still show one of these. */
    formerNames: text().array().notNull().default([]),
    requiredPpe: text().array().$type<PpeItem[]>().notNull().default([]),
    assemblyPoint: text(),
    boundary: jsonb().$type<Boundary>().notNull(),
    agreementVersion: integer().notNull(),
    deactivatedAt: instant(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [
    unique().on(t.companyId, t.id),
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert", "update"),
      allow("site_manager", sql`${companyRows} and id = any(${scopedSites})`, "select", "update"),
      payrollMay("select"),
      allow("warden", sql`id = ${scopedSite}`, "select"),
    ),
  ],
)

export const siteColumns = { ...companyColumns, siteId: uuid().notNull() }

export function belongsToSite(t: Record<"companyId" | "siteId", AnyPgColumn>): ForeignKeyBuilder {
  return ownedReference([t.companyId, t.siteId], [sites.companyId, sites.id])
}

/** Append-only: a declaration must always lead back to the words agreed. */
export const siteAgreements = pgTable(
  "site_agreements",
  {
    ...siteColumns,
    version: integer().notNull(),
    text: text().notNull(),
    translations: jsonb().$type<AgreementTranslations>().notNull().default({}),
  },
  (t) => [
    primaryKey({ columns: [t.siteId, t.version] }),
    belongsToSite(t),
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert"),
      allow("site_manager", managedSiteRows, "select", "insert"),
    ),
  ],
)

/** The token is kept, not only its hash, because the poster must be printable again. */
export const gateCodes = pgTable(
  "gate_codes",
  {
    tokenSha256: text().primaryKey(),
    token: text().notNull(),
    ...siteColumns,
    withdrawnAt: instant(),
  },
  (t) => [
    uniqueIndex()
      .on(t.siteId)
      .where(sql`withdrawn_at is null`),
    belongsToSite(t),
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert", "update"),
      allow("site_manager", managedSiteRows, "select", "insert", "update"),
    ),
  ],
)

export const siteWorkers = pgTable(
  "site_workers",
  {
    ...siteColumns,
    workerId: uuid().notNull(),
    withdrawnAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.workerId, t.siteId] }),
    index().on(t.siteId),
    belongsToSite(t),
    belongsToWorker(t),
    ...policies(
      workerMay("select"),
      ownerMay("select", "insert", "update"),
      allow("site_manager", managedSiteRows, "select", "insert", "update"),
      allow("warden", wardenSiteRows, "select"),
    ),
  ],
)

export const siteRams = pgTable(
  "site_rams",
  {
    ...siteColumns,
    documentId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.siteId, t.documentId] }),
    belongsToSite(t),
    ownedReference([t.companyId, t.documentId], [documents.companyId, documents.id]),
    ...policies(
      workersMayRead(),
      ownerMay("select", "insert", "delete"),
      allow("site_manager", managedSiteRows, "select", "insert", "delete"),
    ),
  ],
)
