import { serverOrigin } from "./server-origin"

/** Fixed when the app is built, so that no link can point it at another server. */
export const SERVER_URL: string = serverOrigin(process.env.EXPO_PUBLIC_SERVER_URL, {
  allowHttp: __DEV__,
})
