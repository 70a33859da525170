import { type AlarmKind, countStatuses, londonTime, type RollCall } from "@cwc/domain"
import { type ReactElement, useCallback, useEffect, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import { AddSheet } from "../components/add-sheet"
import { CountingList } from "../components/counting-list"
import { EndSheet } from "../components/end-sheet"
import { Footer } from "../components/footer"
import { ListHead } from "../components/list-head"
import { NameSheet } from "../components/name-sheet"
import { Page } from "../components/page"
import { PaperList } from "../components/paper-list"
import { PersonSheet } from "../components/person-sheet"
import { Readiness } from "../components/readiness"
import { RefusedEntries } from "../components/refused-entries"
import { SignInSheet } from "../components/sign-in-sheet"
import type { OfflineCopy } from "../hooks/use-offline-copy"
import { useOverlay } from "../hooks/use-overlay"
import type { Moment } from "../hooks/use-phone"
import { useSearch } from "../hooks/use-search"
import type { Phone } from "../phone/phone"
import { ownName } from "../phone/view"

interface CountingScreenProps extends Moment {
  phone: Phone
  copy: OfflineCopy
  rollCall: RollCall
  onEnd: (kind: AlarmKind) => void
}

export function CountingScreen({
  phone,
  copy,
  rollCall,
  onEnd,
  ...moment
}: CountingScreenProps): ReactElement {
  const { state, view, today } = moment
  const { standings } = view
  const search = useSearch(standings)
  const { shown, open, close } = useOverlay<
    "end" | "add" | "name" | "signIn" | { personId: string }
  >()
  const openPerson = useCallback((personId: string) => open({ personId }), [open])
  const opened =
    typeof shown === "object" && standings.find(({ person }) => person.id === shown.personId)
  const [additions, setAdditions] = useState(0)
  useEffect(() => void scrollTo(0, 0), [])

  function showAddition(): void {
    search.setText("")
    setAdditions(additions + 1)
    close()
  }
  const adding = { phone, standings, searched: search.text, onDone: showAddition, onClose: close }

  return (
    <Page
      subtitle={`${state.list?.site.name} · from ${londonTime(rollCall.startedAt)}`}
      actions={
        <ActionButton size="small" aria-label="End roll call" onClick={() => open("end")}>
          End
        </ActionButton>
      }
    >
      <div className="flex min-h-screen flex-col print:hidden">
        <ListHead {...moment} search={search} />
        <RefusedEntries {...moment} onDismiss={phone.dismissRefusals} />
        {/* A new key regroups the rows. */}
        <CountingList
          key={`${additions} ${search.text}`}
          phone={phone}
          standings={search.found}
          today={today}
          onOpen={openPerson}
          onAdd={() => open("add")}
        >
          <Footer {...moment}>
            <Readiness {...moment} copy={copy} />
            {state.list?.link.canSignIn && (
              <ActionButton size="small" onClick={() => open("signIn")}>
                Sign someone in
              </ActionButton>
            )}
            <ActionButton
              size="small"
              onClick={() => open("name")}
            >{`Ticking as ${ownName(state)}: change`}</ActionButton>
            <ActionButton size="small" onClick={() => print()}>
              Print
            </ActionButton>
          </Footer>
        </CountingList>
      </div>
      <PaperList {...moment} />
      {shown === "end" && (
        <EndSheet counts={countStatuses(standings)} onEnd={onEnd} onClose={close} />
      )}
      {shown === "add" && <AddSheet {...adding} />}
      {shown === "signIn" && <SignInSheet {...adding} />}
      {shown === "name" && <NameSheet phone={phone} onClose={close} />}
      {opened && (
        <PersonSheet phone={phone} standing={opened} counting today={today} onClose={close} />
      )}
    </Page>
  )
}
