import { APP_SCHEME, SIGNED_IN_PATH } from "@cwc/domain"

/** The one OAuth client. It is public, so PKCE stands in for a secret. */
export const CLIENT_ID = "construction-worker-check"
/** Always granted, whatever else was asked for. */
export const SCOPE = "openid"

export function isRedirectUri(publicUrl: string, uri: string | undefined): uri is string {
  return uri === `${APP_SCHEME}://${SIGNED_IN_PATH}` || uri === `${publicUrl}/${SIGNED_IN_PATH}`
}

/** The address that takes an authorization request's outcome back to the client. */
export function backToClient(
  publicUrl: string,
  { redirectUri, state }: { redirectUri: string; state?: string },
  outcome: Record<string, string>,
): string {
  const answer = { ...outcome, ...(state && { state }), iss: publicUrl }
  return `${redirectUri}?${new URLSearchParams(answer)}`
}
