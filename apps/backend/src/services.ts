import type { EnteredVisits } from "./attendance/entered-visits"
import type { Outbox } from "./mail/outbox"
import type { Limiter } from "./rate-limits/limiter"
import type { MailedCodes } from "./sign-in/mailed-codes"
import type { Stamping } from "./stamping/service"

/** What any handler may use. The database is not here: a handler reaches it through its scope. */
export interface Services {
  /** The origin that people reach this server at, with no trailing slash. */
  publicUrl: string
  outbox: Outbox
  codes: MailedCodes
  limiter: Limiter
  stamping: Stamping
  enteredVisits: EnteredVisits
}
