import {
  changedItems,
  type CheckInRequest,
  DAY_MS,
  isAwayFromGate,
  isCurrentWording,
  phrase,
  type ReviewFlag,
} from "@cwc/domain"
import type { TrueTime } from "../clock"
import type { Db } from "../db/database"
import { Refusal } from "../http/refusals"
import type { Gate } from "./gate"
import { isSameVersion, readRamsVersions } from "./rams-versions"

/** How long a check-in made before a withdrawal may wait on a phone. */
const WITHDRAWAL_GRACE_MS = 30 * DAY_MS

/** An impossible time counts as now, so it keeps no dead poster alive. */
function beatTheWithdrawal(withdrawnAt: string, made: TrueTime, now: number): boolean {
  return made.at >= now - WITHDRAWAL_GRACE_MS && made.at < Date.parse(withdrawnAt)
}

export function requireAccess(gate: Gate, made: TrueTime, now: number): void {
  if (gate.withdrawnAt && !beatTheWithdrawal(gate.withdrawnAt, made, now)) {
    throw new Refusal("wrong_site")
  }
  if (gate.deletionRequestedAt && made.at >= Date.parse(gate.deletionRequestedAt)) {
    throw new Refusal("deletion_requested")
  }
}

/** Versions since replaced are accepted. One that never existed could not be shown to an inspector. */
export async function requireRealVersions(
  db: Db,
  gate: Gate,
  { declaration }: CheckInRequest,
): Promise<void> {
  if (declaration.agreementVersion > gate.agreementVersion) {
    throw new Refusal(
      "invalid",
      phrase("That version of the site's agreement doesn't exist. Scan again."),
    )
  }
  const others = declaration.rams.filter((shown) => !gate.rams.some(isSameVersion(shown)))
  const known = await readRamsVersions(db, others)
  if (!others.every((shown) => known.some(isSameVersion(shown)))) {
    throw new Refusal(
      "invalid",
      phrase("That version of the site's RAMS doesn't exist. Scan again."),
    )
  }
}

function isEarlierVersion(gate: Gate, { declaration }: CheckInRequest): boolean {
  const { agreementVersion, rams, shown } = declaration
  if (shown && !isCurrentWording(shown)) return true
  // A client that doesn't say what it showed is judged on the versions that it cites.
  const requiredPpe = shown?.requiredPpe ?? gate.requiredPpe
  return changedItems({ agreementVersion, rams, requiredPpe }, gate).length > 0
}

/** Doubt flags a check-in and never refuses it. */
export function doubtsAt(gate: Gate, request: CheckInRequest, made: TrueTime): ReviewFlag[] {
  const { fix } = request
  const flags: ReviewFlag[] = []
  if (!fix) flags.push("no_fix")
  if (fix && isAwayFromGate(gate.boundary, fix)) flags.push("outside_boundary")
  if (fix?.mocked) flags.push("mocked_location")
  if (made.doubtful) flags.push("clock_skew")
  if (gate.withdrawnAt) flags.push("access_withdrawn")
  if (isEarlierVersion(gate, request)) flags.push("earlier_version")
  return flags
}
