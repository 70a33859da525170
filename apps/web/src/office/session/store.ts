import { OFFICE_SESSION_KEY } from "@cwc/domain"
import { useSyncExternalStore } from "react"
import * as z from "zod"

const sessionSchema = z.object({
  email: z.string(),
  companyId: z.string(),
  accounts: z.array(
    z.object({ companyId: z.string(), companyName: z.string(), token: z.string() }),
  ),
})

/** `lapsed` is never stored. It keeps a half-typed form alive behind the sign-in page. */
export type Session = z.infer<typeof sessionSchema> & { lapsed?: true }

function readStored(): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(localStorage.getItem(OFFICE_SESSION_KEY) ?? ""))
  } catch {
    return null
  }
}

let session = readStored()
const listeners = new Set<() => void>()

function announce(next: Session | null): void {
  session = next
  for (const listener of listeners) listener()
}

// Signing in or out holds for every tab.
addEventListener("storage", ({ key }) => {
  if (key === OFFICE_SESSION_KEY || key === null) announce(readStored())
})

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const useSession = (): Session | null => useSyncExternalStore(subscribe, () => session)

export function saveSession(next: Session | null): void {
  if (next) localStorage.setItem(OFFICE_SESSION_KEY, JSON.stringify(next))
  else localStorage.removeItem(OFFICE_SESSION_KEY)
  announce(next)
}

export function currentToken(): string | undefined {
  return session?.accounts.find(({ companyId }) => companyId === session?.companyId)?.token
}

export function markLapsed(token: string): void {
  if (session && token === currentToken()) announce({ ...session, lapsed: true })
}
