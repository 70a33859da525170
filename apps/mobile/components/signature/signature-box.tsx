import { type ReactElement, useEffect, useState } from "react"
import { View } from "react-native"
import { SignatureCanvas } from "@/components/device/signature-canvas"
import type { Drawing } from "@/components/device/signature-types"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { judgeMark, type Mark } from "@/lib/signature"
import { t } from "@/lib/words"

interface SignatureBoxProps {
  /** The picture once the mark counts as a signature; null until then, and after Clear. */
  onChange: (png: Uint8Array | null) => void
  /** True while a finger is down: lock the scrolling view around the box. */
  onDrawingChange: (drawing: boolean) => void
}

const objections = (): Record<Exclude<Mark, "signature">, string> => ({
  "too-small": t("That's too small. Sign your name."),
  swipe: t("A line isn't a signature. Sign your name."),
})

export function SignatureBox({ onChange, onDrawingChange }: SignatureBoxProps): ReactElement {
  const [sheetNumber, setSheetNumber] = useState(0)
  const [mark, setMark] = useState<Mark | null>(null)
  // A box that is replaced mid-stroke never hears the finger lift.
  useEffect(() => () => onDrawingChange(false), [onDrawingChange])

  function judge(drawing: Drawing | null): void {
    const judged = drawing && judgeMark(drawing.strokes)
    setMark(judged)
    onChange(drawing && judged === "signature" ? drawing.png : null)
  }

  function clear(): void {
    setSheetNumber(sheetNumber + 1)
    judge(null)
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between pl-4">
        {mark && mark !== "signature" ? (
          <AppText role="alert" look="secondary" tone="danger" className="shrink grow basis-32">
            {objections()[mark]}
          </AppText>
        ) : (
          <AppText look="caption" tone="muted">
            {t("Sign here")}
          </AppText>
        )}
        <ActionButton
          label={t("Clear")}
          glyph="rotate-ccw"
          weight="quiet"
          disabled={!mark}
          onPress={clear}
        />
      </View>
      <View className="h-44 overflow-hidden rounded-card border border-outline bg-paper">
        <SignatureCanvas key={sheetNumber} onChange={judge} onDrawingChange={onDrawingChange} />
        <View className="pointer-events-none absolute inset-x-6 bottom-8 h-px bg-pencil" />
      </View>
    </View>
  )
}
