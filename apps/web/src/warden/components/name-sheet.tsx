import { type ReactElement, useState } from "react"
import { ActionButton } from "../../shared/action-button"
import type { Phone } from "../phone/phone"
import { typedName } from "../typed-name"
import { NameField } from "./name-field"
import { Sheet } from "./sheet"

export function NameSheet({ phone, onClose }: { phone: Phone; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState(phone.store.read().holder.name ?? "")
  return (
    <Sheet title="Who has this phone?" hasFields onClose={onClose}>
      <form
        className="flex flex-col gap-3"
        onSubmit={(event) => {
          event.preventDefault()
          phone.setName(typedName(typed))
          onClose()
        }}
      >
        <NameField label="Your name" autoComplete="name" value={typed} onChange={setTyped} />
        <p className="text-sm text-muted-foreground">
          It goes beside your ticks, for the other wardens and the report.
        </p>
        <ActionButton type="submit" weight="main">
          Save
        </ActionButton>
      </form>
    </Sheet>
  )
}
