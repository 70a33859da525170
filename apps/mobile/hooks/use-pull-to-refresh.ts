import type { RefreshControlProps } from "react-native"
import { useAccount } from "./use-account"
import { useColour } from "./use-colour"
import { useTask } from "./use-task"

/** Props for a RefreshControl that refetches whatever the screen in view is showing. */
export function usePullToRefresh(): RefreshControlProps {
  const { records, queue } = useAccount()
  const pulling = useTask()
  return {
    refreshing: pulling.busy,
    tintColor: useColour("muted-foreground"),
    onRefresh() {
      void queue.sync()
      pulling.run(() => records.client.invalidateQueries())
    },
  }
}
