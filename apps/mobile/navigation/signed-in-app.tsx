import { PortalHost } from "@rn-primitives/portal"
import { QueryClientProvider } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { AccountContext } from "@/hooks/use-account"
import type { Account } from "@/services/session/account"
import { SignedInStack } from "./signed-in-stack"

export function SignedInApp({ account }: { account: Account }): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.records.client}>
        <SignedInStack />
        <PortalHost />
      </QueryClientProvider>
    </AccountContext>
  )
}
