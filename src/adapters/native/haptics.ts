import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function triggerHaptic(kind: keyof typeof FEEDBACK_TYPES): void {
  void notificationAsync(FEEDBACK_TYPES[kind]);
}
