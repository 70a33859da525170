import type * as Phone from "./background-wake"

// A closed tab is never woken.
export const onBackgroundWake: typeof Phone.onBackgroundWake = () => {}
export const scheduleBackgroundWake: typeof Phone.scheduleBackgroundWake = async () => {}
