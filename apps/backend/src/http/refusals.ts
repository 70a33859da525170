import { phrase, WORDING } from "@cwc/domain"

/** Every way that a request can be turned down. Each message is fit to show a worker. */
const CATALOGUE = {
  malformed: [400, phrase("That request couldn't be read.")],
  unauthorized: [401, phrase("Please sign in again.")],
  forbidden: [403, phrase("Your role doesn't allow that.")],
  wrong_site: [403, WORDING.wrongSite],
  deletion_requested: [403, WORDING.deletionStopsCheckIn],
  not_found: [404, phrase("That record doesn't exist.")],
  no_invitation: [404, WORDING.noInvitation],
  already_exists: [409, phrase("That already exists.")],
  wrong_state: [409, phrase("That can't be done now.")],
  too_large: [413, phrase("That is too large to send.")],
  invalid: [422, phrase("Something in that request isn't valid.")],
  bad_file: [422, phrase("That file couldn't be read.")],
  wrong_code: [422, phrase("That code isn't right. Check the newest e-mail and try again.")],
  code_expired: [422, phrase("That code no longer works. Tap Send a new code.")],
  sign_in_expired: [422, phrase("This sign-in has timed out. Go back to the app and start again.")],
  mail_failed: [503, phrase("We couldn't send your code. Try again in a minute.")],
  rate_limited: [429, phrase("Too many tries. Wait a few minutes and try again.")],
  server_error: [500, phrase("Something went wrong at our end. It will be tried again.")],
} as const satisfies Record<string, readonly [status: number, message: string]>

export type RefusalCode = keyof typeof CATALOGUE

export class Refusal extends Error {
  readonly code: RefusalCode
  readonly status: number
  readonly existingId: string | undefined

  constructor(code: RefusalCode, message: string = CATALOGUE[code][1], existingId?: string) {
    super(message)
    this.code = code
    this.existingId = existingId
    this.status = CATALOGUE[code][0]
  }
}

/** The first row, or a 404. Row policies hide other people's records, so those answer the same. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal("not_found")
  return row
}
