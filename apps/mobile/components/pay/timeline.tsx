import { formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph, type GlyphName } from "@/components/ui/glyph"
import { RowGroup } from "@/components/ui/row"
import { type StatusTone, TINT } from "@/components/ui/tone"
import { classes } from "@/lib/classes"
import { type PayState, STATE_TAGS } from "./wording"

interface Step {
  label: string
  detail: string
  glyph: GlyphName
  /** None for a step that is still to come. */
  tone?: StatusTone
}

const STILL_TO_COME: Partial<Record<PayState, string[]>> = {
  draft: ["Submitted", "Approved or rejected", "Paid"],
  submitted: ["Approved or rejected", "Paid"],
  approved: ["Paid"],
  awaiting: ["Confirmed", "Paid"],
  disputed: ["Resolved", "Confirmed", "Paid"],
  confirmed: ["Paid"],
}

const GLYPHS: Partial<Record<PayState, GlyphName>> = {
  awaiting: "clock",
  disputed: "flag",
  rejected: "x",
}

export function Timeline({
  history,
}: {
  history: { state: PayState; at: string }[]
}): ReactElement {
  const steps: Step[] = [
    ...history.map(({ state, at }) => ({
      ...STATE_TAGS[state],
      detail: formatInstant(at),
      glyph: GLYPHS[state] ?? "check",
    })),
    ...(STILL_TO_COME[history.at(-1)?.state ?? "draft"] ?? []).map((label): Step => ({
      label,
      detail: "Still to come",
      glyph: "more-horizontal",
    })),
  ]
  return (
    <RowGroup caption="Timeline">
      <View role="list" className="px-4 pt-4">
        {steps.map(({ label, detail, glyph, tone }, index) => (
          <View key={index} role="listitem" accessible className="flex-row gap-3">
            <View className="items-center">
              <View
                className={classes(
                  "size-8 items-center justify-center rounded-full",
                  tone ? TINT[tone] : "border border-outline",
                )}
              >
                <Glyph name={glyph} size={16} tone={tone ?? "muted"} />
              </View>
              {index < steps.length - 1 && <View className="w-px flex-1 bg-divider" />}
            </View>
            <View className="flex-1 pb-4">
              <AppText tone={tone ? "neutral" : "muted"} className="font-medium">
                {label}
              </AppText>
              <AppText look="secondary" tone="muted">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </RowGroup>
  )
}
