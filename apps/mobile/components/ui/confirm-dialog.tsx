import * as AlertDialog from "@rn-primitives/alert-dialog"
import type { ReactElement, ReactNode } from "react"
import { Platform, ScrollView, View } from "react-native"
import { ActionButton } from "./action-button"

interface ConfirmDialogProps {
  title: string
  message: string
  cancelLabel?: string
  onCancel: () => void
  /** The buttons that go ahead. */
  children: ReactNode
}

const COVER = Platform.OS === "web" ? "fixed" : "absolute"

/** Open while it is mounted. It draws in the root's portal, so a Sheet would cover it. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <AlertDialog.Root open onOpenChange={onCancel} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay
          className={`${COVER} inset-0 items-center justify-center bg-scrim px-4 py-12`}
        >
          <AlertDialog.Content className="max-h-full w-full max-w-[420px] rounded-sheet border border-divider bg-card">
            <ScrollView persistentScrollbar contentContainerClassName="gap-2 p-5">
              <AlertDialog.Title className="text-lg font-bold text-foreground">
                {title}
              </AlertDialog.Title>
              <AlertDialog.Description className="text-base text-muted-foreground">
                {message}
              </AlertDialog.Description>
              <View className="mt-3 gap-2">
                {children}
                <ActionButton label={cancelLabel} weight="secondary" onPress={onCancel} />
              </View>
            </ScrollView>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
