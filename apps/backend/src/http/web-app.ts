import { existsSync } from "node:fs"
import { readFile } from "node:fs/promises"
import { join } from "node:path"
import {
  GATE_PATH,
  SERVICE_WORKER_PATH,
  SIGNED_IN_PATH,
  WEB_APP_FEATURES_TAG,
  type WebAppFeature,
} from "@cwc/domain"
import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

const SCRIPT_TYPE = "text/javascript; charset=utf-8"
const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//

// It takes over once the last tab has closed, and leaves the worker's queue and drafts alone.
const RETIRING_WORKER = `addEventListener("activate", (event) => event.waitUntil((async () => {
  for (const name of await caches.keys()) if (name.startsWith("worker-app")) await caches.delete(name)
  await registration.unregister()
})()))`

function serveText(app: FastifyInstance, url: string, type: string, text: string): void {
  app.get(url, { schema: { hide: true } }, (_request, reply) => reply.type(type).send(text))
}

export function holdsWebBuild(folder: string): boolean {
  return existsSync(join(folder, SERVICE_WORKER_PATH))
}

/** Serves the app's web build, at the addresses that its links and sign-in lead to as well. */
export async function serveWebApp(
  app: FastifyInstance,
  folder: string,
  features: WebAppFeature[],
  otherPaths: string[] = [],
): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook("onSend", async (request, reply) => {
      if (reply.statusCode >= 400) return
      const isLasting = NAMED_BY_CONTENT.test(request.url)
      reply.header("cache-control", isLasting ? "public, max-age=31536000, immutable" : "no-cache")
      reply.header("vary", "accept-encoding")
    })
    await scope.register(fastifyStatic, {
      root: folder,
      wildcard: false,
      index: false,
      preCompressed: true,
      decorateReply: false,
      globIgnore: ["**/*.br", "index.html", "metadata.json", SERVICE_WORKER_PATH.slice(1)],
    })
  })

  const read = (name: string): Promise<string> => readFile(join(folder, name), "utf8")
  const tag = `<meta name="${WEB_APP_FEATURES_TAG}" content="${features.join(" ")}" />`
  const page = (await read("index.html")).replace("</head>", `${tag}</head>`)
  for (const url of ["/", `/${SIGNED_IN_PATH}`, GATE_PATH, ...otherPaths])
    serveText(app, url, "text/html; charset=utf-8", page)

  // The features are part of the page's revision, so that phones pick up a changed setting.
  const worker = (await read(SERVICE_WORKER_PATH)).replace("%FEATURES%", features.join())
  serveText(app, SERVICE_WORKER_PATH, SCRIPT_TYPE, worker)
}

/** A browser keeps its saved copy of the app when the service worker is merely missing. */
export function retireWebApp(app: FastifyInstance): void {
  serveText(app, SERVICE_WORKER_PATH, SCRIPT_TYPE, RETIRING_WORKER)
}
