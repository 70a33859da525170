import { idSchema } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import * as z from "zod"
import { logAccess } from "../access-log/log-access"
import type { Db } from "../db/database"
import { workers } from "../db/schema/workers"
import { defineRoute, filePartSchema } from "../http/route"
import { NO_INVITE_LINK } from "../workers/invitation"
import { IMPORT_LIMITS, type ListedWorker } from "./crew-list"
import { readApart } from "./read-apart"

const outcomeSchema = z.enum(["added", "exists", "deactivated", "duplicate", "invalid"])

const importedRowSchema = z
  .object({
    line: z.int().describe("The line of a CSV file, or the row of a sheet, counting from 1."),
    values: z.object({
      fullName: z.string(),
      email: z.string(),
      trade: z.string(),
      requiredCertTypes: z.array(z.string()),
    }),
    outcome: outcomeSchema.describe("In a dry run, what would happen."),
    message: z.string().nullable().describe("Why the row is not added."),
    workerId: idSchema.nullable(),
  })
  .meta({ id: "ImportedRow" })
type ImportedRow = z.infer<typeof importedRowSchema>

/** Gives the ids of those added. The first row with an address wins, unless a worker has it. */
async function addWorkers(db: Db, companyId: string, listed: ListedWorker[]): Promise<string[]> {
  const sound = listed.flatMap(({ values, fault }) => (fault ? [] : values))
  // One JSON value, because building a statement of thousands of rows would stall other requests.
  const added = db.$with("added", { id: sql<string>`id`.as("id") }).as(sql`
    insert into ${workers} (company_id, invite_token_hash, full_name, email, trade, required_cert_types)
    select ${companyId}::uuid, ${NO_INVITE_LINK}, *
    from json_to_recordset(${JSON.stringify(sound)}::text::json)
      as listed ("fullName" text, email text, trade text, "requiredCertTypes" text[])
    on conflict do nothing returning id`)
  return (await db.with(added).select().from(added)).map(({ id }) => id)
}

async function decideOutcomes(
  db: Db,
  companyId: string,
  listed: ListedWorker[],
  justAdded: ReadonlySet<string>,
): Promise<ImportedRow[]> {
  const addresses = listed.flatMap(({ values, fault }) => (fault ? [] : values.email))
  const known = await db
    .select({ id: workers.id, email: workers.email, deactivatedAt: workers.deactivatedAt })
    .from(workers)
    .where(
      and(
        eq(workers.companyId, companyId),
        sql`${workers.email} = any(${sql.param(addresses)}::text[])`,
      ),
    )
  const byAddress = new Map(known.map((worker) => [worker.email, worker]))
  const firstLines = new Map<string, number>()

  function decide({ line, values, fault }: ListedWorker): [ImportedRow["outcome"], string | null] {
    if (fault) return ["invalid", fault]
    const earlier = firstLines.get(values.email)
    if (earlier) return ["duplicate", `Line ${earlier} has the same address.`]
    firstLines.set(values.email, line)
    const worker = byAddress.get(values.email)
    if (!worker || justAdded.has(worker.id)) return ["added", null]
    return worker.deactivatedAt
      ? ["deactivated", "This address is a deactivated worker's. Reactivate them instead."]
      : ["exists", "A worker already has this address. Their details are left as they are."]
  }

  return listed.map((row) => {
    const [outcome, message] = decide(row)
    const workerId = row.fault ? null : (byAddress.get(row.values.email)?.id ?? null)
    return { line: row.line, values: row.values, outcome, message, workerId }
  })
}

const importWorkers = defineRoute({
  method: "POST",
  url: "/admin/workers/import",
  callers: ["owner"],
  operationId: "importWorkers",
  summary: "Add workers from a CSV or .xlsx file, or preview doing so. Mails nobody",
  maxFileBytes: IMPORT_LIMITS.fileBytes,
  body: z.object({
    file: filePartSchema,
    dryRun: z.stringbool("Give true or false.").describe("true previews, and adds nobody."),
  }),
  response: z
    .object({
      dryRun: z.boolean(),
      counts: z.record(outcomeSchema, z.int()),
      rows: z.array(importedRowSchema),
      ignoredColumns: z.array(z.string()),
      ignoredSheets: z.array(z.string()),
    })
    .meta({ id: "WorkerImport" }),
  async handle({ caller, body: { file, dryRun }, transact }) {
    const list = await readApart(file)
    return transact(async (db) => {
      const added = dryRun ? [] : await addWorkers(db, caller.companyId, list.rows)
      const rows = await decideOutcomes(db, caller.companyId, list.rows, new Set(added))
      const matched = rows.flatMap((row) => (row.outcome === "added" ? [] : (row.workerId ?? [])))
      await logAccess(db, caller, "profile.change", added)
      await logAccess(db, caller, "profile.read", matched)
      const counts = { added: 0, exists: 0, deactivated: 0, duplicate: 0, invalid: 0 }
      for (const { outcome } of rows) counts[outcome]++
      return { ...list, dryRun, counts, rows }
    })
  },
})

export const importRoutes = [importWorkers]
