import type { ReactElement } from "react"
import { ActionButton } from "../../shared/action-button"
import type { Moment } from "../hooks/use-phone"
import { personIdOf } from "../phone/gate-entries"
import type { RefusedEntry } from "../phone/saved"
import { Notice } from "./notice"

/** Sign-ins and sign-outs that the server turned down, shown until they are acknowledged. */
export function RefusedEntries({
  state,
  view,
  onDismiss,
}: Moment & { onDismiss: () => void }): ReactElement | null {
  if (state.refusedEntries.length === 0) return null

  function sentenceFor({ entry, reason }: RefusedEntry): string {
    const listed = view.people.find(({ id }) => id === personIdOf(entry))?.fullName ?? "Someone"
    return entry.path === "arrivals"
      ? `${entry.body.visitor?.fullName ?? listed} was not signed in, and is not counted. ${reason}`
      : `${listed} was not signed out. ${reason}`
  }

  return (
    <Notice tone="danger" role="alert">
      {state.refusedEntries.map((refused, at) => (
        <p key={at}>{sentenceFor(refused)}</p>
      ))}
      <ActionButton size="small" onClick={onDismiss}>
        Understood
      </ActionButton>
    </Notice>
  )
}
