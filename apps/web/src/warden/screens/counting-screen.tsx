import { type AlarmKind, countStatuses, londonTime, type RollCall } from "@cwc/domain"
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef, useState } from "react"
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
import { SameAlarmSheet } from "../components/same-alarm-sheet"
import { SignInSheet } from "../components/sign-in-sheet"
import type { OfflineCopy } from "../hooks/use-offline-copy"
import { useOverlay } from "../hooks/use-overlay"
import type { Moment } from "../hooks/use-phone"
import { useSearch } from "../hooks/use-search"
import { useTapGuard } from "../hooks/use-tap-guard"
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
  const { state, view, now, today } = moment
  const { standings, earlier } = view
  const search = useSearch(standings)
  const { shown, open, close } = useOverlay<
    "end" | "earlier" | "add" | "name" | "signIn" | { personId: string }
  >()
  const openPerson = useCallback((personId: string) => open({ personId }), [open])
  const opened =
    typeof shown === "object" && standings.find(({ person }) => person.id === shown.personId)
  const [regroupings, setRegroupings] = useState(0)
  useEffect(() => void scrollTo(0, 0), [])

  // Rows move when a notice comes or goes, and when another warden's Start brings this screen up.
  const guard = useTapGuard()
  const notices = `${state.refusedEntries.length} ${Boolean(earlier)}`
  const noticesBefore = useRef(state.unsentMarks.length > 0 ? notices : undefined)
  useLayoutEffect(() => {
    if (notices !== noticesBefore.current) guard.rowsMoved()
    noticesBefore.current = notices
  }, [notices, guard])

  function countEarlierTicks(): void {
    phone.countEarlierTicks()
    showRegrouped()
  }

  function showRegrouped(): void {
    search.setText("")
    setRegroupings(regroupings + 1)
    close()
  }
  const adding = { phone, standings, searched: search.text, onDone: showRegrouped, onClose: close }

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
        {earlier && (
          <ActionButton size="small" className="mt-2" onClick={() => open("earlier")}>
            {`Same alarm as at ${londonTime(earlier.startedAt)}?`}
            <span className="block text-sm font-normal">Those ticks are not being counted.</span>
          </ActionButton>
        )}
        {/* A new key regroups the rows. */}
        <CountingList
          key={`${regroupings} ${search.text}`}
          phone={phone}
          guard={guard}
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
      {shown === "earlier" && earlier && (
        <SameAlarmSheet
          lapsed={earlier}
          now={now}
          onSame={countEarlierTicks}
          onNew={close}
          onClose={close}
        />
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
