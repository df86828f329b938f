import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useTaskStore } from '@/hooks/useTaskStore';

import { SignInButtons } from './SignInButtons';
import { useSignOut } from './useSignOut';

/** The Account screen of a local profile or of an expired session. */
export function SignedOutContent(): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAccountStore((state) => state.isSessionExpired);
  const isSigningIn = useAccountStore((state) => state.signInProgress !== null);
  const unsentCount = useTaskStore((state) => state.unsentCount);
  const { signOut } = useSignOut();

  if (!isSessionExpired) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('account.local.title')}
        message={t('account.local.message')}
      >
        <SignInButtons />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon="key-outline" title={t('account.expired.title')} message={t('account.expired.message')}>
      {unsentCount > 0 && !isSigningIn && (
        <Banner icon="cloud-upload-outline" message={t('sync.status.unsent', { count: unsentCount })} />
      )}
      <SignInButtons />
      <Button
        label={t('account.expired.removeLists')}
        variant="dangerText"
        isDisabled={isSigningIn}
        onPress={signOut}
      />
    </EmptyState>
  );
}
