import { eq } from "drizzle-orm"
import type { Db } from "../db/database"
import { adminKeys } from "../db/schema/companies"
import type { NamedCaller } from "./callers"

export async function findStaff(system: Db, hash: string): Promise<NamedCaller | undefined> {
  const [key] = await system.select().from(adminKeys).where(eq(adminKeys.keyHash, hash))
  if (!key) return undefined
  const { companyId } = key
  return { role: "owner", companyId, actor: { id: companyId, name: "Company key" } }
}
