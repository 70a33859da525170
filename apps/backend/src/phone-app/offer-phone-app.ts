import { INVITE_PATH, type WebAppFeature } from "@cwc/domain"
import type { FastifyInstance } from "fastify"
import type { Route } from "../http/route"
import { holdsWebBuild, retireWebApp, serveWebApp } from "../http/web-app"
import { associationRoutes } from "./association-routes"
import { gatePageRoutes, getAppRoute, hasStoreLinks, invitationRoute } from "./link-pages"
import { type PhoneAppSettings, phoneAppSettings } from "./settings"

export interface PhoneAppOptions {
  settings?: PhoneAppSettings
  /** The folder of the app's web build. Without one, the web app is off. */
  webBuild?: string
  /** On a laptop there is no phone app to offer, and a picture may stand in for the camera. */
  isDemo?: boolean
}

/** Serves everything that brings a worker to the app: its web build, and where its links lead. */
export async function offerPhoneApp(
  app: FastifyInstance,
  mount: (route: Route) => void,
  { settings: given = phoneAppSettings.parse({}), webBuild, isDemo }: PhoneAppOptions = {},
): Promise<void> {
  const folder = given.WEB_APP && webBuild && holdsWebBuild(webBuild) ? webBuild : undefined
  const settings = { ...given, WEB_APP: folder !== undefined }
  const routes = [...associationRoutes(settings), getAppRoute(settings)]

  if (!folder) {
    if (!given.WEB_APP) retireWebApp(app)
    routes.push(getAppRoute(settings, "/"), invitationRoute(settings), ...gatePageRoutes(settings))
  } else if (isDemo) {
    await serveWebApp(app, folder, ["picture-check-in"], [`/${INVITE_PATH}/:token`])
  } else {
    const features: WebAppFeature[] = hasStoreLinks(settings) ? ["store-links"] : []
    await serveWebApp(app, folder, features)
    routes.push(invitationRoute(settings))
  }
  routes.forEach(mount)
}
