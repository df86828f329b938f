import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { AccountActions } from './AccountActions';
import { ProfileCard } from './ProfileCard';
import { SignedOutContent } from './SignedOutContent';
import { SyncSection } from './SyncSection';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useAccountStore((state) => state.user);
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ScreenTitle title={t('account.title')} />
        {user ? (
          <>
            <ProfileCard user={user} />
            <SyncSection />
            <AccountActions />
          </>
        ) : (
          <SignedOutContent />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
