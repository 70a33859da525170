import { StackActions, useNavigation, useNavigationState } from "@react-navigation/native"
import { useEffect } from "react"
import { useStore } from "zustand"
import { takeGateLink, waitingGateLink } from "@/services/attendance/gate-link"
import type { StackRoutes } from "./routes"

/** Hands an opened poster link to the scanner, once the location prompt has been answered. */
export function useGateLink(): void {
  const navigation = useNavigation()
  const waiting = useStore(waitingGateLink)
  const isAskingForLocation = useNavigationState(
    ({ routes }) => routes.at(-1)?.name === "LocationPrompt",
  )
  useEffect(() => {
    const code = waiting && !isAskingForLocation && takeGateLink()
    // Pushed, so that a form that is open stays as it is underneath.
    if (code) navigation.dispatch(StackActions.push("Scan", { code } satisfies StackRoutes["Scan"]))
  }, [waiting, isAskingForLocation, navigation])
}
