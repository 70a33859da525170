import type { Fix } from "@cwc/domain"
import { useEffect, useRef } from "react"
import { type CheckInFix, startCheckInFix } from "@/services/attendance/fix"

/** Keeps a fix ready for as long as the form is open. Submit calls what this returns. */
export function useCheckInFix(): () => Promise<Fix | null> {
  const fix = useRef<CheckInFix>(null)
  useEffect(() => {
    fix.current = startCheckInFix()
    return fix.current.stop
  }, [])
  return async () => fix.current?.take() ?? null
}
