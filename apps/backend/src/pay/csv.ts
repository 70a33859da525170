import type { Claim, Page, PayPeriod } from "@cwc/domain"
import { type PageQuery, pageQuerySchema } from "../db/paging"
import { type CsvColumns, csvDownload } from "../http/csv"
import type { Download } from "../http/download"
import type { Named } from "../workers/named-records"

interface Sheet<Row> {
  filename: string
  /** The record's id comes last, where the office reads it to tick what was paid. */
  columns: CsvColumns<Row>
}

export const HOURS_SHEET: Sheet<Named<PayPeriod>> = {
  filename: "hours.csv",
  columns: {
    Worker: (period) => period.fullName,
    Trade: (period) => period.trade,
    From: (period) => period.start,
    To: (period) => period.end,
    Hours: (period) => period.totalHours,
    State: (period) => period.state,
    Sites: (period) => [...new Set(period.entries.map((entry) => entry.siteName))].join(", "),
    "Worker id": (period) => period.workerId,
    "Period id": (period) => period.id,
  },
}

export const CLAIMS_SHEET: Sheet<Named<Claim>> = {
  filename: "claims.csv",
  columns: {
    Worker: (claim) => claim.fullName,
    Date: (claim) => claim.date,
    Category: (claim) => claim.category,
    "Amount (GBP)": (claim) => (claim.amountPence / 100).toFixed(2),
    Description: (claim) => claim.description,
    State: (claim) => claim.state,
    "Worker id": (claim) => claim.workerId,
    "Claim id": (claim) => claim.id,
  },
}

export async function pageOrCsv<Row, Query extends PageQuery & { format: "json" | "csv" }>(
  { filename, columns }: Sheet<Row>,
  query: Query,
  readPage: (query: Query) => Promise<Page<Row>>,
): Promise<Page<Row> | Download> {
  let page = await readPage(query)
  async function* batches(): AsyncGenerator<Row[]> {
    yield page.items
    while (page.nextCursor) {
      page = await readPage({ ...query, ...pageQuerySchema.parse({ cursor: page.nextCursor }) })
      yield page.items
    }
  }
  return query.format === "csv" ? csvDownload(filename, columns, batches()) : page
}
