import { createContext, use } from "react"
import type { Account } from "@/services/session/account"

export const AccountContext = createContext<Account | null>(null)

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error("This screen needs a signed-in worker")
  return account
}
