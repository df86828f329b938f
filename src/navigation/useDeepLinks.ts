import { useEffect, useEffectEvent, useState } from 'react';

import { type AppLink, parseAppLink } from '@/domain/links';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useServices } from '@/hooks/useRuntime';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { useJoinList } from '@/screens/Join/useJoinList';

/** Opens task links and invite links. A link that arrives during onboarding opens after it. */
export function useDeepLinks(): void {
  const { links } = useServices();
  const { revealTask } = useLevelNavigation();
  const joinList = useJoinList();
  const hasCompletedOnboarding = useSettingsStore((state) => state.deviceSettings.hasCompletedOnboarding);
  const [latestLink, setLatestLink] = useState<AppLink | null>(null);

  useEffect(
    () => links.subscribe((url) => setLatestLink((current) => parseAppLink(url) ?? current)),
    [links],
  );

  const openLink = useEffectEvent((link: AppLink) => {
    if (link.kind === 'task') revealTask(link.taskId);
    else void joinList(link.code);
  });

  useEffect(() => {
    if (latestLink && hasCompletedOnboarding) openLink(latestLink);
  }, [latestLink, hasCompletedOnboarding]);
}
