import { idSchema, type StaffRole } from "@cwc/domain"
import { and, eq, isNotNull, isNull, not, type SQL, sql } from "drizzle-orm"
import * as z from "zod"
import { eqIfGiven, idArray } from "../db/filters"
import { deletionRequests, workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { invitationState, invitationStateSchema } from "./invitation"
import { openDeletionRequest } from "./records"
import { hasEveryWord, searchSchema } from "./search"
import type { StaffCaller } from "./views"

const flagSchema = z.stringbool("Give true or false.").optional()

export const workerFiltersSchema = z.object({
  search: searchSchema.describe(
    "Words to find in the name, the trade or, for an owner, the address.",
  ),
  active: flagSchema,
  siteId: idSchema.optional().describe("Lists that site's crew."),
  invitationState: invitationStateSchema.optional(),
  signedIn: flagSchema.describe("false lists those who have never signed in."),
  deletionRequested: flagSchema.describe("true lists only those with a deletion request pending."),
  erased: flagSchema.describe("true lists, instead, erased workers who have records kept."),
})
type WorkerFilters = z.infer<typeof workerFiltersSchema>

/** Filtering by a field would reveal it. */
const CLOSED_FILTERS: Record<StaffRole, (keyof WorkerFilters)[]> = {
  owner: [],
  site_manager: ["deletionRequested", "erased"],
  payroll: ["deletionRequested", "erased", "siteId", "invitationState", "signedIn"],
}

const hasAskedForDeletion = sql`exists (select from ${deletionRequests} where ${openDeletionRequest})`

function matches(search: string, role: StaffRole): SQL {
  const { fullName, trade, email } = workers
  const fields = role === "owner" ? [fullName, trade, email] : [fullName, trade]
  return hasEveryWord(fields, search)
}

function inCrewOf(siteIds: readonly string[]): SQL {
  return sql`${workers.id} in (select crew.worker_id from site_workers crew
    where crew.site_id = any(${idArray(siteIds)}) and crew.withdrawn_at is null)`
}

function is(condition: SQL, wanted: boolean | undefined): SQL | undefined {
  if (wanted === undefined) return undefined
  return wanted ? condition : not(condition)
}

/** The workers on the caller's list who pass these filters. */
export function listedWorkers(caller: StaffCaller, filters: WorkerFilters): SQL | undefined {
  const closed = CLOSED_FILTERS[caller.role].find((name) => filters[name] !== undefined)
  if (closed) throw new Refusal("forbidden", `Your role can't filter by ${closed}.`)
  return and(
    eq(workers.companyId, caller.companyId),
    caller.role === "site_manager" ? inCrewOf(caller.siteIds) : undefined,
    filters.siteId ? inCrewOf([filters.siteId]) : undefined,
    filters.search ? matches(filters.search, caller.role) : undefined,
    eqIfGiven(invitationState, filters.invitationState),
    is(isNull(workers.deactivatedAt), filters.active),
    is(isNotNull(workers.firstSignedInAt), filters.signedIn),
    is(hasAskedForDeletion, filters.deletionRequested),
    is(isNotNull(workers.erasedAt), filters.erased ?? false),
  )
}
