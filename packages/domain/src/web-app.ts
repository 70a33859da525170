/** The server lists these in the web app's page, in a meta tag of this name. */
export const WEB_APP_FEATURES_TAG = "app-features"

/** `picture-check-in` is for the demo and tests. `store-links` means that GET_APP_PATH has some. */
export type WebAppFeature = "picture-check-in" | "store-links"

export const GET_APP_PATH = "/get-app"
export const SERVICE_WORKER_PATH = "/service-worker.js"
