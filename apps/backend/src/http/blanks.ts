import type { FastifyInstance, preValidationHookHandler } from "fastify"
import * as z from "zod"
import type { Route } from "./route"

/** Many clients send a JSON content type on every request, with or without a body. */
export function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error")
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null, undefined)),
  )
}

function optionalFields(schema: z.ZodType | undefined): string[] {
  const fields = schema instanceof z.ZodObject ? Object.entries<z.ZodType>(schema.shape) : []
  return fields.filter(([, field]) => field.safeParse(undefined).success).map(([name]) => name)
}

function dropBlanks(given: unknown, names: string[]): void {
  if (typeof given !== "object" || given === null) return
  for (const name of names) {
    const value: unknown = Reflect.get(given, name)
    if (value === "" || value === null) Reflect.deleteProperty(given, name)
  }
}

/** Forms and serialisers send "" or null for an optional field that was left out. */
export function blankReader(route: Route): preValidationHookHandler {
  const inQuery = optionalFields(route.query)
  // In a PATCH every field is optional, and a blank one is a mistake worth naming.
  const inBody = route.method === "PATCH" ? [] : optionalFields(route.body)
  return (request, _reply, done) => {
    request.body ??= {}
    dropBlanks(request.query, inQuery)
    dropBlanks(request.body, inBody)
    done()
  }
}
