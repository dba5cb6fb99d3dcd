import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'

export interface Haptics {
  notify: (outcome: 'success' | 'warning' | 'error') => void
  tap: () => void
}

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
}

export const nativeHaptics: Haptics = {
  notify: outcome => void notificationAsync(FEEDBACK_TYPES[outcome]),
  tap: () => void selectionAsync(),
}
