import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { ActionButton } from "@/components/ui/action-button"
import { DoubleTapGuard } from "@/components/ui/double-tap-guard"
import { Notice } from "@/components/ui/notice"
import { useAccount } from "@/hooks/use-account"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import { usePolledVisit } from "@/hooks/use-visit"
import { t } from "@/lib/words"
import { whileOnSite } from "@/services/attendance/visit"
import { ofKind } from "@/services/queue/action"
import { type AlertWords, refusalWords, removalWords } from "./alert-words"

interface Alert extends AlertWords {
  id: string
  acknowledge(): Promise<void>
}

/** The news that bears most on where the worker is now. The rest follow as each is acknowledged. */
function useAlert(): Alert | undefined {
  const { queue, rollCall } = useAccount()
  const removal = useStore(rollCall.state, (state) => state.removal)
  const refused = ofKind(useActions(), "checkIn", "checkOut").findLast((action) => action.refused)
  const openVisit = whileOnSite(usePolledVisit())
  if (removal) return { ...removalWords(removal), id: "removal", acknowledge: rollCall.acknowledge }
  if (!refused) return undefined
  const id = refused.clientId
  return { ...refusalWords(refused, openVisit), id, acknowledge: () => queue.dismiss(id) }
}

/** Puts bad news about the fire roll call above whichever screen is open, without blocking it. */
export function WithRollCallAlerts({ children }: { children: ReactNode }): ReactElement {
  const alert = useAlert()
  const insets = useSafeAreaInsets()
  const acknowledging = useTask()
  return (
    <View className="flex-1">
      {alert && (
        <View
          className="max-h-[43%] gap-2 border-b border-divider px-4 pb-2"
          style={{ paddingTop: insets.top + 8 }}
        >
          <ScrollView tabIndex={0} persistentScrollbar>
            <Notice tone="danger" title={alert.title} detail={alert.detail} />
          </ScrollView>
          <DoubleTapGuard key={alert.id}>
            <ActionButton
              label={t("I understand")}
              className="min-h-12"
              onPress={() => acknowledging.run(alert.acknowledge)}
            />
          </DoubleTapGuard>
        </View>
      )}
      <SafeAreaInsetsContext value={alert ? { ...insets, top: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
    </View>
  )
}
