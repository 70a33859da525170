import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { INVITE_PATH, SIGNED_IN_PATH } from "@cwc/domain"
import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

/** Serves the app's web build, at the addresses that its links and sign-in lead to as well. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, { root: folder, wildcard: false, index: false })
  const shell = await readFile(join(folder, "index.html"))
  for (const url of ["/", `/${SIGNED_IN_PATH}`, `/${INVITE_PATH}/:token`]) {
    app.get(url, { schema: { hide: true } }, (_request, reply) =>
      reply.type("text/html; charset=utf-8").send(shell),
    )
  }
}
