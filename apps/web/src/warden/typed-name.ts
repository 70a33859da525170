import { ROLL_CALL_NAME_MAX_LENGTH } from "@cwc/domain"

/** A name that the server will accept, since it may not be asked for hours; or none. */
export function typedName(typed: string): string | undefined {
  const name = typed
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .slice(0, ROLL_CALL_NAME_MAX_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, "")
    .trim()
  return /[\p{L}\p{N}]/u.test(name) ? name : undefined
}
