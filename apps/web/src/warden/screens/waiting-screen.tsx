import { canResumeRollCall, type FinishedRollCall } from "@cwc/domain"
import { type ReactElement, useCallback, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import { BottomBar } from "../components/bottom-bar"
import { Footer } from "../components/footer"
import { LastRollCall } from "../components/last-roll-call"
import { ListHead } from "../components/list-head"
import { NameSheet } from "../components/name-sheet"
import { Page } from "../components/page"
import { PaperList } from "../components/paper-list"
import { PersonSheet } from "../components/person-sheet"
import { Readiness } from "../components/readiness"
import { RefusedEntries } from "../components/refused-entries"
import { SameAlarmSheet } from "../components/same-alarm-sheet"
import { Sections } from "../components/sections"
import { SignInSheet } from "../components/sign-in-sheet"
import type { OfflineCopy } from "../hooks/use-offline-copy"
import { useOverlay } from "../hooks/use-overlay"
import type { Moment } from "../hooks/use-phone"
import { useSearch } from "../hooks/use-search"
import type { Phone } from "../phone/phone"

interface WaitingScreenProps extends Moment {
  phone: Phone
  copy: OfflineCopy
  finished: FinishedRollCall | undefined
  onReport: () => void
}

/** Before the alarm: who is on site, and signing people in and out. */
export function WaitingScreen({
  phone,
  copy,
  finished,
  onReport,
  ...moment
}: WaitingScreenProps): ReactElement {
  const { state, view, now, today } = moment
  const { standings, rollCall } = view
  const search = useSearch(standings)
  const { shown, open, close } = useOverlay<"name" | "signIn" | { personId: string }>()
  const openPerson = useCallback((personId: string) => open({ personId }), [open])
  const opened =
    typeof shown === "object" && standings.find(({ person }) => person.id === shown.personId)
  const canSignIn = state.list?.link.canSignIn
  const canResume = rollCall && canResumeRollCall(rollCall, now)
  const [questionClosed, setQuestionClosed] = useState(false)
  const isAsking = canResume && rollCall.ends.length === 0 && !questionClosed && !shown

  function showSignedIn(): void {
    search.setText("")
    close()
  }

  return (
    <Page
      subtitle={state.list?.site.name}
      actions={
        <ActionButton size="small" onClick={() => print()}>
          Print
        </ActionButton>
      }
    >
      <div className="flex min-h-screen flex-col print:hidden">
        <ListHead {...moment} search={search} />
        {!search.text && (
          <div className="mt-3 flex flex-col gap-2">
            <RefusedEntries {...moment} onDismiss={phone.dismissRefusals} />
            {finished && (
              <LastRollCall
                finished={finished}
                now={now}
                onReport={onReport}
                onResume={canResume ? phone.resume : undefined}
              />
            )}
            <Readiness {...moment} copy={copy} />
            <ActionButton size="small" onClick={() => open("name")}>
              {state.holder.name ? `${state.holder.name}: change name` : "Add your name"}
            </ActionButton>
          </div>
        )}
        <Sections
          key={search.text}
          standings={search.found}
          today={today}
          onOpen={canSignIn ? openPerson : undefined}
        />
        <Footer {...moment} />
        <BottomBar>
          {canSignIn && <ActionButton onClick={() => open("signIn")}>Sign someone in</ActionButton>}
          <ActionButton weight="main" onClick={phone.start}>
            Start roll call
          </ActionButton>
        </BottomBar>
      </div>
      <PaperList {...moment} />
      {isAsking && (
        <SameAlarmSheet
          lapsed={rollCall}
          now={now}
          onSame={phone.resume}
          onNew={phone.start}
          onClose={() => setQuestionClosed(true)}
        />
      )}
      {shown === "name" && <NameSheet phone={phone} onClose={close} />}
      {shown === "signIn" && (
        <SignInSheet
          phone={phone}
          standings={standings}
          searched={search.text}
          onDone={showSignedIn}
          onClose={close}
        />
      )}
      {opened && (
        <PersonSheet
          phone={phone}
          standing={opened}
          counting={false}
          today={today}
          onClose={close}
        />
      )}
    </Page>
  )
}
