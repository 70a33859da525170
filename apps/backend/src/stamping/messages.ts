/** Something a person typed, and what else identifies it if the font can't show all of it. */
export interface TypedText {
  text: string
  identifier: string
}

/** What the added page says. */
export interface Stamp {
  signer: TypedText
  employer: TypedText
  title: TypedText
  version: number
  signedAt: string
  receivedAt: string
  originalSha256: string
  signaturePng: Uint8Array
}

export interface StampedCopy {
  /** What follows the original's own bytes, or the whole copy if no original was given. */
  content: Uint8Array
  /** Of the whole copy. */
  sha256: string
}

export type Flaw = "locked" | "no_pages" | "damaged" | "too_complex"

export type PdfTask = { kind: "open" } | { kind: "stamp"; stamp: Stamp; withOriginal: boolean }

export type PdfWorkerRequest =
  | { kind: "begin"; size: number }
  | { kind: "slice"; offset: number; bytes: Uint8Array }
  | PdfTask

/** `repaired` is the original written out afresh. Nothing was stamped: ask again with these bytes. */
export type PdfWorkerReply =
  | { copy: StampedCopy }
  | { repaired: Uint8Array }
  | { opened: true }
  | { flaw: Flaw }
