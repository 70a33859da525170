import type { InviteLookup } from "@cwc/domain"
import type { Db, Transact } from "../db/database"
import type { Limiter } from "../rate-limits/limiter"
import type { Sealer } from "../sealing"
import type { AuthorizationRequest } from "./authorization-request"
import type { IdTokens } from "./id-tokens"

/** What sign-in's routes share. Nobody is signed in yet, so they use the system's role. */
export interface SignIn {
  system: Db
  transact: Transact
  publicUrl: string
  limiter: Limiter
  /** A login hint travels in URLs, so ours is encrypted: no address lands in a history or a log. */
  hints: Sealer<InviteLookup>
  requests: Sealer<AuthorizationRequest>
  idTokens: IdTokens
}
