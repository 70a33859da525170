import { useEffect, useEffectEvent } from "react"
import { listen } from "./state"

/** Lets a mounted native view hear what the test does to the phone. */
export function usePhoneEvent(event: string, handler: (...details: any[]) => void) {
  const handle = useEffectEvent(handler)
  useEffect(() => listen(event, (...details) => handle(...details)).remove, [event])
}
