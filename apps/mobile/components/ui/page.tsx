import { createContext, type ReactElement, type ReactNode, type Ref, use } from "react"
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { classes } from "@/lib/classes"
import { t } from "@/lib/words"
import { AppText } from "./app-text"
import { RoundButton } from "./round-button"

/** As in the systems' own bars: a pinned title that doubled would leave no room for the page. */
const HEADER_MAX_SCALE = 1.3
/** A longer title is set smaller, so that all of it shows and the page keeps its room. */
const LONG_TITLE_LENGTH = 60

/** Ours, because importing React Navigation's would load all of it before the sign-in screen. */
export const AboveTabBar = createContext(false)

interface PageProps {
  title?: string
  subtitle?: string
  onBack?: () => void
  /** Pinned under the thumb, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

function PageHeader({
  title,
  subtitle,
  onBack,
}: Omit<PageProps, "footer" | "children">): ReactElement {
  const isLong = (title?.length ?? 0) > LONG_TITLE_LENGTH
  return (
    <View className="min-h-14 flex-row items-center px-1 pt-2 pb-1">
      <View className="w-12">
        {onBack && <RoundButton label={t("Back")} glyph="arrow-left" onPress={onBack} />}
      </View>
      <View className="flex-1">
        <AppText
          role="heading"
          aria-level={1}
          look={isLong ? "secondary" : "heading"}
          maxFontSizeMultiplier={HEADER_MAX_SCALE}
          className={classes(
            "text-center leading-tight font-bold",
            isLong ? "web:text-[min(0.875rem,18px)]" : "web:text-[min(1.125rem,23px)]",
          )}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            look="secondary"
            tone="muted"
            maxFontSizeMultiplier={HEADER_MAX_SCALE}
            className="text-center web:text-[min(0.875rem,18px)]"
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="w-12" />
    </View>
  )
}

/** The frame of every screen: header, content and pinned actions, clear of the system's bars. */
export function Page({ footer, children, ...header }: PageProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = use(AboveTabBar)
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header.title ? <PageHeader {...header} /> : null}
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  )
}

/** A page's scrolling content, with the gutters and the gap between sections. */
export function PageScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      // Lets a keyboard scroll a page that has nothing else to focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-6 px-4 pt-2 pb-4"
      {...props}
    />
  )
}
