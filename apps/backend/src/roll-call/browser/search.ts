// Letters that Unicode doesn't split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ł: "l", ø: "o", đ: "d", ı: "i", ß: "ss", æ: "ae" }

const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z\d]/gu, (mark) => PLAIN_LETTERS[mark] ?? (/\p{L}/u.test(mark) ? mark : ""))

export function searchableText({ fullName, trade }: { fullName: string; trade: string }): string {
  return `${plain(fullName)} ${plain(trade)}`
}

/** Finds "Łukasz O’Brien" from "obrien luk": any order, with no accents or punctuation. */
export function matcherFor(search: string): (searchable: string) => boolean {
  const words = search.split(/\s+/).map(plain)
  return (searchable) => words.every((word) => searchable.includes(word))
}
