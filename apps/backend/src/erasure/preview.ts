import { KEEPABLE_RECORDS } from "@cwc/domain"
import { and, eq, isNull, type SQL } from "drizzle-orm"
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core"
import * as z from "zod"
import type { Db } from "../db/database"
import { attendance, declarations } from "../db/schema/attendance"
import { certifications } from "../db/schema/certifications"
import { documentSignatures } from "../db/schema/documents"
import { claimReceipts, claims, payPeriods } from "../db/schema/pay"
import { workerTokens } from "../db/schema/workers"
import { unsettledClaim, unsettledPeriod } from "../pay/unsettled"
import { hasPosition } from "../retention/removals"
import type { WorkerRecord } from "../workers/records"

export type WorkerTable = PgTable & { workerId: AnyPgColumn }

const OBSTACLES = {
  active: "This worker hasn't asked for deletion. Deactivate them first.",
  on_site: "This worker is on a fire roll call. Check them out first.",
  unsettled_hours:
    "This worker has hours that are not settled. Mark them paid, or void them, first.",
  unsettled_claims: "This worker has claims that are not settled. Pay or reject them first.",
} as const
type Obstacle = keyof typeof OBSTACLES
const OBSTACLE_CODES = Object.keys(OBSTACLES) as Obstacle[]

const COUNTED = [
  { kind: "visits", keptWith: "safety", table: attendance },
  { kind: "declarations", keptWith: "safety", table: declarations },
  { kind: "signedDocuments", keptWith: "safety", table: documentSignatures },
  { kind: "certifications", keptWith: "safety", table: certifications },
  { kind: "payPeriods", keptWith: "pay", table: payPeriods },
  { kind: "claims", keptWith: "pay", table: claims },
  { kind: "receipts", keptWith: "pay", table: claimReceipts },
  { kind: "positions", keptWith: null, table: attendance },
  { kind: "phones", keptWith: null, table: workerTokens },
] as const

export const erasurePreviewSchema = z
  .object({
    obstacles: z
      .array(z.object({ code: z.enum(OBSTACLE_CODES), message: z.string() }))
      .describe("Erasure is refused until this is empty."),
    records: z.array(
      z.object({
        kind: z.enum(COUNTED.map(({ kind }) => kind)),
        count: z.int(),
        keptWith: z.enum(KEEPABLE_RECORDS).nullable().describe("Null for what always goes."),
      }),
    ),
  })
  .meta({ id: "ErasurePreview" })
type Preview = z.infer<typeof erasurePreviewSchema>

export async function findObstacles(db: Db, worker: WorkerRecord): Promise<Preview["obstacles"]> {
  const has = async (table: WorkerTable, which: SQL): Promise<boolean> =>
    (await db.$count(table, and(eq(table.workerId, worker.id), which))) > 0
  const stands: Record<Obstacle, boolean> = {
    active: worker.active && !worker.deletionRequestedAt,
    on_site: await has(attendance, isNull(attendance.checkOutAt)),
    unsettled_hours: await has(payPeriods, unsettledPeriod),
    unsettled_claims: await has(claims, unsettledClaim),
  }
  return OBSTACLE_CODES.filter((code) => stands[code]).map((code) => ({
    code,
    message: OBSTACLES[code],
  }))
}

export async function previewErasure(db: Db, worker: WorkerRecord): Promise<Preview> {
  const records: Preview["records"] = []
  for (const { kind, keptWith, table } of COUNTED) {
    const which = and(eq(table.workerId, worker.id), kind === "positions" ? hasPosition : undefined)
    records.push({ kind, keptWith, count: await db.$count(table, which) })
  }
  return { obstacles: await findObstacles(db, worker), records }
}
