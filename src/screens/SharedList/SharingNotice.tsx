import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useSyncStore } from '@/hooks/useSyncStore';
import { spacing } from '@/theme';

import { useRequireAccount } from '../Account/useRequireAccount';

/** Says why sharing cannot be changed right now. */
export function SharingNotice({ isShared }: { isShared: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const isSignedIn = useAccountStore((state) => state.user !== null);
  const isOffline = useSyncStore((state) => state.isOffline);
  const requireAccount = useRequireAccount();

  if (isOffline) {
    return <Banner icon="cloud-offline-outline" message={t('sharing.offline')} style={styles.banner} />;
  }
  if (isShared && !isSignedIn) {
    return (
      <Banner
        icon="person-circle-outline"
        message={t('sharing.signedOut')}
        action={{ label: t('sharing.signIn'), onPress: () => requireAccount(t('sharing.signInReason')) }}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md },
});
