import { useQuery } from "@tanstack/react-query"
import { type LocationAccess, locationAccess } from "@/services/device/location"

export const LOCATION_ACCESS_QUERY = {
  queryKey: ["locationAccess"],
  queryFn: locationAccess,
  staleTime: 0,
}

/** Read again on each return to the app, since the answer is often given in Settings. */
export function useLocationAccess(): LocationAccess | undefined {
  return useQuery(LOCATION_ACCESS_QUERY).data
}
