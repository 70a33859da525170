import type { Standing, TickAnswer } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import { aboutPerson } from "../../shared/roll-call-wording"
import { isSignedIn } from "../phone/gate-entries"
import { newId } from "../phone/ids"
import type { Phone } from "../phone/phone"
import { statusLine } from "../wording"
import { Sheet } from "./sheet"

interface PersonSheetProps {
  phone: Phone
  standing: Standing
  counting: boolean
  today: number
  onClose: () => void
}

export function PersonSheet({
  phone,
  standing,
  counting,
  today,
  onClose,
}: PersonSheetProps): ReactElement {
  const { person, tick } = standing
  // Fixed when it opens, so that no button changes or moves under the thumb.
  const [{ wasSignedIn, wasTicked }] = useState({
    wasSignedIn: isSignedIn(person),
    wasTicked: Boolean(tick),
  })

  function answer(given: TickAnswer): void {
    phone.tick(person.id, given)
    onClose()
  }

  function signInOrOut(): void {
    if (wasSignedIn) phone.signOut(person)
    else phone.signIn(newId(), { workerId: person.id })
    onClose()
  }

  return (
    <Sheet title={person.fullName} onClose={onClose}>
      <div>
        <p>{aboutPerson(person)}</p>
        <p className="text-muted-foreground">{statusLine(standing, today)}</p>
      </div>
      {counting ? (
        <>
          <ActionButton weight="main" onClick={() => answer("safe")}>
            Safe: I have seen them
          </ActionButton>
          <ActionButton onClick={() => answer("absent")}>Not here today</ActionButton>
          <ActionButton weight="danger" onClick={() => answer("missing")}>
            Missing: may be inside
          </ActionButton>
          {wasTicked && (
            <ActionButton onClick={() => answer("undone")}>
              {person.kind === "added" ? "Remove: added by mistake" : "Undo: ticked by mistake"}
            </ActionButton>
          )}
        </>
      ) : (
        <ActionButton weight="main" onClick={signInOrOut}>
          {wasSignedIn ? "Sign out: I saw them leave" : "Sign in"}
        </ActionButton>
      )}
    </Sheet>
  )
}
