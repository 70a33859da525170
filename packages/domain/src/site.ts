import * as z from "zod"
import { boundarySchema } from "./boundary"
import { documentSchema } from "./documents"
import { idSchema, sha256Schema, versionSchema } from "./fields"

/** Starts every gate code, so that the app can turn away other QR codes without a request. */
export const GATE_CODE_PREFIX = "cwc-gate-"
export const GATE_CODE_MAX_LENGTH = 128

export function looksLikeGateCode(scanned: string): boolean {
  return scanned.startsWith(GATE_CODE_PREFIX) && scanned.length <= GATE_CODE_MAX_LENGTH
}

/** A site as a worker sees it: enough to check a scan offline, not enough to forge one. */
export const siteSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  qrTokenSha256: sha256Schema,
  boundary: boundarySchema,
  active: z.boolean(),
  masterAgreementText: z.string(),
  agreementVersion: versionSchema,
  ramsDocIds: z.array(idSchema),
  rams: z.array(documentSchema),
})
export type Site = z.infer<typeof siteSchema>
