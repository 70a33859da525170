import * as AlertDialog from "@rn-primitives/alert-dialog"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { Keyboard, Platform, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import { ActionButton, type ActionButtonProps } from "./action-button"
import { DoubleTapGuard } from "./double-tap-guard"
import { Notice } from "./notice"

export interface DialogAnswer extends Pick<ActionButtonProps, "label" | "weight"> {
  busyLabel?: string
  /** If it fails, the dialog stays open and shows why. */
  run: () => Promise<void>
}

interface ConfirmDialogProps {
  title: string
  message: string
  /** The ways to go ahead. */
  answers: DialogAnswer[]
  cancelLabel?: string
  /** Puts cancelling first and makes it the main button, where going ahead loses something. */
  favoursCancel?: boolean
  onCancel: () => void
  /** Shown under the message. */
  children?: ReactNode
}

const COVER = Platform.OS === "web" ? "fixed" : "absolute"
const MARGIN = 12

/** Open while it is mounted. It draws in the root's portal, so a Sheet would cover it. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    title,
    message,
    answers,
    cancelLabel = t("Cancel"),
    favoursCancel,
    onCancel,
    children,
  } = props
  const insets = useSafeAreaInsets()
  const scroller = useRef<ScrollView>(null)
  const task = useTask()
  const [chosen, setChosen] = useState<string | null>(null)
  useEffect(() => Keyboard.dismiss(), [])

  function cancel(): void {
    if (!task.busy) onCancel()
  }

  function choose({ label, run }: DialogAnswer): void {
    setChosen(label)
    task.run(run)
  }

  return (
    <AlertDialog.Root open onOpenChange={cancel} className="absolute">
      <AlertDialog.Portal>
        <AlertDialog.Overlay
          className={`${COVER} inset-0 items-center justify-center bg-scrim px-3`}
          style={{ paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN }}
        >
          <AlertDialog.Content className="max-h-full w-full max-w-[420px] overflow-hidden rounded-sheet border border-divider bg-card">
            {/* Only the words scroll, so that large text can't push an answer out of sight. */}
            <ScrollView
              ref={scroller}
              tabIndex={0}
              persistentScrollbar
              contentContainerClassName="gap-2 px-4 pt-5 pb-1"
              onContentSizeChange={() => task.error && scroller.current?.scrollToEnd()}
            >
              <AlertDialog.Title className="text-lg font-bold text-foreground">
                {title}
              </AlertDialog.Title>
              <AlertDialog.Description className="text-base text-foreground">
                {message}
              </AlertDialog.Description>
              {children}
              {task.error && <Notice tone="danger" title={task.error} />}
            </ScrollView>
            <View className="gap-2 p-4">
              {/* An answer can bring up a second question in the same place. */}
              <DoubleTapGuard key={title}>
                {favoursCancel && <ActionButton label={cancelLabel} onPress={cancel} />}
                {answers.map((answer) => (
                  <ActionButton
                    key={answer.label}
                    label={answer.label}
                    weight={answer.weight}
                    disabled={task.busy}
                    busyLabel={task.busy && answer.label === chosen && answer.busyLabel}
                    onPress={() => choose(answer)}
                  />
                ))}
                {!favoursCancel && (
                  <ActionButton label={cancelLabel} weight="secondary" onPress={cancel} />
                )}
              </DoubleTapGuard>
            </View>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
