import {
  asResponse,
  clientIdIn,
  errorReply,
  loginPage,
  type Reply,
  routeOf,
} from "../support/backend"
import type { Run, World } from "./world"

/** Each may or may not have reached the server. Null is a dropped connection. */
const FAULTS: Record<string, Reply | null | "silence"> = {
  dropped: null,
  hang: "silence",
  "401": errorReply(401),
  "408": errorReply(408),
  "429": errorReply(429),
  "500": errorReply(500),
  "502 page": loginPage(502),
  "200 page": loginPage(200),
  "401 page": loginPage(401),
  "403 page": loginPage(403),
}
const REFUSALS = [errorReply(403), errorReply(409), errorReply(422), loginPage(413)]

export type Wire = ReturnType<typeof createWire>

/** The network as the phone meets it, and a log of what it did. */
export function createWire(world: World) {
  const { backend, chance, pick } = world
  const passedOn = new Set<string>()
  /** "route clientId" of each write, in the order that the server first accepted them. */
  const accepted = new Set<string>()
  const refusedIds = new Set<string>()

  function send(url: string, init: RequestInit, answer: (reply: Reply | null) => void) {
    const clientId = clientIdIn(init)
    const key = `${routeOf(url)} ${clientId}`
    const land = async () => {
      const reply = await backend.handle(url, init)
      if (reply.status === 200) accepted.add(key)
      else refusedIds.add(clientId)
      return reply
    }

    // The server never refuses a repeat, so only a write that it can't have is refused here.
    if (!passedOn.has(key) && chance(world.networkFaultRate / 4)) {
      world.count("refusal")
      refusedIds.add(clientId)
      return answer(pick(REFUSALS))
    }
    if (!chance(world.networkFaultRate)) {
      passedOn.add(key)
      return world.schedule({ take: async () => answer(await land()) })
    }

    const [name, fault] = pick(Object.entries(FAULTS))
    const fate = pick(["never lands", "lands, reply lost", "lands late"])
    world.count(name)
    world.count(fate)
    if (fate !== "never lands") passedOn.add(key)
    if (fate === "lands, reply lost") world.schedule({ take: land })
    if (fate === "lands late") world.stragglers.push({ take: land })
    if (fault !== "silence") answer(fault)
  }

  const fetchFor = (run: Run) => (url: string, init: RequestInit) => {
    const route = routeOf(url)
    run.awaiting.push(route)
    return new Promise<Response>((resolve, reject) => {
      const fail = () => reject(new TypeError("Network request failed"))
      if (init.signal?.aborted) return fail()
      init.signal?.addEventListener("abort", fail)
      const answer = (reply: Reply | null) => {
        if (run.alive)
          world.schedule({ run, take: reply ? () => resolve(asResponse(reply)) : fail })
      }
      world.schedule({ run, take: () => send(url, init, answer) })
    }).finally(() => run.awaiting.splice(run.awaiting.indexOf(route), 1))
  }

  return { fetchFor, accepted, refusedIds }
}
