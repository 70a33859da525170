import type { Boundary, CheckInRequest, RamsShown, SiteTerms } from "@cwc/domain"
import { and, eq, gte, isNotNull, isNull, type SQL, sql } from "drizzle-orm"
import { isoTime } from "../clock"
import { type Db, onlyRow } from "../db/database"
import { isoText, jsonRow } from "../db/json-rows"
import { prepared } from "../db/prepared"
import { attendance } from "../db/schema/attendance"
import { documents } from "../db/schema/documents"
import { gateCodes, siteRams, sites, siteWorkers } from "../db/schema/sites"
import { deletionRequests, workers } from "../db/schema/workers"
import { sha256Hex } from "../secrets"
import { placeholders } from "./placeholders"
import { outlinesWhere, type VisitOutline } from "./visits"

/** All that bears on whether this worker may check in with this code. */
export interface Gate extends SiteTerms {
  siteId: string
  siteName: string
  formerNames: string[]
  fullName: string
  boundary: Boundary
  /** When the code, the assignment or the site was first withdrawn. */
  withdrawnAt: string | null
  deletionRequestedAt: string | null
}

const gateAsJson = jsonRow({
  siteId: sites.id,
  siteName: sites.name,
  formerNames: sites.formerNames,
  boundary: sites.boundary,
  agreementVersion: sites.agreementVersion,
  requiredPpe: sites.requiredPpe,
  rams: sql<RamsShown>`array(
    select json_build_object('documentId', ${siteRams.documentId}, 'version',
      (select ${documents.version} from ${documents} where ${documents.id} = ${siteRams.documentId}))
    from ${siteRams} where ${siteRams.siteId} = ${sites.id})`,
  fullName: sql<string>`(
    select ${workers.fullName} from ${workers} where ${workers.id} = ${siteWorkers.workerId})`,
  withdrawnAt: isoText(
    sql`least(${gateCodes.withdrawnAt}, ${siteWorkers.withdrawnAt}, ${sites.deactivatedAt})`,
  ),
  deletionRequestedAt: isoText(sql`(
    select min(${deletionRequests.requestedAt}) from ${deletionRequests}
    where ${deletionRequests.workerId} = ${siteWorkers.workerId}
      and ${deletionRequests.cancelledAt} is null)`),
})

const gateAndVisits = prepared((db) => {
  const given = placeholders("workerId", "tokenSha256", "clientId", "madeAt")
  const gate = db
    .select({ gate: gateAsJson })
    .from(gateCodes)
    .innerJoin(sites, eq(sites.id, gateCodes.siteId))
    .innerJoin(siteWorkers, eq(siteWorkers.siteId, gateCodes.siteId))
    .where(
      and(eq(gateCodes.tokenSha256, given.tokenSha256), eq(siteWorkers.workerId, given.workerId)),
    )
  const idsWhere = (where: SQL | undefined): SQL =>
    sql`select id from ${attendance} where ${and(eq(attendance.workerId, given.workerId), where)}`
  // Each has an index. Joined by `or`, they can be planned as a read of the worker's whole history.
  const visits = outlinesWhere(sql`${attendance.id} = any(array(
    ${idsWhere(isNull(attendance.checkOutAt))}
    union all ${idsWhere(eq(attendance.clientId, given.clientId))}
    union all ${idsWhere(and(isNotNull(attendance.entryClientId), gte(attendance.endedAt, given.madeAt)))}))`)
  return db.select({ gate: sql<Gate | null>`${gate}`, visits }).from(sql`(select) as one_row`)
})

/**
 * The gate, and the visits that a check-in could repeat, end or join: one with its clientId,
 * the open one, and any entered by someone else that ended after it was made.
 */
export async function readGate(
  db: Db,
  workerId: string,
  { qrToken, clientId }: CheckInRequest,
  madeAt: number,
): Promise<{ gate: Gate | null; visits: VisitOutline[] }> {
  const tokenSha256 = sha256Hex(qrToken)
  return onlyRow(
    await gateAndVisits(db).execute({ workerId, clientId, tokenSha256, madeAt: isoTime(madeAt) }),
  )
}
