/** Something a person typed, and what to print if the font can't show it. */
export interface TypedText {
  text: string
  otherwise: string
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
  /** If so, `content` is only what follows the original's own bytes. */
  extendsOriginal: boolean
  content: Uint8Array
  /** Of the whole copy. */
  sha256: string
}

export type Flaw = "locked" | "no_pages" | "damaged" | "too_complex"

export type PdfWorkerRequest =
  | { kind: "begin"; size: number }
  | { kind: "slice"; offset: number; bytes: Uint8Array }
  | { kind: "stamp"; stamp: Stamp; withOriginal: boolean }

export type PdfWorkerReply = { copy: StampedCopy } | { flaw: Flaw }
