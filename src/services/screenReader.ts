import { AccessibilityInfo, type HostInstance } from 'react-native';

export interface ScreenReader {
  isEnabled(): boolean;
  announceMessage(message: string): void;
  moveFocus(target: HostInstance): void;
}

export function createScreenReader(): ScreenReader {
  let isEnabled = false;
  const setIsEnabled = (value: boolean): void => {
    isEnabled = value;
  };
  void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);

  return {
    isEnabled: () => isEnabled,
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (target) => AccessibilityInfo.sendAccessibilityEvent(target, 'focus'),
  };
}
