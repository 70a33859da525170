import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"

const WAKE_TASK = "send-queued-actions"

/** The least that Android allows. Both systems treat it as a lower bound. */
const WAKE_INTERVAL_MINUTES = 15

/** Call this from the entry file: the system wakes the app with no screen. */
export function onBackgroundWake(handler: () => Promise<void>): void {
  defineTask(WAKE_TASK, () =>
    handler().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
}

/** Safe to repeat. */
export function scheduleBackgroundWake(): Promise<void> {
  return registerTaskAsync(WAKE_TASK, { minimumInterval: WAKE_INTERVAL_MINUTES })
}
