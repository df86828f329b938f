import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useAccountStore } from './useAccountStore';
import { useRuntime } from './useRuntime';
import { useShowMessage } from './useSnackbar';

/** Returns the pull-to-refresh control that syncs. A local profile has none. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation();
  const { accent, colors } = useTheme();
  const { syncStore } = useRuntime();
  const showMessage = useShowMessage();
  const isSignedIn = useAccountStore((state) => state.user !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await syncStore.getState().syncNow();
    setIsRefreshing(false);
    const { hasFailed, isOffline } = syncStore.getState();
    if (hasFailed) showMessage(t(isOffline ? 'sync.offlineNotice' : 'sync.failedNotice'));
  }

  if (!isSignedIn) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={accent.main}
      colors={[accent.main]}
      progressBackgroundColor={colors.card}
    />
  );
}
