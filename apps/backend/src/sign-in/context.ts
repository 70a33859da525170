import type { Db } from "../db/database"
import type { Limiter } from "../rate-limits/limiter"
import type { KeyedHash } from "../secrets"
import type { Provider } from "./provider"

/** What sign-in's routes share. Nobody is signed in yet, so they use the system's role. */
export interface SignIn {
  system: Db
  publicUrl: string
  secret: string
  keyedHash: KeyedHash
  limiter: Limiter
  provider: Provider
}
