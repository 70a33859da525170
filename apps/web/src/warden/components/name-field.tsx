import { ROLL_CALL_NAME_MAX_LENGTH } from "@cwc/domain"
import type { ComponentProps, ReactElement } from "react"
import { TextField } from "../../shared/text-field"

export function NameField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      maxLength={ROLL_CALL_NAME_MAX_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      {...props}
    />
  )
}
