import { SECOND_MS } from "@cwc/domain"
import { type ReactElement, useEffect, useState } from "react"

const SHOWN_MS = 6 * SECOND_MS

let show: ((message: string) => void) | undefined

export function confirmDone(message: string): void {
  show?.(message)
}

/** Says that something worked. Failures are shown where they happen, and stay. */
export function Confirmations(): ReactElement {
  const [message, setMessage] = useState("")
  useEffect(() => {
    let timer: number
    show = (next) => {
      setMessage(next)
      clearTimeout(timer)
      timer = window.setTimeout(() => setMessage(""), SHOWN_MS)
    }
    return () => clearTimeout(timer)
  }, [])
  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 bottom-6 flex justify-center print:hidden"
    >
      {message && (
        <p className="rounded-sheet bg-primary px-5 py-3 text-sm font-semibold text-primary-foreground">
          {message}
        </p>
      )}
    </div>
  )
}
