import { DAY_MS } from "@cwc/domain"
import { eq, lt, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { staff, staffTokens } from "../db/schema/staff"
import { fromNow } from "../jobs/from-now"
import type { Sweep } from "../jobs/sweeps"
import { newSecret, sha256Hex } from "../secrets"

export const STAFF_TOKEN_DAYS = 30

/** Signs one browser in as one member of staff. Only the system's role may do this. */
export async function issueStaffToken(
  system: Db,
  { id, companyId }: { id: string; companyId: string },
): Promise<string> {
  const token = newSecret("cwc-staff-")
  await system.insert(staffTokens).values({
    tokenHash: sha256Hex(token),
    companyId,
    staffId: id,
    expiresAt: fromNow(STAFF_TOKEN_DAYS * DAY_MS),
  })
  await system
    .update(staff)
    .set({ lastSignedInAt: sql`now()` })
    .where(eq(staff.id, id))
  return token
}

export const staffTokenSweep: Sweep = {
  name: "staff tokens",
  everyMs: DAY_MS,
  async run(transact) {
    await transact((db) => db.delete(staffTokens).where(lt(staffTokens.expiresAt, sql`now()`)))
  },
}
