import type { ReactElement, ReactNode } from "react"
import { TextInput, type TextInputProps, View } from "react-native"
import { useAnnouncement } from "@/hooks/use-announcement"
import { classes } from "@/lib/classes"
import { retell } from "@/lib/words"
import { AppText } from "./app-text"

interface LabelledProps {
  label: string
  error?: string | null
  hint?: string | null
  children: ReactNode
}

/** A form control under its label, with its error, or else its hint, beside it. */
export function Labelled({ label, error: message, hint, children }: LabelledProps): ReactElement {
  const error = retell(message)
  useAnnouncement(error)
  return (
    <View className="gap-2">
      <AppText look="strong">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" look="secondary" tone="danger" className="font-medium">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText look="secondary" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

export interface TextFieldProps extends TextInputProps, Omit<LabelledProps, "children"> {
  beside?: ReactNode
}

export function TextField({ label, error, hint, beside, ...input }: TextFieldProps): ReactElement {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          placeholderTextColorClassName="accent-muted-foreground"
          textAlignVertical={input.multiline ? "top" : "center"}
          className={classes(
            "min-h-14 min-w-0 flex-1 rounded-card border px-4 py-3 text-base text-foreground",
            error ? "border-danger" : "border-outline",
            input.multiline && "min-h-28 web:min-h-[7rem]",
          )}
          {...input}
        />
        {beside}
      </View>
    </Labelled>
  )
}
