import { type StaffAccess, staffAccessSchema } from "@cwc/domain"
import type * as z from "zod"
import type { Db } from "../db/database"
import { sites } from "../db/schema/sites"
import { Refusal } from "../http/refusals"
import { requireIds } from "../http/require-ids"

export const askedAccessSchema = staffAccessSchema.partial({ siteIds: true })

/** Checks the role and sites that an owner asked to give a person or a key. */
export async function checkAccess(
  db: Db,
  { role, siteIds = [] }: z.infer<typeof askedAccessSchema>,
): Promise<StaffAccess> {
  if (role === "site_manager" && siteIds.length === 0) {
    throw new Refusal("invalid", "Choose at least one site for a site manager.")
  }
  // Ignoring the sites would give wider access than was asked for.
  if (role !== "site_manager" && siteIds.length > 0) {
    throw new Refusal("invalid", "Only a site manager can be limited to some sites.")
  }
  await requireIds(db, "site", sites.id, siteIds)
  return { role, siteIds: [...new Set(siteIds)] }
}
