import { useQuery } from "@tanstack/react-query"
import { isLocationOfferDue } from "@/services/attendance/location-offer"
import { useAccount } from "./use-account"

/** Whether to open on the location prompt, so that nobody first meets it in the gate queue. */
export function useLocationOffer(): boolean | undefined {
  const { workerId } = useAccount()
  const { data, isError } = useQuery({
    queryKey: ["locationOffer"],
    queryFn: () => isLocationOfferDue(workerId),
    staleTime: "static",
  })
  return isError ? false : data
}
