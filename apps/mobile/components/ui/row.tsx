import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "./app-text"
import { GuardedPressable } from "./double-tap-guard"
import { Glyph, type GlyphName } from "./glyph"

interface RowProps {
  title: string
  detail?: string | null
  glyph?: GlyphName
  danger?: boolean
  /** A tag or a value. It drops below the words where they need the width. */
  trailing?: ReactNode
  onPress?: () => void
}

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-3"

export function Row({ title, detail, glyph, danger, trailing, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {glyph && <Glyph name={glyph} tone={danger ? "danger" : "muted"} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-36">
          <AppText tone={danger ? "danger" : "neutral"} className="font-medium">
            {title}
          </AppText>
          {detail ? (
            <AppText look="secondary" tone="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  )
  if (!onPress) return <View className={ROW}>{content}</View>
  return (
    <GuardedPressable role="button" onPress={onPress} className={`${ROW} active:bg-muted`}>
      {content}
      <Glyph name="chevron-right" tone="muted" />
    </GuardedPressable>
  )
}

export function RowRule(): ReactElement {
  return <View className="ml-4 h-px bg-divider" />
}

export function GroupCaption({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} look="caption" tone="muted" className="px-4">
      {children}
    </AppText>
  )
}

/** Rows in a rounded panel, under a small caption. */
export function RowGroup({
  caption,
  children,
}: {
  caption?: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="gap-2">
      {caption ? <GroupCaption>{caption}</GroupCaption> : null}
      <View className="overflow-hidden rounded-card border border-divider bg-card">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <RowRule />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
