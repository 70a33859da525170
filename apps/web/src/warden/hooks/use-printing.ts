import { useEffect, useState } from "react"
import { flushSync } from "react-dom"

/** True from the start of printing until the next touch, so the paper list is drawn only then. */
export function usePrinting(): boolean {
  const [printing, setPrinting] = useState(false)
  useEffect(() => {
    const paper = matchMedia("print")
    const begin = (): void => flushSync(() => setPrinting(true))
    const finish = (): void => setPrinting(false)
    paper.addEventListener("change", begin)
    addEventListener("beforeprint", begin)
    // Not afterprint, since a phone's print preview may lay the page out again later.
    addEventListener("pointerdown", finish)
    return () => {
      paper.removeEventListener("change", begin)
      removeEventListener("beforeprint", begin)
      removeEventListener("pointerdown", finish)
    }
  }, [])
  return printing
}
