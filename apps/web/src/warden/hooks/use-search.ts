import type { Standing } from "@cwc/domain"
import { useMemo, useState } from "react"
import { matcherFor } from "../search"

export interface Search {
  text: string
  setText: (text: string) => void
  found: Standing[]
}

export function useSearch(standings: Standing[]): Search {
  const [text, setText] = useState("")
  const found = useMemo(() => {
    if (!text) return standings
    const matches = matcherFor(text)
    return standings.filter(({ person }) => matches(person))
  }, [standings, text])
  return { text, setText, found }
}
