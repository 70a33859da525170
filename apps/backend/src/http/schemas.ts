import type { FastifyInstance } from "fastify"
import { validatorCompiler } from "fastify-type-provider-zod"
import * as z from "zod"

/** Requests and answers both pass through their schemas, which zod compiles to plain functions. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  )
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema)
    return (answer) => JSON.stringify(compiled.parse(answer))
  })
}
