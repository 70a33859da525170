import { ROLL_CALL_PATH, ROLL_CALL_WORKER_PATH, SECOND_MS } from "@cwc/domain"
import { useEffect, useState } from "react"

export type OfflineCopy = "kept" | "waiting" | "impossible"

async function isPageKept(): Promise<boolean> {
  const registration = await navigator.serviceWorker.getRegistration(ROLL_CALL_PATH)
  const isOurs = registration?.active?.scriptURL.endsWith(ROLL_CALL_WORKER_PATH)
  if (isOurs && (await caches.match(ROLL_CALL_PATH, { ignoreVary: true }))) return true
  // A browser can drop the cache and keep the worker.
  if (isOurs) registration?.active?.postMessage("keep a copy")
  await navigator.serviceWorker.register(ROLL_CALL_WORKER_PATH, { scope: ROLL_CALL_PATH })
  return false
}

/** Has the browser keep the page, and says whether it would now open with no signal. */
export function useOfflineCopy(): OfflineCopy {
  // Absent in some in-app browsers, where all but a reload with no signal still works.
  const [copy, setCopy] = useState<OfflineCopy>(navigator.serviceWorker ? "waiting" : "impossible")
  useEffect(() => {
    if (copy !== "waiting") return undefined
    let timer: ReturnType<typeof setTimeout>
    async function check(pauseMs: number): Promise<void> {
      if (await isPageKept().catch(() => false)) setCopy("kept")
      else timer = setTimeout(check, pauseMs, Math.min(pauseMs * 2, 15 * SECOND_MS))
    }
    void check(SECOND_MS / 4)
    return () => clearTimeout(timer)
  }, [copy])
  return copy
}
