import * as z from "zod"

const EMAIL_HINT = "Enter an e-mail address, like name@company.co.uk."

const withoutName = (typed: string): string => /<([^<>]+)>[\s.,;]*$/.exec(typed)?.[1] ?? typed

/** Undoes what keyboards and copying add: capitals, spaces, "Name <…>", "mailto:", a full stop. */
function tidyAddress(typed: string): string {
  return withoutName(typed.normalize("NFKC"))
    .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .replace(/^mailto:|[.,;]+$/g, "")
}

export const emailSchema = z
  .string(EMAIL_HINT)
  .max(254, { error: EMAIL_HINT, abort: true })
  .overwrite(tidyAddress)
  .check(z.email(EMAIL_HINT))

/** For a new invitation. Closing up "john smith@" would invite whoever owns "johnsmith@". */
export const inviteeEmailSchema = z
  .string(EMAIL_HINT)
  .max(254, { error: EMAIL_HINT, abort: true })
  .refine(
    (typed) => !/\w\s+\w/.test(withoutName(typed)),
    "Remove the space from the e-mail address.",
  )
  .pipe(emailSchema)
