/** Mail services refuse a burst of connections, which is what the start of a shift would make. */
export const MAIL_CONNECTIONS = 3

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  send(mail: Mail): Promise<void>
}
