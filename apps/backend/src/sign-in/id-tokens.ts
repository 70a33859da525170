import { SECOND_MS } from "@cwc/domain"
import { eq } from "drizzle-orm"
import { calculateJwkThumbprint, exportJWK, generateKeyPair, type JWK, SignJWT } from "jose"
import * as z from "zod"
import { type Db, onlyRow } from "../db/database"
import { signingKeys } from "../db/schema/sign-in"
import { createSealer } from "../sealing"
import { keyedHasher } from "../secrets"
import { CLIENT_ID } from "./client"

/** The one algorithm that every OpenID client must accept. */
export const ID_TOKEN_ALGORITHM = "RS256"

/** Parsing a private key with this leaves its public part. */
export const publicKeySchema = z
  .object({
    kty: z.string(),
    kid: z.string(),
    alg: z.string(),
    use: z.string(),
    n: z.string(),
    e: z.string(),
  })
  .meta({ id: "SigningKey" })

export interface Identity {
  subject: string
  nonce: string | null
  /** When the mailed code was accepted. */
  provenAt: string
}

export interface IdTokens {
  issue(identity: Identity): Promise<string>
  publicKey(): Promise<z.infer<typeof publicKeySchema>>
}

async function newKey(): Promise<JWK> {
  const { privateKey } = await generateKeyPair(ID_TOKEN_ALGORITHM, { extractable: true })
  const key = await exportJWK(privateKey)
  return { ...key, kid: await calculateJwkThumbprint(key), alg: ID_TOKEN_ALGORITHM, use: "sig" }
}

export function createIdTokens(system: Db, publicUrl: string, secret: string): IdTokens {
  const sealer = createSealer<JWK>(secret, "signing key")
  const secretHash = keyedHasher(secret)("signing key")
  let loading: Promise<JWK> | undefined

  // Of servers that make a key together, all end up with the first one stored.
  async function storeNewKey(): Promise<{ sealedKey: string }> {
    return onlyRow(
      await system
        .insert(signingKeys)
        .values({ secretHash, sealedKey: await sealer.seal(await newKey()) })
        .onConflictDoUpdate({ target: signingKeys.secretHash, set: { secretHash } })
        .returning(),
    )
  }

  async function loadKey(): Promise<JWK> {
    const [stored] = await system
      .select()
      .from(signingKeys)
      .where(eq(signingKeys.secretHash, secretHash))
    const key = await sealer.open((stored ?? (await storeNewKey())).sealedKey)
    if (!key) throw new Error("The stored signing key can't be read")
    return key
  }

  function signingKey(): Promise<JWK> {
    loading ??= loadKey().catch((error: unknown) => {
      loading = undefined
      throw error
    })
    return loading
  }

  return {
    async issue({ subject, nonce, provenAt }) {
      const key = await signingKey()
      const authTime = Math.floor(Date.parse(provenAt) / SECOND_MS)
      return new SignJWT({ auth_time: authTime, ...(nonce && { nonce }) })
        .setProtectedHeader({ alg: ID_TOKEN_ALGORITHM, kid: key.kid })
        .setIssuer(publicUrl)
        .setSubject(subject)
        .setAudience(CLIENT_ID)
        .setIssuedAt()
        .setExpirationTime("1 hour")
        .sign(key)
    },
    publicKey: async () => publicKeySchema.parse(await signingKey()),
  }
}
