import { formatDate, type HoursEntry, hoursEntrySchema, totalHours } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { hoursEntries, type payPeriods } from "../db/schema/pay"
import { sites } from "../db/schema/sites"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"

const MAX_ENTRIES = 400
const HOURS_IN_A_DAY = 24

type Period = typeof payPeriods.$inferSelect

export const entryListSchema = z
  .array(hoursEntrySchema)
  .max(MAX_ENTRIES, `A period can have at most ${MAX_ENTRIES} entries.`)

function requirePossibleHours({ start, end }: Period, entries: HoursEntry[]): void {
  for (const date of new Set(entries.map((entry) => entry.date))) {
    if (date < start || date > end) {
      const dates = `${formatDate(start)} to ${formatDate(end)}`
      throw new Refusal("invalid", `${formatDate(date)} is outside the period, ${dates}.`)
    }
    if (totalHours(entries.filter((entry) => entry.date === date)) > HOURS_IN_A_DAY) {
      const message = `The hours for ${formatDate(date)} add up to more than ${HOURS_IN_A_DAY}.`
      throw new Refusal("invalid", message)
    }
  }
}

export async function replaceHours(db: Db, period: Period, entries: HoursEntry[]): Promise<void> {
  requirePossibleHours(period, entries)
  await requireIds(
    db,
    "site",
    sites.id,
    entries.map((entry) => entry.siteId),
  )
  const { id: periodId, companyId, workerId } = period
  await db.delete(hoursEntries).where(eq(hoursEntries.periodId, periodId))
  const rows = entries.map((entry, position) => ({
    ...entry,
    companyId,
    workerId,
    periodId,
    position,
  }))
  if (rows.length > 0) await db.insert(hoursEntries).values(rows)
}
