import { keyValue } from "@/services/device/key-value"
import { locationAccess } from "@/services/device/location"
import { locationShortfall } from "./location-shortfall"

const offeredKey = (workerId: string): string => `location-offered/${workerId}`

export async function isLocationOfferDue(workerId: string): Promise<boolean> {
  if (await keyValue.get(offeredKey(workerId))) return false
  return locationShortfall(await locationAccess()) !== null
}

export function markLocationOffered(workerId: string): void {
  keyValue.set(offeredKey(workerId), "yes").catch(() => {})
}
