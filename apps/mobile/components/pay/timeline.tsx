import { type PayPeriod } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph, type GlyphName } from "@/components/ui/glyph"
import { RowGroup } from "@/components/ui/row"
import { type StatusTone, TINT } from "@/components/ui/tone"
import { classes } from "@/lib/classes"
import { formatDate, formatInstant, t } from "@/lib/words"
import { beforeAndAfter, type PayState, stateTags } from "./wording"

interface Step {
  label: string
  detail: string
  /** What was said or changed. */
  lines?: (string | undefined)[]
  glyph: GlyphName
  /** None for a step that is still to come. */
  tone?: StatusTone
}

const stillToCome = (): Partial<Record<PayState, string[]>> => ({
  draft: [t("Submitted"), t("Approved or rejected"), t("Paid")],
  submitted: [t("Approved or rejected"), t("Paid")],
  approved: [t("Paid")],
  awaiting: [t("Confirmed"), t("Paid")],
  disputed: [t("Resolved"), t("Confirmed"), t("Paid")],
  confirmed: [t("Paid")],
})

const GLYPHS: Partial<Record<PayState, GlyphName>> = {
  awaiting: "clock",
  disputed: "flag",
  rejected: "x",
  void: "x",
}

type HistoryEntry = Omit<PayPeriod["history"][number], "state"> & { state: PayState }

function whenAndWho({ at, by }: Pick<HistoryEntry, "at" | "by">): string {
  return by ? `${formatInstant(at)} · ${by}` : formatInstant(at)
}

const quoted = (words: string | undefined): string | undefined => words && `“${words}”`

function stepsOf({ state, disputeReason, corrections = [], ...entry }: HistoryEntry): Step[] {
  return [
    {
      ...stateTags()[state],
      detail: whenAndWho(entry),
      glyph: GLYPHS[state] ?? "check",
      lines: [quoted(disputeReason ?? entry.adminNote)],
    },
    ...corrections.map(({ days, ...correction }): Step => ({
      label: t("Hours corrected"),
      detail: whenAndWho(correction),
      glyph: "edit-3",
      tone: "info",
      lines: [
        ...days.map((day) => `${formatDate(day.date, "EEE d MMM")}\n${beforeAndAfter(day)}`),
        quoted(correction.adminNote),
      ],
    })),
  ]
}

export function Timeline({ history }: { history: HistoryEntry[] }): ReactElement {
  const steps: Step[] = [
    ...history.flatMap(stepsOf),
    ...(stillToCome()[history.at(-1)?.state ?? "draft"] ?? []).map((label): Step => ({
      label,
      detail: t("Still to come"),
      glyph: "more-horizontal",
    })),
  ]
  return (
    <RowGroup caption={t("Timeline")}>
      <View role="list" className="px-4 pt-4">
        {steps.map(({ label, detail, lines, glyph, tone }, index) => (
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
              {lines?.filter(Boolean).map((line) => (
                <AppText key={line} look="secondary">
                  {line}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </View>
    </RowGroup>
  )
}
