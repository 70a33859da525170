import type { ListedPerson } from "./schemas"

// Letters that Unicode doesn't split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss", æ: "ae" }

/** "lukaszobrien" for "Łukasz O’Brien": no capitals, accents, spaces or punctuation. */
export function plainLetters(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^\p{L}\d]+/gu, "")
    .replace(/[^a-z\d]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
}

const collator = new Intl.Collator("en-GB")

export function inNameOrder(a: ListedPerson, b: ListedPerson): number {
  return collator.compare(a.fullName, b.fullName) || collator.compare(a.id, b.id)
}

export const UNLABELLED_WARDEN = "Fire warden"

/** Anyone can type any name, so the link or key that they used is recorded beside it. */
export function signedAs(typedName: string | undefined, credentialName: string): string {
  const differs = typedName && typedName !== credentialName
  return differs ? `${typedName} (${credentialName})` : credentialName
}
