import { type DEVICE_TIME_HEADER, type ErrorBody, ROLL_CALL_PATH, SECOND_MS } from "@cwc/domain"
import { isoTime } from "./clock"

/** A signal can connect and carry nothing, so a request that gets no answer is soon tried again. */
export const ANSWER_WITHIN_MS = 10 * SECOND_MS
const DOWNLOAD_WITHIN_MS = 90 * SECOND_MS

// Importing its value would bring zod into the page.
const CLOCK_HEADER: typeof DEVICE_TIME_HEADER = "x-device-time"
const VERDICTS = ["unauthorized", "forbidden", "not_found", "invalid", "wrong_state"]

/** Our own server's last word on a request. A Wi-Fi login page or a proxy's error is never one. */
export class Refused extends Error {
  readonly code: string

  constructor({ code, message }: ErrorBody["error"]) {
    super(message)
    this.code = code
  }
}

export const isDeadLink = (error: unknown): error is Refused & { code: "unauthorized" } =>
  error instanceof Refused && error.code === "unauthorized"

export interface Device {
  now: () => number
  fetch: (path: string, init: RequestInit) => Promise<Response>
}

export interface Answer<Body> {
  body: Body
  /** All by this phone's clock. */
  askedAt: number
  answeredAt: number
  readAt: number
}

export interface Api {
  get<Body>(path: string, query: Record<string, string | undefined>): Promise<Answer<Body>>
  post(path: string, body: unknown): Promise<unknown>
}

export function openApi(secret: string, device: Device): Api {
  async function send<Body>(path: string, sent?: unknown): Promise<Answer<Body>> {
    const stop = new AbortController()
    let timer = setTimeout(() => stop.abort(), ANSWER_WITHIN_MS)
    try {
      const askedAt = device.now()
      const response = await device.fetch(`${ROLL_CALL_PATH}/${path}`, {
        method: sent ? "POST" : "GET",
        headers: {
          authorization: `Bearer ${secret}`,
          ...(sent ? { "content-type": "application/json", [CLOCK_HEADER]: isoTime(askedAt) } : {}),
        },
        body: sent ? JSON.stringify(sent) : undefined,
        signal: stop.signal,
      })
      const answeredAt = device.now()
      clearTimeout(timer)
      timer = setTimeout(() => stop.abort(), DOWNLOAD_WITHIN_MS)
      const body = (await response.json()) as Body & Partial<ErrorBody>
      if (body.error && VERDICTS.includes(body.error.code)) throw new Refused(body.error)
      if (!response.ok) throw new Error(`The server answered ${response.status}`)
      return { body, askedAt, answeredAt, readAt: device.now() }
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    get(path, query) {
      const given = Object.entries(query).filter((pair): pair is [string, string] =>
        Boolean(pair[1]),
      )
      return send(`${path}?${new URLSearchParams(given)}`)
    },
    post: send,
  }
}
