import { formatDate, HOURS_IN_A_DAY, type HoursEntry, hoursEntrySchema, hoursOn } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { hoursEntries } from "../db/schema/pay"
import { sites } from "../db/schema/sites"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"
import type { Dates } from "./new-periods"

const MAX_ENTRIES = 400

export const entryListSchema = z
  .array(hoursEntrySchema)
  .max(MAX_ENTRIES, `A period can have at most ${MAX_ENTRIES} entries.`)

export async function requirePossibleHours(
  db: Db,
  { start, end }: Dates,
  entries: HoursEntry[],
): Promise<void> {
  for (const date of new Set(entries.map((entry) => entry.date))) {
    if (date < start || date > end) {
      const dates = `${formatDate(start)} to ${formatDate(end)}`
      throw new Refusal("invalid", `${formatDate(date)} is outside the period, ${dates}.`)
    }
    if (hoursOn(date, entries) > HOURS_IN_A_DAY) {
      const message = `The hours for ${formatDate(date)} add up to more than ${HOURS_IN_A_DAY}.`
      throw new Refusal("invalid", message)
    }
  }
  await requireIds(
    db,
    "site",
    sites.id,
    entries.map((entry) => entry.siteId),
  )
}

export async function replaceHours(
  db: Db,
  { companyId, workerId, periodId }: Record<"companyId" | "workerId" | "periodId", string>,
  entries: HoursEntry[],
): Promise<void> {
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
