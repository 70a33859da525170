import {
  type Boundary,
  type CheckInRequest,
  DAY_MS,
  isAwayFromGate,
  type ReviewFlag,
} from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { TrueTime } from "../clock"
import type { Db } from "../db/database"
import { isoText, jsonRow } from "../db/json-rows"
import { turnOn } from "../db/locks"
import { prepared } from "../db/prepared"
import { documentVersions } from "../db/schema/documents"
import { gateCodes, sites, siteWorkers } from "../db/schema/sites"
import { deletionRequests, workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { sha256Hex } from "../secrets"

const WITHDRAWAL_GRACE_MS = DAY_MS

/** All that bears on whether this worker may check in with this code. */
export interface Gate {
  siteId: string
  siteName: string
  fullName: string
  boundary: Boundary
  agreementVersion: number
  /** When the code, the assignment or the site was first withdrawn. */
  withdrawnAt: string | null
  deletionRequestedAt: string | null
  ramsExist: boolean
}

const gateAsJson = jsonRow({
  siteId: sites.id,
  siteName: sites.name,
  fullName: sql<string>`(select ${workers.fullName} from ${workers} where ${workers.id} = ${siteWorkers.workerId})`,
  boundary: sites.boundary,
  agreementVersion: sites.agreementVersion,
  withdrawnAt: isoText(
    sql`least(${gateCodes.withdrawnAt}, ${siteWorkers.withdrawnAt}, ${sites.deactivatedAt})`,
  ),
  deletionRequestedAt: isoText(sql`(
    select min(${deletionRequests.requestedAt}) from ${deletionRequests}
    where ${deletionRequests.workerId} = ${siteWorkers.workerId}
      and ${deletionRequests.cancelledAt} is null)`),
  ramsExist: sql<boolean>`not exists (
    select from jsonb_to_recordset(${sql.placeholder("rams")}::text::jsonb)
      as shown("documentId" uuid, version int)
    where (select true from ${documentVersions}
      where ${documentVersions.documentId} = shown."documentId"
        and ${documentVersions.version} = shown.version) is null)`,
})

const gateByCode = prepared((db) =>
  db
    .select({ gate: gateAsJson, lock: turnOn(siteWorkers.workerId) })
    .from(gateCodes)
    .innerJoin(sites, eq(sites.id, gateCodes.siteId))
    .innerJoin(siteWorkers, eq(siteWorkers.siteId, gateCodes.siteId))
    .where(
      and(
        eq(gateCodes.tokenSha256, sql.placeholder("tokenSha256")),
        eq(siteWorkers.workerId, sql.placeholder("workerId")),
      ),
    ),
)

/** Also makes this worker's other check-ins wait until the transaction ends. */
export async function enterGate(
  db: Db,
  workerId: string,
  { qrToken, declaration }: CheckInRequest,
): Promise<Gate | undefined> {
  const [row] = await gateByCode(db).execute({
    workerId,
    tokenSha256: sha256Hex(qrToken),
    rams: JSON.stringify(declaration.rams),
  })
  return row?.gate
}

/** Such a person is inside. An impossible time counts as now, so it keeps no dead poster alive. */
function beatTheWithdrawal(withdrawnAt: string, made: TrueTime, now: number): boolean {
  return made.at >= now - WITHDRAWAL_GRACE_MS && made.at < Date.parse(withdrawnAt)
}

export function refusalAt(
  gate: Gate,
  { declaration }: CheckInRequest,
  made: TrueTime,
  now: number,
): Refusal | null {
  if (gate.withdrawnAt && !beatTheWithdrawal(gate.withdrawnAt, made, now)) {
    return new Refusal("wrong_site")
  }
  if (gate.deletionRequestedAt && made.at >= Date.parse(gate.deletionRequestedAt)) {
    return new Refusal("deletion_requested")
  }
  if (declaration.agreementVersion > gate.agreementVersion) {
    return new Refusal("invalid", "That version of the site's agreement doesn't exist. Scan again.")
  }
  return gate.ramsExist
    ? null
    : new Refusal("invalid", "That version of the site's RAMS doesn't exist. Scan again.")
}

/** Doubt flags a check-in and never refuses it. */
export function doubtsAt(gate: Gate, { fix }: CheckInRequest, made: TrueTime): ReviewFlag[] {
  const flags: ReviewFlag[] = []
  if (!fix) flags.push("no_fix")
  if (fix && isAwayFromGate(gate.boundary, fix)) flags.push("outside_boundary")
  if (fix?.mocked) flags.push("mocked_location")
  if (made.doubtful) flags.push("clock_skew")
  if (gate.withdrawnAt) flags.push("access_withdrawn")
  return flags
}
