import type { ReactElement } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { classes } from "@/lib/classes"
import { haptics } from "@/services/device/haptics"
import { AppText } from "./app-text"

export interface Choice<Value> {
  value: Value
  label: string
}

interface ChoiceChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  choices: readonly Choice<Value>[]
  chosen: Value | null | undefined
  onChoose: (value: Value) => void
  /** One line that runs to the screen's edges, for a filter. Otherwise the chips wrap. */
  scrolls?: boolean
}

export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactElement {
  const { label, choices, chosen, onChoose, scrolls } = props
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes("flex-row gap-2", scrolls ? "px-4 py-1" : "flex-wrap")}
    >
      {choices.map((choice) => (
        <Pressable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === chosen}
          onPress={() => {
            haptics.tick()
            onChoose(choice.value)
          }}
          className={classes(
            "min-h-12 max-w-full min-w-14 justify-center rounded-sheet px-4 py-1 active:opacity-60",
            choice.value === chosen ? "bg-primary" : "bg-muted",
          )}
        >
          <AppText
            look="secondary"
            tone={choice.value === chosen ? "onPrimary" : "neutral"}
            className="text-center font-semibold"
          >
            {choice.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  )
  if (!scrolls) return chips
  return (
    // The View stops the scroller from growing or shrinking with its neighbours.
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  )
}
