import { APP_NAME } from "@cwc/domain"
import swagger from "@fastify/swagger"
import swaggerUi from "@fastify/swagger-ui"
import type { FastifyInstance } from "fastify"
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod"
import backend from "../../package.json"
import { builtFolder } from "../paths"

const bearer = (description: string) => ({ type: "http", scheme: "bearer", description }) as const

type ApiDocument = ReturnType<typeof jsonSchemaTransformObject>

const schemasCitedIn = (part: unknown): string[] =>
  JSON.stringify(part)?.match(/(?<="#\/components\/schemas\/)[^"]+/g) ?? []

/** Every named schema is generated as both an input and an output, though few are used as both. */
function withoutUnusedSchemas(document: ApiDocument): ApiDocument {
  const schemas = ("components" in document && document.components?.schemas) || {}
  const used = new Set(schemasCitedIn(document.paths))
  for (const name of used) for (const cited of schemasCitedIn(schemas[name])) used.add(cited)
  for (const name of Object.keys(schemas)) if (!used.has(name)) delete schemas[name]
  return document
}

/** The OpenAPI document, generated from the schemas that validate requests, and a page to try it. */
export async function serveApiDocs(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    transformObject: (generated) => withoutUnusedSchemas(jsonSchemaTransformObject(generated)),
    openapi: {
      openapi: "3.1.0",
      info: { title: APP_NAME, version: backend.version },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          admin: bearer("One of a company's keys, or a staff member's token"),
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
