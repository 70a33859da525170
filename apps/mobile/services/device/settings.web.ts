import type * as Phone from "./settings"

export const openAppSettings: typeof Phone.openAppSettings = null
