import { phone } from "../doubles/phone"
import { clearWire, type Wire } from "../doubles/state"

/** Puts `fault` on requests such as "POST /uploads" or /^POST /, over any earlier one. */
export function intercept(route: string | RegExp, fault: Wire) {
  const others = phone.wire
  phone.wire = (request, deliver) => {
    const line = `${request.method} ${request.path}`
    const matches = typeof route === "string" ? line === route : route.test(line)
    return (matches ? fault : others)(request, deliver)
  }
}

export function mendWire() {
  phone.wire = clearWire
}

/** The request never arrives, and the answer is the server's own error body. */
export const refuse =
  (status: number, message = "That was not accepted."): Wire =>
  async () =>
    Response.json({ error: { code: "refused", message } }, { status })

export const dropRequest: Wire = () => Promise.reject(new Error("The connection was lost"))

/** The server stores the write, and its answer is lost. */
export const dropReply: Wire = async (request, deliver) => {
  await deliver()
  return dropRequest(request, deliver)
}

/** The server answers at once, and the phone hears it only after `release`. */
export function holdReplies(route: string | RegExp) {
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  const held = { count: 0, release }
  intercept(route, async (_request, deliver) => {
    const reply = await deliver()
    held.count++
    await released
    return reply
  })
  return held
}
