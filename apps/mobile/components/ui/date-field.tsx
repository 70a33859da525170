import { readTypedDate } from "@cwc/domain"
import type { ReactElement } from "react"
import { DatePickerButton } from "@/components/device/date-picker-button"
import { asTypedDate } from "@/lib/typed-date"
import { formatDate, t } from "@/lib/words"
import { Glyph } from "./glyph"
import { TextField } from "./text-field"

interface DateFieldProps {
  label: string
  /** Names the calendar button for a screen reader. */
  calendarLabel: string
  /** As typed. The form reads it with `read`. */
  value: string
  onChangeText: (typed: string) => void
  error?: string | null
  /** The last day that the calendar offers, as YYYY-MM-DD. */
  max?: string
  read?: typeof readTypedDate
}

/** Says back in words what it understood, so that a swapped day and month is seen. */
export function DateField({
  calendarLabel,
  max,
  read = readTypedDate,
  ...field
}: DateFieldProps): ReactElement {
  const reading = read(field.value)
  const date = reading.ok ? reading.value : null
  return (
    <TextField
      {...field}
      placeholder={t("DD/MM/YYYY")}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={40}
      hint={date ? formatDate(date, "EEEE d MMMM yyyy") : t("Day, month and year")}
      beside={
        <DatePickerButton
          label={calendarLabel}
          value={date}
          max={max}
          onPick={(picked) => field.onChangeText(asTypedDate(picked))}
        >
          <Glyph name="calendar" size={24} />
        </DatePickerButton>
      }
    />
  )
}
