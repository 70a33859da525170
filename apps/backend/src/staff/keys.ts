import * as z from "zod"
import { newSecret, sha256Hex } from "../secrets"

export const shownKeySchema = z.string().describe("Shown once; only its hash is stored.")

export function newKey(): { key: string; keyHash: string } {
  const key = newSecret("cwc-admin-")
  return { key, keyHash: sha256Hex(key) }
}
