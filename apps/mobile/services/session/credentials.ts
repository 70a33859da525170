import pLimit from "p-limit"
import * as z from "zod"
import { parseJson } from "@/lib/parse-json"
import { deleteSecret, readSecret, writeSecret } from "@/services/device/secrets"
import { revokeToken, type SignedIn } from "@/services/device/sign-in-browser"

const CURRENT_KEY = "credentials"
const RETIRED_KEY = "retired-tokens"

const signedInSchema = z.object({
  token: z.string(),
  revocationEndpoint: z.string(),
  clientId: z.string(),
})
const credentialsSchema = signedInSchema.extend({ format: z.literal(1), workerId: z.string() })
export type Credentials = z.infer<typeof credentialsSchema>

/** Throws while the phone's keychain can't be read, which is not the same as being signed out. */
export async function readCredentials(): Promise<Credentials | null> {
  return parseJson(credentialsSchema, await readSecret(CURRENT_KEY))
}

export async function saveCredentials(signedIn: SignedIn, workerId: string): Promise<Credentials> {
  const credentials: Credentials = { ...signedIn, format: 1, workerId }
  await writeSecret(CURRENT_KEY, JSON.stringify(credentials))
  return credentials
}

export function forgetCredentials(): Promise<void> {
  return deleteSecret(CURRENT_KEY)
}

const oneAtATime = pLimit(1)

async function readRetired(): Promise<SignedIn[]> {
  return parseJson(z.array(signedInSchema), await readSecret(RETIRED_KEY)) ?? []
}

function changeRetired(change: (tokens: SignedIn[]) => SignedIn[]): Promise<void> {
  return oneAtATime(async () => {
    const tokens = change(await readRetired())
    await (tokens.length > 0
      ? writeSecret(RETIRED_KEY, JSON.stringify(tokens))
      : deleteSecret(RETIRED_KEY))
  })
}

/** Keeps a token only to revoke it, since a worker may sign out where there is no signal. */
export function retireToken(signedIn: SignedIn): Promise<void> {
  return changeRetired((tokens) => [...tokens, signedIn])
}

/** Never throws: what can't be revoked now is tried at the next launch, foreground or reconnect. */
export async function revokeRetiredTokens(): Promise<void> {
  try {
    for (const retired of await readRetired()) {
      await revokeToken(retired)
      await changeRetired((tokens) => tokens.filter(({ token }) => token !== retired.token))
    }
  } catch {}
}
