import * as z from "zod"
import { emailSchema } from "./email"
import { WORDING } from "./wording"

export const APP_SCHEME = "constructionworkercheck"

/** Paths shared by the phone's scheme and the web build's origin. */
export const INVITE_PATH = "invite"
export const SIGNED_IN_PATH = "signed-in"

const INVITE_LINK = new RegExp(`/${INVITE_PATH}/([\\w-]{16,128})`)

/** Finds the token in an invite link, opened or pasted, with or without words around it. */
export function inviteTokenIn(text: string): string | null {
  return INVITE_LINK.exec(text)?.[1] ?? null
}

export const inviteLookupSchema = z
  .object({
    email: emailSchema.optional(),
    inviteToken: z.string().trim().max(128, WORDING.noInvitation).optional(),
  })
  .refine(
    ({ email, inviteToken }) => (email === undefined) !== (inviteToken === undefined),
    "Give either an e-mail address or an invite token.",
  )
export type InviteLookup = z.infer<typeof inviteLookupSchema>

/** What an OIDC client needs to begin. It names no worker and no employer. */
export const signInStartSchema = z.object({
  issuer: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  revocationEndpoint: z.string(),
  clientId: z.string(),
  scopes: z.array(z.string()),
  authorizationParams: z
    .record(z.string(), z.string())
    .describe("Add these to the authorization request."),
})
export type SignInStart = z.infer<typeof signInStartSchema>
