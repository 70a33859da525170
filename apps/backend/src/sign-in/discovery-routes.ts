import { LANGUAGES } from "@cwc/domain"
import * as z from "zod"
import { defineRoute, type Route } from "../http/route"
import { SCOPE } from "./client"
import type { SignIn } from "./context"
import { ID_TOKEN_ALGORITHM, publicKeySchema } from "./id-tokens"
import { SIGN_IN_PATHS } from "./paths"

/** What an OpenID client reads to set itself up. */
export function discoveryRoutes({ publicUrl, idTokens }: SignIn): Route[] {
  const discover = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.discovery,
    callers: [],
    operationId: "getOpenIdConfiguration",
    summary: "OpenID Connect discovery",
    response: z
      .record(z.string(), z.union([z.string(), z.array(z.string()), z.boolean()]))
      .meta({ id: "OpenIdConfiguration" }),
    handle: async () => ({
      issuer: publicUrl,
      authorization_endpoint: publicUrl + SIGN_IN_PATHS.authorize,
      token_endpoint: publicUrl + SIGN_IN_PATHS.token,
      revocation_endpoint: publicUrl + SIGN_IN_PATHS.revoke,
      jwks_uri: publicUrl + SIGN_IN_PATHS.keys,
      scopes_supported: [SCOPE],
      ui_locales_supported: [...LANGUAGES],
      claims_supported: ["iss", "sub", "aud", "iat", "exp", "auth_time", "nonce"],
      response_types_supported: ["code"],
      response_modes_supported: ["query"],
      grant_types_supported: ["authorization_code"],
      subject_types_supported: ["public"],
      id_token_signing_alg_values_supported: [ID_TOKEN_ALGORITHM],
      token_endpoint_auth_methods_supported: ["none"],
      revocation_endpoint_auth_methods_supported: ["none"],
      code_challenge_methods_supported: ["S256"],
      authorization_response_iss_parameter_supported: true,
      request_uri_parameter_supported: false,
    }),
  })

  const listKeys = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.keys,
    callers: [],
    operationId: "listSigningKeys",
    summary: "The public key that verifies ID tokens",
    response: z.object({ keys: z.array(publicKeySchema) }),
    handle: async () => ({ keys: [await idTokens.publicKey()] }),
  })

  return [discover, listKeys]
}
