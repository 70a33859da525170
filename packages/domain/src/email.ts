import * as z from "zod"
import { phrase } from "./phrase"

const EMAIL_HINT = phrase("Enter an e-mail address, like name@company.co.uk.")

const withoutName = (typed: string): string => /<([^<>]+)>[\s.,;]*$/.exec(typed)?.[1] ?? typed

/** Undoes what keyboards and copying add: capitals, spaces, "Name <…>", "mailto:", a full stop. */
function tidyAddress(typed: string): string {
  return withoutName(typed.normalize("NFKC"))
    .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .replace(/^mailto:|[.,;]+$/g, "")
}

/** Mail programs repeat an address as its own name, so only different ones count. */
function isOneAddress(typed: string): boolean {
  const text = typed.normalize("NFKC")
  const addresses = text.match(/[^\s<>,;"]*@[^\s<>,;"]*/g) ?? []
  const distinct = new Set(addresses.map((address) => tidyAddress(address).replaceAll("'", "")))
  return distinct.size <= 1 && !/;[^<]*</.test(text)
}

const typedAddressSchema = z
  .string(EMAIL_HINT)
  .max(254, { error: EMAIL_HINT, abort: true })
  .refine(isOneAddress, {
    error: phrase("That is more than one e-mail address. Enter one address at a time."),
    abort: true,
  })

export const emailSchema = typedAddressSchema.overwrite(tidyAddress).check(z.email(EMAIL_HINT))

/** For a new invitation. Closing up "john smith@" would invite whoever owns "johnsmith@". */
export const inviteeEmailSchema = typedAddressSchema
  .refine(
    (typed) => !/\w\s+\w/.test(withoutName(typed)),
    "Remove the space from the e-mail address.",
  )
  .pipe(emailSchema)
