import { LANGUAGE_FILES } from "./language"
import type { Values } from "./phrase"

const SLOT_OR_FIGURE = /\{\{\w+\}\}|\d+(?:[.,]\d+)*/g

const shapeOf = (text: string): string => text.replace(SLOT_OR_FIGURE, "0")

interface Source {
  english: string
  wording: string
}

let sources: Map<string, Source> | undefined

function listSources(): Map<string, Source> {
  const entries = Object.values(LANGUAGE_FILES).flatMap(({ phrases }) => Object.entries(phrases))
  return new Map(
    entries.flatMap(([english, said]) =>
      [english, ...(typeof said === "string" ? [said] : Object.values(said))].map(
        (wording) => [shapeOf(wording), { english, wording }] as const,
      ),
    ),
  )
}

/** Finds the phrase that a message, in any language, was made from. Its values must be figures. */
export function phraseBehind(message: string): { english: string; values: Values } | undefined {
  sources ??= listSources()
  const source = sources.get(shapeOf(message))
  if (!source) return undefined
  const figures = message.match(SLOT_OR_FIGURE) ?? []
  const values: Values = {}
  for (const [index, slot] of (source.wording.match(SLOT_OR_FIGURE) ?? []).entries()) {
    const figure = figures[index] ?? ""
    if (slot === "{{count}}") values.count = Number(figure)
    else if (slot.startsWith("{{")) values[slot.slice(2, -2)] = figure
    else if (slot !== figure) return undefined
  }
  return { english: source.english, values }
}
