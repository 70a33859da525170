import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { classes } from "@/lib/classes"
import { t } from "@/lib/words"
import { haptics } from "@/services/device/haptics"

interface AnswerProps<Value> {
  title: string
  statement: string
  value: Value
  onChange: (value: boolean) => void
}

function Wording({
  title,
  statement,
}: Pick<AnswerProps<never>, "title" | "statement">): ReactElement {
  return (
    <View className="shrink grow basis-32">
      <AppText look="strong">{title}</AppText>
      <AppText look="secondary">{statement}</AppText>
    </View>
  )
}

/** The whole row is the switch, for a gloved thumb. */
export function ToggleRow({
  title,
  statement,
  value,
  onChange,
  children,
}: AnswerProps<boolean> & { children?: ReactNode }): ReactElement {
  function toggle(): void {
    haptics.tick()
    onChange(!value)
  }
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={toggle}
      className="min-h-18 justify-center gap-2 px-4 py-3 active:bg-muted"
    >
      <View className="flex-row items-center gap-3">
        <Wording title={title} statement={statement} />
        <View
          className={classes(
            "h-9 w-15 justify-center rounded-full border-2 px-0.5",
            value ? "items-end border-primary bg-primary" : "border-outline",
          )}
        >
          <View
            className={classes(
              "size-7 items-center justify-center rounded-full",
              value ? "bg-background" : "bg-outline",
            )}
          >
            {value && <Glyph name="check" size={18} />}
          </View>
        </View>
      </View>
      {children}
    </Pressable>
  )
}

/** Starts with neither chosen, so that "not answered yet" is never taken for "no". */
export function YesNoRow({
  title,
  statement,
  value,
  onChange,
}: AnswerProps<boolean | null>): ReactElement {
  function choose(answer: boolean): void {
    if (answer) haptics.tick()
    else haptics.failure()
    onChange(answer)
  }
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row">
        <Wording title={title} statement={statement} />
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row gap-2">
        {[false, true].map((answer) => {
          const chosen = value === answer
          const tone = chosen ? (answer ? "onPrimary" : "danger") : "neutral"
          return (
            <Pressable
              key={String(answer)}
              role="radio"
              aria-checked={chosen}
              onPress={() => choose(answer)}
              className={classes(
                "min-h-14 flex-1 flex-row items-center justify-center gap-2 rounded-card border-2 border-outline active:opacity-60",
                chosen && (answer ? "border-primary bg-primary" : "border-danger bg-danger-tint"),
              )}
            >
              {chosen && <Glyph name={answer ? "check" : "x"} tone={tone} />}
              <AppText look="strong" tone={tone}>
                {answer ? t("Yes") : t("No")}
              </AppText>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
