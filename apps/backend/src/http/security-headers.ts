import { IncomingMessage, ServerResponse } from "node:http"
import { Socket } from "node:net"
import type { FastifyInstance } from "fastify"
import helmet from "helmet"

const addHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      "default-src": ["'self'"],
      "script-src": ["'self'", "'wasm-unsafe-eval'"],
      "style-src": ["'self'", "'unsafe-inline'"],
      "img-src": ["'self'", "data:", "blob:"],
      "font-src": ["'self'", "data:"],
      "connect-src": ["'self'", "data:", "blob:"],
      "worker-src": ["'self'", "blob:"],
      "object-src": ["'none'"],
      "base-uri": ["'none'"],
      "frame-ancestors": ["'none'"],
    },
  },
})

/** Pages load nothing from another origin, and no answer is stored unless its route says so. */
export function sendSecurityHeaders(app: FastifyInstance): void {
  // They are the same for every answer, so they are worked out once, on a blank one.
  const blank = new ServerResponse(new IncomingMessage(new Socket()))
  addHelmetHeaders(blank.req, blank, () => {})
  const headers = { ...blank.getHeaders(), "cache-control": "no-store" }
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers)
    done()
  })
}
