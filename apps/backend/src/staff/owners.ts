import { and, eq, isNotNull } from "drizzle-orm"
import type { Db } from "../db/database"
import { lockRecord } from "../db/locks"
import { adminKeys, staff } from "../db/schema/staff"
import { Refusal } from "../http/refusals"

export async function ownerAddresses(db: Db, companyId: string): Promise<string[]> {
  const owners = await db
    .select({ email: staff.email })
    .from(staff)
    .where(and(eq(staff.companyId, companyId), eq(staff.role, "owner")))
  return owners.map(({ email }) => email)
}

/**
 * The ways into a company as its owner, weakest first. A key can be lost. Someone who has never
 * signed in doesn't count, since their address may be mistyped.
 */
const WAYS_IN = ["none", "key", "person"] as const

async function bestWayIn(db: Db): Promise<(typeof WAYS_IN)[number]> {
  const isProvenOwner = and(eq(staff.role, "owner"), isNotNull(staff.lastSignedInAt))
  if ((await db.$count(staff, isProvenOwner)) > 0) return "person"
  return (await db.$count(adminKeys, eq(adminKeys.role, "owner"))) > 0 ? "key" : "none"
}

/** Makes a change to staff or keys, unless the company would lose its last owner by it. */
export async function keepingAnOwner<T>(
  db: Db,
  companyId: string,
  change: () => Promise<T>,
): Promise<T> {
  // Two owners could otherwise remove each other at the same moment.
  await lockRecord(db, companyId)
  const before = await bestWayIn(db)
  const result = await change()
  if (WAYS_IN.indexOf(await bestWayIn(db)) < WAYS_IN.indexOf(before)) {
    throw new Refusal(
      "wrong_state",
      "A company can't lose its last owner. Invite another owner, and have them sign in first.",
    )
  }
  return result
}
