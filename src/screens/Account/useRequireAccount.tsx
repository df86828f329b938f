import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { type CloseSheet, useOpenSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { SignInButtons } from './SignInButtons';

function SignInSheet({ message, onClose }: { message?: string; onClose: CloseSheet<true> }): ReactElement {
  const { t } = useTranslation();
  const isSigningIn = useAccountStore((state) => state.signInProgress !== null);

  return (
    <Sheet title={t('signIn.title')} onDismiss={onClose}>
      <View style={styles.group}>
        <Text isSecondary>{message ?? t('signIn.message')}</Text>
        <Text isSecondary>{t('signIn.listsAreKept')}</Text>
      </View>
      <View style={styles.group}>
        <SignInButtons onSignedIn={() => onClose(true)} />
        <Button label={t('signIn.notNow')} variant="text" isDisabled={isSigningIn} onPress={onClose} />
      </View>
    </Sheet>
  );
}

/**
 * Returns a function that resolves with true once a user is signed in, after a sign-in sheet if needed.
 * `message` says why the action needs an account. A first sign-in gives all rows new ids: see `newIdsByOldId`.
 */
export function useRequireAccount(): (message?: string) => Promise<boolean> {
  const { accountStore } = useRuntime();
  const openSheet = useOpenSheet();

  return useCallback(
    async (message) => {
      if (accountStore.getState().user) return true;
      return (await openSheet<true>((close) => <SignInSheet message={message} onClose={close} />)) ?? false;
    },
    [accountStore, openSheet],
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
