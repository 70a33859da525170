import type { Reading } from "./fields"
import { phrase, type Translate } from "./phrase"

const AMOUNT_HINT = phrase("Enter the amount in pounds, like 12.50.")

/** Pounds, optionally in groups of three, then optional pence after the other separator. */
const AMOUNT_SHAPES = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/,
  /^(\d{1,3}(?:[. ]\d{3})+),(\d{1,2})$/,
]

/** "£1,250.00" */
export function formatPence(pence: number, t: Translate = phrase, tag = "en-GB"): string {
  const pounds = Math.trunc(pence / 100).toLocaleString(tag)
  return t("£{{pounds}}.{{pence}}", { pounds, pence: String(pence % 100).padStart(2, "0") })
}

/** Reads a typed amount of pounds as whole pence, never passing through a fraction. */
export function readTypedAmount(typed: string): Reading<number> {
  const text = typed
    .normalize("NFKC")
    .toLowerCase()
    .trim()
    // "12£50" and "12 pounds 50" put the currency where the point goes.
    .replace(/(\d) ?(?:£|pounds?) ?(\d\d(?: ?p)?)$/, "$1.$2")
    .replace(/^(?:£|gbp|\s)+|(?:£|gbp|pounds?|\s)+$/g, "")
  const onlyPence = /^(\d+) ?p$/.exec(typed.trim().toLowerCase())
  if (onlyPence) return { ok: true, value: Number(onlyPence[1]) }

  // "1,250" is a thousand and more to some people, and one pound twenty-five to others.
  const [, lead, tail] = /^([1-9]\d{0,2})[.,](\d{3})$/.exec(text) ?? []
  if (lead && tail) {
    return {
      ok: false,
      message: phrase("Did you mean {{more}} or {{less}}? Type the one you meant.", {
        more: `${lead}${tail}.00`,
        less: `${lead}.${tail.slice(0, 2)}`,
      }),
    }
  }

  const figures = text.replace(/([.,]\d\d) ?p$/, "$1")
  const match = AMOUNT_SHAPES.map((shape) => shape.exec(figures)).find(Boolean)
  if (!match || !/\d/.test(figures)) return { ok: false, message: AMOUNT_HINT }
  const [, pounds = "", pence = ""] = match
  return { ok: true, value: Number(pounds.replace(/\D/g, "") + pence.padEnd(2, "0")) }
}
