import type { preParsingHookHandler } from "fastify"
import * as z from "zod"
import { Refusal } from "./refusals"
import type { Route } from "./route"

const LONGEST_NAME_SHOWN = 60

/** A hook that refuses an unknown query parameter, or a mistyped filter would list everything. */
export function knownParametersOnly({ query }: Route): preParsingHookHandler {
  const described = query && z.toJSONSchema(query, { io: "input", unrepresentable: "any" })
  const known = Object.keys(described?.properties ?? {})
  const hint = known.length > 0 ? `It takes ${known.join(", ")}.` : "It takes none."

  return (request, _reply, _payload, done) => {
    const unknown = Object.keys(request.query ?? {}).find((name) => !known.includes(name))
    if (unknown === undefined) return done()
    const name = JSON.stringify(unknown.slice(0, LONGEST_NAME_SHOWN))
    return done(new Refusal("invalid", `This address has no query parameter ${name}. ${hint}`))
  }
}
