export const MAIL_KINDS = [
  "sign_in_code",
  "invitation",
  "staff_invitation",
  "erasure_notice",
  "notice",
] as const
export type MailKind = (typeof MAIL_KINDS)[number]

/** `sent` means that the mail server accepted it. What happens after that can't be seen from here. */
export const MAIL_STATUSES = ["waiting", "sent", "failed"] as const
export type MailStatus = (typeof MAIL_STATUSES)[number]

/** Only the key is stored, since a mail server's own words can quote the address. */
export const MAIL_CAUSES = {
  unreachable: "The mail server couldn't be reached, or didn't answer.",
  insecure: "The mail server didn't offer a secure connection.",
  login_refused: "The mail server refused our user name or password.",
  sender_refused: "The mail server won't send from our address.",
  deferred: "The mail server asked us to try again later.",
  address_refused: "The mail server refused this address. Check its spelling.",
  message_refused: "The mail server refused this message.",
  secret_changed: "The server's secret was changed while this message was waiting.",
  expired: "It waited too long to be of use.",
} as const
export type MailCause = keyof typeof MAIL_CAUSES
