import { errorBodySchema } from "@cwc/domain"
import createClient from "openapi-fetch"
import { currentToken, markLapsed } from "../session/store"
import type { components, paths } from "./openapi"

export type Schemas = components["schemas"]

const NO_ANSWER = "The server didn't answer. Check your connection, then try again."
const LAPSED = "That didn't go through, because your sign-in had ended. Try again."

/** The server's verdict on a request. Sending the same again would get the same. */
class Refusal extends Error {}

export const isRefusal = (error: unknown): error is Refusal => error instanceof Refusal

/** The Idempotency-Key of each POST whose fate is unknown, by its content. */
const unanswered = new Map<string, string>()

async function contentOf(request: Request): Promise<string> {
  if (!request.headers.get("content-type")?.startsWith("multipart/")) return request.text()
  return JSON.stringify([...(await request.formData())], (_, value) =>
    value instanceof File ? [value.name, value.size] : value,
  )
}

/** A double tap or a retry has the same content, so it gets the same key and makes one record. */
async function addIdempotencyKey(request: Request): Promise<void> {
  const content = `${request.url} ${await contentOf(request.clone())}`
  const key = unanswered.get(content) ?? crypto.randomUUID()
  unanswered.set(content, key)
  request.headers.set("idempotency-key", key)
}

/** Sends as whoever is signed in. Any failure is thrown, with a message that is fit to show. */
export async function sendRequest(request: Request): Promise<Response> {
  const token = currentToken()
  if (token) request.headers.set("authorization", `Bearer ${token}`)
  request.headers.set("x-device-time", new Date().toISOString())
  const { pathname } = new URL(request.url)
  const isChange = request.method !== "GET" && pathname.startsWith("/admin/")
  if (isChange && request.method === "POST") await addIdempotencyKey(request)
  let response: Response
  try {
    response = await fetch(request)
    // An answer can also be lost part-way through.
    await response.clone().blob()
  } catch {
    throw new Error(NO_ANSWER)
  }
  if (response.ok) {
    // After any other change, the same content is a new wish and not a retry.
    if (isChange) unanswered.clear()
    return response
  }
  if (response.status === 401 && token && !pathname.startsWith("/auth/")) {
    markLapsed(token)
    // The sign-in page covers this, so it is read only after signing in again.
    throw new Error(LAPSED)
  }
  const { data } = errorBodySchema.safeParse(await response.json().catch(() => null))
  throw data && response.status < 500
    ? new Refusal(data.error.message)
    : new Error(data?.error.message ?? NO_ANSWER)
}

function serialiseBody(body: unknown): string | FormData {
  const fields: [string, string | Blob | undefined][] = Object.entries(body ?? {})
  if (!fields.some(([, value]) => value instanceof Blob)) return JSON.stringify(body)
  const form = new FormData()
  for (const [name, value] of fields) if (value !== undefined) form.append(name, value)
  return form
}

export const api = createClient<paths>({ fetch: sendRequest, bodySerializer: serialiseBody })

export async function answerOf<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request
  if (data === undefined) throw new Error(NO_ANSWER)
  return data
}

export const byId = (id: string): { params: { path: { id: string } } } => ({
  params: { path: { id } },
})
