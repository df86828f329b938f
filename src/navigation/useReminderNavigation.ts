import { useEffect } from 'react';

import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useServices } from '@/hooks/useRuntime';
import { useSettingsStore } from '@/hooks/useSettingsStore';

/** Opens the level of the task whose reminder was tapped, also when the tap launched the app. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const { revealTask } = useLevelNavigation();
  const hasCompletedOnboarding = useSettingsStore((state) => state.deviceSettings.hasCompletedOnboarding);

  useEffect(
    () => (hasCompletedOnboarding ? notifications.subscribeToOpen(revealTask) : undefined),
    [notifications, revealTask, hasCompletedOnboarding],
  );
}
