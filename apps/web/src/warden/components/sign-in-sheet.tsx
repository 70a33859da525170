import type { ArrivalRequest, Standing } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import { aboutPerson } from "../../shared/roll-call-wording"
import { isSignedIn } from "../phone/gate-entries"
import { newId } from "../phone/ids"
import type { Phone } from "../phone/phone"
import { isNameAmong, matcherFor } from "../search"
import { typedName } from "../typed-name"
import { NameField } from "./name-field"
import { Notice } from "./notice"
import { Sheet } from "./sheet"

const MAX_SUGGESTIONS = 3

interface SignInSheetProps {
  phone: Phone
  standings: Standing[]
  searched: string
  onDone: () => void
  onClose: () => void
}

export function SignInSheet({
  phone,
  standings,
  searched,
  onDone,
  onClose,
}: SignInSheetProps): ReactElement {
  const [clientId] = useState(newId)
  const [typed, setTyped] = useState(searched)
  const [organisation, setOrganisation] = useState("")
  const [tried, setTried] = useState(false)
  const fullName = typedName(typed)
  const matches = matcherFor(typed)
  const alike = fullName ? standings.filter(({ person }) => matches(person)) : []
  const crew = alike.filter(({ person }) => person.kind === "worker" && !isSignedIn(person))
  const inside = alike.filter(({ person }) => isSignedIn(person))

  function signIn(who: Pick<ArrivalRequest, "workerId" | "visitor">): void {
    phone.signIn(clientId, who)
    onDone()
  }

  function signInVisitor(): void {
    setTried(true)
    if (fullName) signIn({ visitor: { fullName, organisation: typedName(organisation) } })
  }

  return (
    <Sheet title="Sign someone in" hasFields onClose={onClose}>
      <NameField
        label="Name"
        value={typed}
        onChange={setTyped}
        error={tried && !fullName && "Enter their name."}
      />
      {crew.slice(0, MAX_SUGGESTIONS).map(({ person }) => (
        <ActionButton key={person.id} weight="main" onClick={() => signIn({ workerId: person.id })}>
          {`Sign in ${person.fullName}`}
          <span className="block text-sm font-normal">{aboutPerson(person)}</span>
        </ActionButton>
      ))}
      {crew.length > MAX_SUGGESTIONS && (
        <p className="text-sm text-muted-foreground">More of the crew match. Keep typing.</p>
      )}
      {fullName && isNameAmong(inside, fullName) && (
        <Notice tone="warning">Someone with that name is already signed in.</Notice>
      )}
      <NameField
        label="Visitor's organisation (optional)"
        value={organisation}
        onChange={setOrganisation}
      />
      <ActionButton weight={crew.length > 0 ? "secondary" : "main"} onClick={signInVisitor}>
        Sign in as a visitor
      </ActionButton>
    </Sheet>
  )
}
