import { formatHours } from "@cwc/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { typedHoursSchema } from "../../lib/typed-hours"
import { Field } from "../../ui/fields"

/** Says back what it understood, since 7.30 is not seven and a half hours. */
export function HoursField({ name, label }: { name: string; label: string }): ReactElement {
  const typed: string = useWatch({ name })
  const { data } = typedHoursSchema.safeParse(typed)
  return (
    <Field
      name={name}
      label={label}
      hint={data !== undefined && formatHours(data) !== typed && `That is ${formatHours(data)}.`}
    />
  )
}
