import { GATE_PATH, INVITE_PATH } from "@cwc/domain"
import { Download } from "../http/download"
import { defineRoute, type Route } from "../http/route"
import type { PhoneAppSettings } from "./settings"

function wellKnownRoute(name: string, content: object): Route {
  const file = new Download("application/json", JSON.stringify(content))
  return defineRoute({
    method: "GET",
    url: `/.well-known/${name}`,
    callers: [],
    summary: "Tells a phone which app may open this server's links",
    hidden: true,
    handle: async () => file,
  })
}

/** The files behind Android App Links and iOS Universal Links, for each system that is set up. */
export function associationRoutes(settings: PhoneAppSettings): Route[] {
  const { APP_ID, ANDROID_CERT_SHA256, APPLE_TEAM_ID } = settings
  const android = {
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  }
  const ios = {
    appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
    components: [{ "/": GATE_PATH }, { "/": `/${INVITE_PATH}/*` }],
  }
  return [
    ...(ANDROID_CERT_SHA256 ? [wellKnownRoute("assetlinks.json", [android])] : []),
    ...(APPLE_TEAM_ID
      ? [wellKnownRoute("apple-app-site-association", { applinks: { details: [ios] } })]
      : []),
  ]
}
