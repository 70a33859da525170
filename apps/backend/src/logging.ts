import type { FastifyReply, FastifyRequest } from "fastify"

interface LoggableError {
  type: string
  code: unknown
  frames: string[]
  cause: LoggableError | undefined
}

/** An error without its message: database and mail errors quote the values that they were given. */
export function loggableError(error: unknown): LoggableError | undefined {
  if (!(error instanceof Error)) return undefined
  const afterMessage = error.stack?.split(error.message || "\n").at(-1) ?? ""
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: loggableError(error.cause),
  }
}

/** Names the route's pattern, never its URL or the caller's address. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  })
  done()
}
