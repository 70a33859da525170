import { join } from "node:path"
import { createServer } from "vite"
import { ROOT } from "../commands.mjs"

const APP_PAGES = String.raw`^/(|signed-in|gate|invite/[^/]+)(\?|$)`
const APP_FILES = String.raw`^/(assets/|vendor/|icon-|manifest\.|symbolicate|[^?]*\.(bundle|map)\?)`
const METRO_SOCKETS = String.raw`^/(hot|message)(\?|$)`
const NOT_VITES_OWN = "^/(?!@|src/|node_modules/)"

/**
 * Gives Vite's own file for a page of apps/web. A service worker would hide edits, so it gets a 404.
 * @param {import("node:http").IncomingMessage} request
 */
function ownPage({ url = "" }) {
  if (/^\/(service-worker|roll-call-offline)\.js/.test(url)) return false
  if (/^\/office(\/|\?|$)/.test(url)) return "/office.html"
  return url === "/roll-call" ? "/warden.html" : undefined
}

/**
 * Puts the three apps at one origin, as they are in production.
 * @param {Record<"pages" | "server" | "metro", number>} ports
 */
export async function servePages(ports) {
  const metro = { target: `http://localhost:${ports.metro}` }
  const vite = await createServer({
    root: join(ROOT, "apps/web"),
    clearScreen: false,
    server: {
      host: "127.0.0.1",
      port: ports.pages,
      strictPort: true,
      proxy: {
        [APP_PAGES]: metro,
        [APP_FILES]: metro,
        [METRO_SOCKETS]: { ...metro, ws: true },
        [NOT_VITES_OWN]: { target: `http://127.0.0.1:${ports.server}`, bypass: ownPage },
      },
    },
  })
  await vite.listen()
}
