import { type Claim, type PayPeriod, totalHours } from "@cwc/domain"
import { and, eq, getTableColumns, inArray, not } from "drizzle-orm"
import { type Db, onlyRow } from "../db/database"
import { oneRow, type PageWindow } from "../db/paging"
import { files } from "../db/schema/files"
import {
  claimDecisions,
  claimReceipts,
  claims,
  hoursEntries,
  payPeriods,
  periodSteps,
} from "../db/schema/pay"
import { sites } from "../db/schema/sites"
import { fileUrl } from "../files/urls"
import { groupBy } from "../group-by"
import { found } from "../http/refusals"
import { emptiedPeriod } from "./emptied"
import { claimHistory, periodHistory } from "./timeline"

export type ClaimRecord = Claim & { createdAt: string }

export async function readPayPeriods(db: Db, window: PageWindow): Promise<PayPeriod[]> {
  const rows = await db
    .select()
    .from(payPeriods)
    .where(and(window.where, not(emptiedPeriod)))
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const ids = rows.map((row) => row.id)
  // Steps before hours: if a correction lands in between, the revision shown is the stale one,
  // so nobody can confirm hours that they have not seen.
  const allSteps = await db
    .select()
    .from(periodSteps)
    .where(inArray(periodSteps.periodId, ids))
    .orderBy(periodSteps.position)
  const allEntries = await db
    .select({ ...getTableColumns(hoursEntries), siteName: sites.name })
    .from(hoursEntries)
    .innerJoin(sites, eq(sites.id, hoursEntries.siteId))
    .where(inArray(hoursEntries.periodId, ids))
    .orderBy(hoursEntries.date, hoursEntries.position)

  const stepsOf = groupBy(allSteps, (step) => step.periodId)
  const entriesOf = groupBy(allEntries, (entry) => entry.periodId)

  return rows.map((period) => {
    const steps = stepsOf(period.id)
    const entries = entriesOf(period.id).map(({ date, hours, siteId, siteName }) => ({
      date,
      hours,
      siteId,
      siteName,
    }))
    const { state, revision } = onlyRow(steps.slice(-1))
    return {
      ...period,
      entries,
      totalHours: totalHours(entries),
      state,
      revision,
      disputeReason: steps.findLast((step) => step.disputeReason)?.disputeReason ?? null,
      // A fresh dispute clears the note, which would otherwise read as the reply to it.
      adminNote: steps.findLast((step) => step.adminNote ?? step.disputeReason)?.adminNote ?? null,
      history: periodHistory(steps, entries),
    }
  })
}

export async function readPayPeriod(db: Db, id: string): Promise<PayPeriod> {
  return found(await readPayPeriods(db, oneRow(eq(payPeriods.id, id))))
}

export async function readClaims(db: Db, window: PageWindow): Promise<ClaimRecord[]> {
  const rows = await db
    .select()
    .from(claims)
    .where(window.where)
    .orderBy(...window.orderBy)
    .limit(window.limit)
  const ids = rows.map((row) => row.id)
  const allDecisions = await db
    .select()
    .from(claimDecisions)
    .where(inArray(claimDecisions.claimId, ids))
    .orderBy(claimDecisions.position)
  const allReceipts = await db
    .select({ claimId: claimReceipts.claimId, fileId: files.id, type: files.type })
    .from(claimReceipts)
    .innerJoin(files, eq(files.id, claimReceipts.fileId))
    .where(inArray(claimReceipts.claimId, ids))
    .orderBy(claimReceipts.position)

  const decisionsOf = groupBy(allDecisions, (decision) => decision.claimId)
  const receiptsOf = groupBy(allReceipts, (receipt) => receipt.claimId)
  return rows.map(({ submittedAt, ...claim }) => {
    const decisions = decisionsOf(claim.id)
    const receipts = receiptsOf(claim.id).map(({ fileId, type }) => ({
      url: fileUrl(fileId),
      type,
    }))
    return {
      ...claim,
      currency: "GBP",
      receipts,
      receiptUrls: receipts.map((receipt) => receipt.url),
      state: decisions.at(-1)?.state ?? "submitted",
      adminNote: decisions.findLast((decision) => decision.adminNote)?.adminNote ?? null,
      history: claimHistory(submittedAt, decisions),
    }
  })
}

export async function readClaim(db: Db, id: string): Promise<ClaimRecord> {
  return found(await readClaims(db, oneRow(eq(claims.id, id))))
}
