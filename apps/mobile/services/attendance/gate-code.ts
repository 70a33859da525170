import { readGateCode, SECOND_MS, type Site } from "@cwc/domain"
import { withinTime } from "@/lib/time-limit"
import { t } from "@/lib/words"
import { sha256Hex } from "@/services/device/crypto"
import { SERVER_URL } from "@/services/device/server-address"
import type { Records } from "@/services/records/records"

/** There is a queue behind the worker, so a refresh gets only this long. */
const REFRESH_WAIT_MS = 4 * SECOND_MS

export const oldPosterHint = (): string => t("The poster may be an old one. Ask the site manager.")

export interface GatePass {
  site: Site
  qrToken: string
}

export type GateCodeMatch =
  | { is: "site"; pass: GatePass }
  | { is: "not-a-gate-code" }
  | { is: "unknown" }
  /** Unknown to a list that could not be refreshed. `listedAt` is null if there never was one. */
  | { is: "unknown-offline"; listedAt: number | null }

export function siteWithCode(sites: readonly Site[], sha256: string): Site | undefined {
  return sites.find(({ active, qrTokenSha256 }) => active && qrTokenSha256 === sha256)
}

/** A known code needs no network. An unknown one may be a new site, so the list is refreshed first. */
export async function matchGateCode(records: Records, scanned: string): Promise<GateCodeMatch> {
  const qrToken = readGateCode(scanned, SERVER_URL)
  if (!qrToken) return { is: "not-a-gate-code" }
  const hash = await sha256Hex(qrToken)
  const match = (): GateCodeMatch | undefined => {
    const site = siteWithCode(records.read("sites"), hash)
    return site && { is: "site", pass: { site, qrToken } }
  }

  const known = match()
  if (known) return known
  const refresh = records.client.fetchQuery({ ...records.query("sites"), staleTime: 0 })
  if (await withinTime(REFRESH_WAIT_MS, refresh).catch(() => null))
    return match() ?? { is: "unknown" }
  return {
    is: "unknown-offline",
    listedAt: records.client.getQueryState(["sites"])?.dataUpdatedAt || null,
  }
}
