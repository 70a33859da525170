import type { StaffAccess } from "@cwc/domain"
import { and, eq, gt, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { adminKeys, staff, staffTokens } from "../db/schema/staff"
import type { Actor, NamedCaller } from "./callers"

const readHolder = prepared((db) => {
  const hash = sql.placeholder("hash")
  const person = db
    .select({
      id: staff.id,
      name: staff.fullName,
      issuedBy: sql<string | null>`null`,
      companyId: staff.companyId,
      role: staff.role,
      siteIds: staff.siteIds,
    })
    .from(staffTokens)
    .innerJoin(staff, eq(staff.id, staffTokens.staffId))
    .where(and(eq(staffTokens.tokenHash, hash), gt(staffTokens.expiresAt, sql`now()`)))
  const { id, name, issuedBy, companyId, role, siteIds } = adminKeys
  return db
    .select({ id, name, issuedBy, companyId, role, siteIds })
    .from(adminKeys)
    .where(eq(adminKeys.keyHash, hash))
    .unionAll(person)
})

function toCaller(holder: Actor & StaffAccess & { companyId: string }): NamedCaller {
  const { id, name, issuedBy, companyId, role, siteIds } = holder
  const actor = { id, name, issuedBy }
  return role === "site_manager" ? { role, companyId, siteIds, actor } : { role, companyId, actor }
}

/** Finds the key, or the signed-in member of staff, whose secret has this hash. */
export async function findStaff(system: Db, hash: string): Promise<NamedCaller | undefined> {
  const [holder] = await readHolder(system).execute({ hash })
  return holder && toCaller(holder)
}
