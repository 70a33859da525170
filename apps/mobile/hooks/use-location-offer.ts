import { useQuery } from "@tanstack/react-query"
import { locationShortfall } from "@/services/attendance/location-shortfall"
import { keyValue } from "@/services/device/key-value"
import { locationAccess } from "@/services/device/location"

const OFFERED_KEY = "location-offered"

async function isOfferDue(): Promise<boolean> {
  if (await keyValue.get(OFFERED_KEY)) return false
  return locationShortfall(await locationAccess()) !== null
}

export function markLocationOffered(): void {
  keyValue.set(OFFERED_KEY, "yes").catch(() => {})
}

/** Whether to open on the location prompt, so that nobody first meets it in the gate queue. */
export function useLocationOffer(): boolean | undefined {
  const { data, isError } = useQuery({
    queryKey: ["locationOffer"],
    queryFn: isOfferDue,
    staleTime: "static",
  })
  return isError ? false : data
}
