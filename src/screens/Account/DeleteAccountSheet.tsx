import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkFailure, isUnauthorized } from '@/api/ApiError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import type { CloseSheet } from '@/components/sheet/SheetContext';
import { useAccountStore } from '@/hooks/useAccountStore';
import { spacing } from '@/theme';

import { DeletionWarnings } from './DeletionWarnings';

export type DeletionOutcome = 'deleted' | 'exportRequested';

export function DeleteAccountSheet({ onClose }: { onClose: CloseSheet<DeletionOutcome> }): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useAccountStore((state) => state.deleteAccount);
  const [status, setStatus] = useState<'idle' | 'deleting' | 'offline' | 'failed'>('idle');
  const isDeleting = status === 'deleting';

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    try {
      await deleteAccount();
      onClose('deleted');
    } catch (error) {
      // The session has expired, and the screen under the sheet asks the user to sign in.
      if (isUnauthorized(error)) onClose();
      else setStatus(isNetworkFailure(error) ? 'offline' : 'failed');
    }
  }

  function dismissSheet(): void {
    if (!isDeleting) onClose();
  }

  return (
    <Sheet title={t('account.deletion.title')} onDismiss={dismissSheet}>
      <DeletionWarnings />
      <View style={styles.buttons}>
        {(status === 'offline' || status === 'failed') && (
          <Banner icon="alert-circle-outline" tone="danger" message={t(`account.deletion.${status}`)} />
        )}
        <Button
          label={t('account.deletion.confirm')}
          variant="danger"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
        <Button
          label={t('account.deletion.exportFirst')}
          variant="outline"
          isDisabled={isDeleting}
          onPress={() => onClose('exportRequested')}
        />
        <Button label={t('common.cancel')} variant="text" isDisabled={isDeleting} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
