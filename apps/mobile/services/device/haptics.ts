import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics"

// A phone that can't vibrate must not fail the action that the vibration goes with.
function play(feedback: Promise<void>): void {
  feedback.catch(() => {})
}

export const haptics = {
  tick: (): void => play(selectionAsync()),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  failure: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
}
