import { LANGUAGE_FILES, londonDate } from "@cwc/domain"
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { endOfDay } from "date-fns/endOfDay"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"
import { Keyboard, Platform, Pressable, View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { Sheet } from "@/components/ui/sheet"
import { appLanguage, t } from "@/lib/words"
import { DATE_BUTTON_CLASSES, type DatePickerButtonProps } from "./date-picker-types"

// The picker gives an instant on the phone's own calendar. In UTC, 00:30 in summer is yesterday.
const calendarDate = (instant: Date): string => format(instant, "yyyy-MM-dd")

export function DatePickerButton(props: DatePickerButtonProps): ReactElement {
  const { label, value, max, onPick, children } = props
  /** The day highlighted in the iOS sheet; null while it is closed. */
  const [shown, setShown] = useState<Date | null>(null)
  const maximumDate = max ? endOfDay(parseISO(max)) : undefined

  function open(): void {
    Keyboard.dismiss()
    const wanted = value ?? londonDate(Date.now())
    const start = parseISO(max && wanted > max ? max : wanted)
    if (Platform.OS === "ios") return setShown(start)
    DateTimePickerAndroid.open({
      mode: "date",
      value: start,
      maximumDate,
      onValueChange: (_event, date) => onPick(calendarDate(date)),
    })
  }

  function confirm(date: Date): void {
    setShown(null)
    onPick(calendarDate(date))
  }

  return (
    <>
      <Pressable role="button" aria-label={label} className={DATE_BUTTON_CLASSES} onPress={open}>
        {children}
      </Pressable>
      {shown && (
        <Sheet
          title={t("Choose a date")}
          onClose={() => setShown(null)}
          footer={<ActionButton label={t("Use this date")} onPress={() => confirm(shown)} />}
        >
          <View className="items-center">
            <DateTimePicker
              mode="date"
              display="inline"
              locale={LANGUAGE_FILES[appLanguage()].tag}
              value={shown}
              maximumDate={maximumDate}
              onValueChange={(_event, date) => setShown(date)}
            />
          </View>
        </Sheet>
      )}
    </>
  )
}
