import { createContext, useContext } from "react"
import type { Schemas } from "../api/client"

export const CallerContext = createContext<Schemas["Caller"] | null>(null)

export function useCaller(): Schemas["Caller"] {
  const caller = useContext(CallerContext)
  if (!caller) throw new Error("Nobody is signed in")
  return caller
}

export type Share = "company" | "sites" | "pay"

/** Which parts of the office to offer. The server enforces the same limits. */
export function useShares(): Record<Share, boolean> {
  const { role } = useCaller()
  return { company: role === "owner", sites: role !== "payroll", pay: role !== "site_manager" }
}
