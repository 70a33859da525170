import * as z from "zod"

const EMAIL_HINT = "Enter an e-mail address, like name@company.co.uk."

/** Undoes what keyboards and copying add: capitals, spaces, "Name <…>", "mailto:", a full stop. */
function tidyAddress(typed: string): string {
  const text = typed.normalize("NFKC")
  return (/<([^<>]+)>[\s.,;]*$/.exec(text)?.[1] ?? text)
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
