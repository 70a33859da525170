import { APP_NAME } from "@cwc/domain"
import swagger from "@fastify/swagger"
import swaggerUi from "@fastify/swagger-ui"
import type { FastifyInstance } from "fastify"
import { jsonSchemaTransform } from "fastify-type-provider-zod"
import backend from "../../package.json"
import { builtFolder } from "../paths"

const bearer = (description: string) => ({ type: "http", scheme: "bearer", description }) as const

/** The OpenAPI document, generated from the schemas that validate requests, and a page to try it. */
export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: APP_NAME, version: backend.version },
      components: {
        securitySchemes: {
          admin: bearer("A company's admin key"),
          worker: bearer("A worker's token, from sign-in"),
          warden: bearer("The secret of a roll-call link"),
          operator: bearer("OPERATOR_KEY"),
        },
      },
    },
  })
  await app.register(swaggerUi, {
    routePrefix: "/docs",
    baseDir: builtFolder("backend/static"),
    theme: { title: `${APP_NAME} API` },
  })
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger())
}
