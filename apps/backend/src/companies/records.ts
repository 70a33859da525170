import { lineSchema } from "@cwc/domain"
import { type Db, onlyRow } from "../db/database"
import { companies } from "../db/schema/companies"

export const companyNameSchema = lineSchema("the company's name", 120)

/** Row policies show a caller only their own company. */
export async function readOwnCompany(db: Db): Promise<{ id: string; name: string }> {
  return onlyRow(await db.select({ id: companies.id, name: companies.name }).from(companies))
}
