import { openSettings } from "expo-linking"

/** Null where the app can't open its own settings. */
export const openAppSettings: (() => void) | null = () => void openSettings()
