import type { AccessibilityProps } from 'react-native';

export interface CustomAction {
  name: string;
  label: string;
  onTrigger: () => void;
}

/** Returns the props that offer `actions` in the screen reader's actions menu. */
export function getCustomActionProps(
  actions: CustomAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event) =>
      actions.find(({ name }) => name === event.nativeEvent.actionName)?.onTrigger(),
  };
}
