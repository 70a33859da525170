import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData"
import { host } from "./host"
import { never, state } from "./state"

const LOOPBACK = ["127.0.0.1", "localhost", "[::1]"]

/** Forms go through expo/fetch's own encoder, which throws on a `{uri, name, type}` part. */
async function encode(init: RequestInit): Promise<RequestInit> {
  if (!(init.body instanceof FormData)) return init
  const { body, boundary } = await convertFormDataAsync(init.body)
  const headers = new Headers(init.headers)
  headers.set("content-type", `multipart/form-data; boundary=${boundary}`)
  return { ...init, headers, body: body as BodyInit }
}

/** Stands in for expo/fetch, over a real socket. Like Android's, it has no timeout of its own. */
export async function fetch(url: string | URL, init: RequestInit = {}): Promise<Response> {
  const { process } = state
  if (!process.alive) return never
  const request = await encode(init)
  const connection = new AbortController()
  if (state.airplaneMode) connection.abort()
  const sent = {
    method: request.method ?? "GET",
    url: String(url),
    path: new URL(url).pathname,
    headers: new Headers(request.headers),
    signal: init.signal,
  }
  state.sent.push(sent)
  if (!LOOPBACK.includes(new URL(url).hostname))
    throw new Error(`fetch failed: ${url} is not local`)

  process.requests.add(connection)
  try {
    const signal = AbortSignal.any([connection.signal, ...(init.signal ? [init.signal] : [])])
    signal.throwIfAborted()
    const response = await new Promise<Response>((resolve, reject) => {
      signal.addEventListener("abort", () => reject(signal.reason))
      state.wire(sent, () => host.fetch(sent.url, { ...request, signal })).then(resolve, reject)
    })
    if (!process.alive) return never
    // Parsed here, so that the objects belong to the test's realm and not to Node's.
    return Object.assign(response, { json: async () => JSON.parse(await response.text()) })
  } catch (cause) {
    if (!process.alive) return never
    throw new Error(`fetch failed: ${(cause as Error).message}`, { cause })
  } finally {
    process.requests.delete(connection)
  }
}
