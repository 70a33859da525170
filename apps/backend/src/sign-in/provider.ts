import { randomUUID } from "node:crypto"
import { oauthProvider } from "@better-auth/oauth-provider"
import { APP_SCHEME, SIGNED_IN_PATH } from "@cwc/domain"
import { betterAuth } from "better-auth"
import { drizzleAdapter } from "better-auth/adapters/drizzle"
import { emailOTP } from "better-auth/plugins/email-otp"
import type { FastifyBaseLogger } from "fastify"
import type { Db } from "../db/database"
import * as tables from "../db/schema/sign-in"
import { loggableError } from "../logging"
import { keyedHasher } from "../secrets"
import { SIGN_IN_PATHS } from "./paths"

export const CLIENT_ID = "construction-worker-check"
export const SCOPES = ["openid"]
export const CODE_MINUTES = 15
export const ATTEMPT_MINUTES = 60
export const TRIES_PER_CODE = 5
/** Where better-auth sends a request that it must not send back to its client. Never served. */
export const REFUSED_PATH = "/refused"

export const redirectUris = (publicUrl: string): string[] => [
  `${APP_SCHEME}://${SIGNED_IN_PATH}`,
  `${publicUrl}/${SIGNED_IN_PATH}`,
]

export const aliasOf = (attemptId: string): string => `${attemptId}@sign-in.example`
/** The identifier that better-auth files an attempt's mailed code under. */
export const MAILED_CODE_PREFIX = "sign-in-otp-"

function attemptOf({ identifier, value }: { identifier: string; value: string }): unknown {
  return identifier.startsWith(MAILED_CODE_PREFIX)
    ? identifier.slice(MAILED_CODE_PREFIX.length, identifier.indexOf("@"))
    : JSON.parse(value).userId
}

export interface Provider {
  /** Makes a code for an attempt, in place of any that it had. */
  issueCode(attemptId: string): Promise<string>
  hashCode(code: string): string
  /** Calls better-auth at the public address, with none of the caller's headers or cookies. */
  call(path: string, body?: URLSearchParams | Record<string, string>): Promise<Response>
}

interface ProviderOptions {
  system: Db
  publicUrl: string
  secret: string
  log: FastifyBaseLogger
}

/** better-auth checks codes, OAuth requests and PKCE. It is reached only through our own routes. */
export async function createProvider(options: ProviderOptions): Promise<Provider> {
  const { system, publicUrl, secret, log } = options
  const hashCode = (code: string): string => keyedHasher(secret)("code", code)
  await system
    .insert(tables.signInClients)
    .values({
      id: CLIENT_ID,
      clientId: CLIENT_ID,
      tokenEndpointAuthMethod: "none",
      skipConsent: true,
    })
    .onConflictDoNothing()

  const auth = betterAuth({
    baseURL: publicUrl,
    basePath: "/",
    secret,
    database: drizzleAdapter(system, {
      provider: "pg",
      schema: {
        user: tables.signInAttempts,
        session: tables.signInSessions,
        verification: tables.signInCodes,
        oauthClient: tables.signInClients,
        oauthAccessToken: tables.signInGrants,
        // None is ever issued, but a refused authorization code makes it look for some.
        oauthRefreshToken: tables.signInGrants,
      },
    }),
    advanced: {
      // Its own ids derive from the attempt, so two requests for a code at once would collide.
      database: { validateSchema: false, generateId: () => randomUUID() },
      ipAddress: { disableIpTracking: true },
    },
    telemetry: { enabled: false },
    rateLimit: { enabled: false },
    session: { expiresIn: ATTEMPT_MINUTES * 60 },
    onAPIError: { throw: true, errorURL: REFUSED_PATH },
    logger: {
      level: "error",
      // Its messages quote what it was sent.
      log: (_level, _message, cause) => log.error({ failure: loggableError(cause) }, "better-auth"),
    },
    // Ties each code to its attempt, so that erasing a worker takes their codes too.
    verification: { additionalFields: { userId: { type: "string" } }, disableCleanup: true },
    databaseHooks: {
      verification: { create: { before: async (code) => ({ data: { userId: attemptOf(code) } }) } },
    },
    plugins: [
      emailOTP({
        disableSignUp: true,
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: TRIES_PER_CODE,
        storeOTP: { hash: async (code) => hashCode(code) },
        // It would hide a failed send from the worker, so we mail what `issueCode` gives.
        sendVerificationOTP: async () => {},
      }),
      oauthProvider({
        loginPage: SIGN_IN_PATHS.page,
        consentPage: SIGN_IN_PATHS.page,
        scopes: SCOPES,
        grantTypes: ["authorization_code"],
        disableJwtPlugin: true,
        storeTokens: "hashed",
        signedQueryExpiresIn: ATTEMPT_MINUTES * 60,
        advertisedMetadata: { token_endpoint_auth_methods_supported: ["none"] },
        validateRedirectUri: (uri) => redirectUris(publicUrl).includes(uri),
        customTokenResponseFields: ({ user }) => ({ attemptId: user?.id }),
      }),
    ],
  })

  return {
    hashCode,
    issueCode: (attemptId) =>
      auth.api.createVerificationOTP({ body: { email: aliasOf(attemptId), type: "sign-in" } }),
    call(path, body) {
      const isJson = body && !(body instanceof URLSearchParams)
      return auth.handler(
        new Request(publicUrl + path, {
          method: body ? "POST" : "GET",
          headers: {
            accept: "application/json",
            ...(isJson && { "content-type": "application/json" }),
          },
          body: isJson ? JSON.stringify(body) : body,
        }),
      )
    },
  }
}
