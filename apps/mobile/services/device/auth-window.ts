import { APP_SCHEME, SIGNED_IN_PATH } from "@cwc/domain"
import { openAuthSessionAsync } from "expo-web-browser"

export const REDIRECT_URI: string = `${APP_SCHEME}://${SIGNED_IN_PATH}`

/** Shows the sign-in page, and gives the URL that it redirects to, or null if it was closed. */
export async function openAuthWindow(url: string): Promise<string | null> {
  // Ephemeral, so that a shared iPhone's browser keeps nothing of the last worker.
  const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true })
  return result.type === "success" ? result.url : null
}
