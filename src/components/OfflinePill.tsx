import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccountStore } from '@/hooks/useAccountStore';
import { useSyncStore } from '@/hooks/useSyncStore';
import { sizes } from '@/theme';

import { Chip } from './Chip';
import { PressableScale } from './PressableScale';

/** Shows why edits are not syncing. For an expired session it leads to sign-in. */
export function OfflinePill(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSyncStore((state) => state.isOffline);
  const isSessionExpired = useAccountStore((state) => state.isSessionExpired);

  if (isOffline) return <Chip icon="cloud-offline-outline" label={t('sync.offline')} tone="card" />;
  if (!isSessionExpired) return null;

  return (
    <PressableScale
      aria-label={t('sync.notSyncing')}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <Chip icon="alert-circle-outline" label={t('sync.notSyncing')} tone="warning" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
