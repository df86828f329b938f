import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticEffect = keyof typeof EFFECTS;

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      // A device without a vibration motor rejects the call, and the action must still succeed.
      EFFECTS[effect]().catch(() => undefined);
    },
  };
}
