import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has the phone's screen reader say a status when it appears or changes. Browsers use the role. */
export function useAnnouncement(status: string | null | undefined): void {
  useEffect(() => {
    if (status) AccessibilityInfo.announceForAccessibility(status)
  }, [status])
}
