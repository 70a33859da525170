import { DEVICE_TIME_HEADER, SECOND_MS } from "@cwc/domain"
import type * as z from "zod"
import type { Clock } from "@/lib/clock"
import { parseJson } from "@/lib/parse-json"
import { appLanguage } from "@/lib/words"
import { ApiFailure, failureFrom, noConnection } from "./failure"

const PATIENCE_MS = 15 * SECOND_MS
/** 32 kbit/s: a transfer is given up only when it is slower than one bar of 2G. */
const SLOWEST_BYTES_PER_MS = 4

export interface ApiOptions {
  origin: string
  token?: string
  clock: Clock
  fetch: (url: string, init: RequestInit) => Promise<Response>
  onSignedOut?: () => void
}

export interface Upload {
  fields: Record<string, string>
  file: Blob
}

/** Every method rejects with an ApiFailure. Paths start with "/", so the token stays with `origin`. */
export interface Api {
  get<T>(path: string, schema: z.ZodType<T>, signal?: AbortSignal): Promise<T>
  post<T>(path: string, body: object, schema: z.ZodType<T>, signal?: AbortSignal): Promise<T>
  upload<T>(path: string, upload: Upload, schema: z.ZodType<T>, signal?: AbortSignal): Promise<T>
  download(path: string, signal?: AbortSignal): Promise<Uint8Array>
  /** For a file of this type that may be too large to hold in memory. */
  stream<T>(
    path: string,
    type: string,
    read: (body: ReadableStream<Uint8Array>) => Promise<T>,
  ): Promise<T>
}

interface Call {
  path: string
  body?: string | FormData
  bytesToSend?: number
  signal: AbortSignal | undefined
}

const readJson =
  <T>(schema: z.ZodType<T>) =>
  async (response: Response): Promise<T> => {
    const answer = parseJson(schema, await response.text())
    // A 200 that isn't our record came from something in between, such as a Wi-Fi login page.
    if (answer === null) throw noConnection()
    return answer
  }

async function readFile(response: Response): Promise<Uint8Array> {
  const isOurs = /^(application\/pdf|image\/)/.test(response.headers.get("content-type") ?? "")
  if (!isOurs) throw noConnection()
  return new Uint8Array(await response.arrayBuffer())
}

/** On Android, reading a body that is cut short never ends, even once the request is aborted. */
function unlessAborted<T>(reading: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", reject)
    if (signal.aborted) reject(noConnection())
    reading.then(resolve, reject)
  })
}

export function createApi({ origin, token, clock, fetch, onSignedOut }: ApiOptions): Api {
  async function exchange<T>(call: Call, read: (response: Response) => Promise<T>): Promise<T> {
    const { path, body, signal } = call
    const controller = new AbortController()
    const abort = (): void => controller.abort()
    const allowTimeFor = (bytes: number): (() => void) =>
      clock.after(PATIENCE_MS + bytes / SLOWEST_BYTES_PER_MS, abort)

    let cancelTimeout = allowTimeFor(call.bytesToSend ?? 0)
    signal?.addEventListener("abort", abort)
    if (signal?.aborted) abort()
    try {
      const response = await fetch(origin + path, {
        method: body === undefined ? "GET" : "POST",
        headers: {
          "accept-language": appLanguage(),
          [DEVICE_TIME_HEADER]: new Date(clock.now()).toISOString(),
          ...(token ? { authorization: `Bearer ${token}` } : {}),
          ...(typeof body === "string" ? { "content-type": "application/json" } : {}),
        },
        body,
        credentials: "omit",
        redirect: "error",
        signal: controller.signal,
      })
      cancelTimeout()
      cancelTimeout = allowTimeFor(Number(response.headers.get("content-length")))
      if (response.ok) return await unlessAborted(read(response), controller.signal)
      // The status of a 413 is enough, and the connection is often cut straight after it.
      const text = await unlessAborted(response.text(), controller.signal).catch(() => "")
      throw failureFrom(response.status, text)
    } catch (error) {
      const failure = error instanceof ApiFailure ? error : noConnection()
      if (failure.kind === "signed-out") onSignedOut?.()
      throw failure
    } finally {
      cancelTimeout()
      signal?.removeEventListener("abort", abort)
    }
  }

  return {
    get: (path, schema, signal) => exchange({ path, signal }, readJson(schema)),
    post: (path, body, schema, signal) =>
      exchange({ path, body: JSON.stringify(body), signal }, readJson(schema)),
    upload(path, { fields, file }, schema, signal) {
      const body = new FormData()
      for (const [name, value] of Object.entries(fields)) body.append(name, value)
      body.append("file", file)
      return exchange({ path, body, bytesToSend: file.size, signal }, readJson(schema))
    },
    download: (path, signal) => exchange({ path, signal }, readFile),
    stream: (path, type, read) =>
      exchange({ path, signal: undefined }, async ({ headers, body }) => {
        if (!body || headers.get("content-type") !== type) throw noConnection()
        return read(body)
      }),
  }
}
