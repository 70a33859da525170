import { useQuery } from "@tanstack/react-query"
import { locationShortfall } from "@/services/attendance/location-shortfall"
import { keyValue } from "@/services/device/key-value"
import { locationAccess } from "@/services/device/location"
import { useAccount } from "./use-account"

const offeredKey = (workerId: string): string => `location-offered/${workerId}`

async function isOfferDue(workerId: string): Promise<boolean> {
  if (await keyValue.get(offeredKey(workerId))) return false
  return locationShortfall(await locationAccess()) !== null
}

export function markLocationOffered(workerId: string): void {
  keyValue.set(offeredKey(workerId), "yes").catch(() => {})
}

/** Whether to open on the location prompt, so that nobody first meets it in the gate queue. */
export function useLocationOffer(): boolean | undefined {
  const { workerId } = useAccount()
  const { data, isError } = useQuery({
    queryKey: ["locationOffer"],
    queryFn: () => isOfferDue(workerId),
    staleTime: "static",
  })
  return isError ? false : data
}
