import type { FileType } from "@cwc/domain"

export interface Reply {
  status: number
  text: string
}

export interface TestWorker {
  id: string
  token: string
  site: { id: string; name: string; qrToken: string; agreementVersion: number }
  newAssignment(): Promise<string>
  newPeriod(): Promise<string>
  /** A line for each record and file that the server holds for this worker, in `fact`'s words. */
  facts(): Promise<string[]>
}

/** A server for the queue to send to: the real one, or a quick model of it. */
export interface Backend {
  origin: string
  addWorker(): Promise<TestWorker>
  handle(url: string, init: RequestInit): Promise<Reply>
  /** A file that no other number gives. Its `mark` can be read back from what the server stored. */
  fileFor(number: number): Promise<{ type: FileType; bytes: Uint8Array; mark: string }>
}

/** Records are told apart by their content, so one stored under two clientIds shows as two. */
export const fact = (...parts: unknown[]) => parts.flat().join(" ")

export const errorReply = (status: number, message = "That isn't allowed."): Reply => ({
  status,
  text: JSON.stringify({ error: { code: "test", message } }),
})

export const loginPage = (status: number): Reply => ({ status, text: "<h1>Site Wi-Fi</h1>" })

/** As much of a Response as the client reads: a real one takes most of a simulation's time. */
export const asResponse = ({ status, text }: Reply) =>
  ({ status, ok: status < 300, headers: new Map(), text: async () => text }) as unknown as Response

export const clientIdIn = ({ body }: RequestInit): string =>
  body instanceof FormData ? body.get("clientId") : JSON.parse(body as string).clientId

/** The path without its ids: "/attendance/check-out". */
export const routeOf = (url: string) => url.replace(/^\w+:\/\/[^/]+|\/[0-9a-f-]{36}/g, "")

export const idOf = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`
