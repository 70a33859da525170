import { type ReactElement, type ReactNode, useEffect } from "react"
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/lib/words"
import { AppText } from "./app-text"
import { DoubleTapGuard, GuardedPressable } from "./double-tap-guard"
import { RoundButton } from "./round-button"

interface SheetProps {
  title: string
  onClose: () => void
  scrollEnabled?: boolean
  footer?: ReactNode
  children: ReactNode
}

/** Open while it is mounted. Android's back button closes it. */
export function Sheet({
  title,
  onClose,
  scrollEnabled,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <DoubleTapGuard>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <GuardedPressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="grow"
            style={{ minHeight: insets.top + 24 }}
          />
          <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center py-2 pr-2 pl-4">
              <AppText role="heading" aria-level={2} look="heading" className="flex-1">
                {title}
              </AppText>
              <RoundButton label={t("Close")} glyph="x" onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              scrollEnabled={scrollEnabled}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pb-3">{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
    </Modal>
  )
}
