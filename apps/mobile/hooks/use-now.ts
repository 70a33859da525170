import { SECOND_MS } from "@cwc/domain"
import { useEffect, useState } from "react"
import { AppState } from "react-native"

export function useNow(everyMs = 10 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const tick = (): void => setNow(Date.now())
    const timer = setInterval(tick, everyMs)
    // Timers stand still in a pocket.
    const appState = AppState.addEventListener("change", tick)
    return () => {
      clearInterval(timer)
      appState.remove()
    }
  }, [everyMs])
  return now
}
