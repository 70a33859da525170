import { type Retention, RETENTION_KINDS, type RetentionKind, retentionSchema } from "@cwc/domain"
import { and, eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { retentionPeriods } from "../db/schema/retention"
import { defineRoute } from "../http/route"
import { cutOffFor, expiredRecords, EXPIRING_RECORDS, RETENTION_RULES } from "./rules"

// The least catches years typed as days, and outlasts a phone that is still to send a check-out.
const DAYS_HINT = "Give a whole number of days from 30 to 36,500."
const daysSchema = z.int(DAYS_HINT).min(30, DAYS_HINT).max(36_500, DAYS_HINT)

function forEachKind<T>(valueOf: (kind: RetentionKind) => T): Record<RetentionKind, T> {
  return Object.fromEntries(RETENTION_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<
    RetentionKind,
    T
  >
}

const SUGGESTED: Retention = { ...forEachKind(() => null), positions: 90 }

const settingsSchema = z
  .object({ days: retentionSchema, suggested: retentionSchema })
  .meta({ id: "RetentionSettings" })

async function readRetention(db: Db, companyId: string): Promise<Retention> {
  const chosen = await db
    .select()
    .from(retentionPeriods)
    .where(eq(retentionPeriods.companyId, companyId))
  return forEachKind((kind) => chosen.find((period) => period.kind === kind)?.days ?? null)
}

const showOwnRetention = defineRoute({
  method: "GET",
  url: "/me/retention",
  callers: ["worker"],
  operationId: "getMyRetention",
  summary: "How long my employer keeps each kind of record",
  response: retentionSchema,
  handle: ({ caller, transact }) => transact((db) => readRetention(db, caller.companyId)),
})

const showRetention = defineRoute({
  method: "GET",
  url: "/admin/retention",
  callers: ["owner"],
  operationId: "getRetention",
  summary: "How long each kind of record is kept",
  response: settingsSchema,
  handle: ({ caller, transact }) =>
    transact(async (db) => ({
      days: await readRetention(db, caller.companyId),
      suggested: SUGGESTED,
    })),
})

const previewRetention = defineRoute({
  method: "GET",
  url: "/admin/retention/preview",
  callers: ["owner"],
  operationId: "previewRetention",
  summary: "How many records these periods, in days, would delete now. Changes nothing",
  query: z.object(forEachKind(() => z.coerce.number(DAYS_HINT).pipe(daysSchema).optional())),
  response: z
    .object({
      items: z.array(
        z.object({
          kind: z.enum(RETENTION_KINDS),
          records: z.enum(EXPIRING_RECORDS),
          days: z.int(),
          before: z.string().describe("Records that ended before this instant would go."),
          count: z.int(),
        }),
      ),
    })
    .meta({ id: "RetentionPreview" }),
  handle: ({ caller, query, transact }) =>
    transact(async (db) => {
      const items = []
      for (const kind of RETENTION_KINDS) {
        const days = query[kind]
        if (days === undefined) continue
        const before = cutOffFor(days)
        for (const rule of RETENTION_RULES[kind]) {
          if (!rule.records) continue
          const count = await db.$count(rule.table, expiredRecords(rule, caller.companyId, before))
          items.push({ kind, records: rule.records, days, before, count })
        }
      }
      return { items }
    }),
})

const setRetention = defineRoute({
  method: "PATCH",
  url: "/admin/retention",
  callers: ["owner"],
  operationId: "setRetention",
  summary: "Set periods in days, or null for no limit. Older records go for good within an hour",
  body: z.strictObject(forEachKind(() => daysSchema.nullable().optional())),
  response: settingsSchema,
  handle: ({ caller: { companyId }, body, transact }) =>
    transact(async (db) => {
      for (const kind of RETENTION_KINDS) {
        const days = body[kind]
        if (days === null) {
          await db
            .delete(retentionPeriods)
            .where(and(eq(retentionPeriods.companyId, companyId), eq(retentionPeriods.kind, kind)))
        } else if (days !== undefined) {
          await db
            .insert(retentionPeriods)
            .values({ companyId, kind, days })
            .onConflictDoUpdate({
              target: [retentionPeriods.companyId, retentionPeriods.kind],
              set: { days },
            })
        }
      }
      return { days: await readRetention(db, companyId), suggested: SUGGESTED }
    }),
})

export const retentionRoutes = [showOwnRetention, showRetention, previewRetention, setRetention]
