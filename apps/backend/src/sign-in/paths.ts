/** Shared with the page's script. */
export const SIGN_IN_PATHS = {
  discovery: "/.well-known/openid-configuration",
  authorize: "/oauth2/authorize",
  token: "/oauth2/token",
  revoke: "/oauth2/revoke",
  keys: "/oauth2/jwks",
  page: "/auth/sign-in",
  script: "/auth/sign-in.js",
  sendCode: "/auth/code/send",
  checkCode: "/auth/code/check",
  chooseEmployer: "/auth/employer",
} as const
