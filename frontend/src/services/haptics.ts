import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

const feedback = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof feedback;

export function haptic(kind: Haptic): void {
  // A phone without a vibration motor loses nothing.
  feedback[kind]().catch(() => undefined);
}
