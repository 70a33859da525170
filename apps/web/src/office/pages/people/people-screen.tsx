import type { ReactElement, ReactNode } from "react"
import { useShares } from "../../session/caller"
import { LinkButton } from "../../ui/buttons"
import { Screen } from "../../ui/layout"
import { InviteWorker } from "./invite"

export function PeopleScreen({ children }: { children: ReactNode }): ReactElement {
  const shares = useShares()
  return (
    <Screen
      title="People"
      tabs={{
        Workers: "/people",
        Cards: shares.sites && "/people/cards",
        Mail: shares.sites && "/people/mail",
      }}
      actions={
        shares.company && (
          <>
            <LinkButton to="/people/import">Import a list</LinkButton>
            <InviteWorker />
          </>
        )
      }
    >
      {children}
    </Screen>
  )
}
