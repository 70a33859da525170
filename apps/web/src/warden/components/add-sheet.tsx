import type { Standing, TickAnswer } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import { newId } from "../phone/ids"
import type { Phone } from "../phone/phone"
import { isNameAmong } from "../search"
import { typedName } from "../typed-name"
import { NameField } from "./name-field"
import { Notice } from "./notice"
import { Sheet } from "./sheet"

interface AddSheetProps {
  phone: Phone
  standings: Standing[]
  searched: string
  onDone: () => void
  onClose: () => void
}

export function AddSheet({
  phone,
  standings,
  searched,
  onDone,
  onClose,
}: AddSheetProps): ReactElement {
  const [id] = useState(newId)
  const [typed, setTyped] = useState(searched)
  const [tried, setTried] = useState(false)
  const name = typedName(typed)

  function add(answer: TickAnswer): void {
    setTried(true)
    if (!name) return
    phone.add(id, name, answer)
    onDone()
  }

  return (
    <Sheet title="Add someone who isn't listed" hasFields onClose={onClose}>
      <NameField
        label="Name or description"
        value={typed}
        onChange={setTyped}
        error={tried && !name && "Enter a name, or describe them."}
      />
      {name && isNameAmong(standings, name) && (
        <Notice tone="warning">That name is already listed. Add it only for someone else.</Notice>
      )}
      <ActionButton weight="main" onClick={() => add("safe")}>
        Add as safe
      </ActionButton>
      <ActionButton weight="danger" onClick={() => add("missing")}>
        Add as missing
      </ActionButton>
    </Sheet>
  )
}
