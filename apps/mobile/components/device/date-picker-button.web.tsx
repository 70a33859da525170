import { type ReactElement, useRef } from "react"
import { Pressable, View } from "react-native"
import { DATE_BUTTON_CLASSES, type DatePickerButtonProps } from "./date-picker-types"

export function DatePickerButton(props: DatePickerButtonProps): ReactElement {
  const { label, value, max, onPick, children } = props
  const input = useRef<HTMLInputElement>(null)
  return (
    <View>
      {/* Unseen: it is here for the browser's calendar, which opens beside it. */}
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        className="pointer-events-none absolute size-full opacity-0"
        value={value ?? ""}
        max={max}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
      <Pressable
        role="button"
        aria-label={label}
        className={DATE_BUTTON_CLASSES}
        onPress={() => input.current?.showPicker()}
      >
        {children}
      </Pressable>
    </View>
  )
}
