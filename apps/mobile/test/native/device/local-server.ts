import { createServer, type IncomingMessage, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"
import { afterAll, beforeAll, beforeEach } from "@jest/globals"

export interface Received {
  request: IncomingMessage
  body: Buffer
}

/** A loopback server for the tests of one adapter. It records what reaches it. */
export function localServer(answer: (received: Received, response: ServerResponse) => void) {
  const local = { url: "", received: [] as Received[] }
  const server = createServer(async (request, response) => {
    const received = { request, body: await buffer(request) }
    local.received.push(received)
    answer(received, response)
  })
  beforeAll(async () => {
    await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve))
    local.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  })
  beforeEach(() => {
    local.received = []
  })
  afterAll(() => {
    server.close().closeAllConnections()
  })
  return local
}
