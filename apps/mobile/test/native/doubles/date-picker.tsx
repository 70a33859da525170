import type { AndroidNativeProps } from "@react-native-community/datetimepicker"
import { useEffect } from "react"
import { View } from "react-native"
import { listen, state } from "./state"

interface Options {
  value: Date
  maximumDate?: Date
  onValueChange?: AndroidNativeProps["onValueChange"]
}

/** Answers with an instant just after local midnight, which in summer is yesterday in UTC. */
function show({ value, maximumDate, onValueChange }: Options, closesOnPick: boolean) {
  state.datePicker = { value, maximumDate }
  const subscription = listen("date", (day: string) => {
    const date = new Date(`${day}T00:30`)
    if (maximumDate && date > maximumDate) return
    if (closesOnPick) close()
    onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date)
  })
  function close() {
    subscription.remove()
    state.datePicker = null
  }
  return close
}

export const DateTimePickerAndroid = { open: (options: Options) => void show(options, true) }

export default function DateTimePicker(options: Options) {
  useEffect(() => show(options, false), [options])
  return <View testID="date-picker" />
}
