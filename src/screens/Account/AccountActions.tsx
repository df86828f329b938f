import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { useOpenSheet } from '@/components/sheet/SheetContext';
import { useShowMessage } from '@/hooks/useSnackbar';
import { spacing, useTheme } from '@/theme';

import { DeleteAccountSheet, type DeletionOutcome } from './DeleteAccountSheet';
import { useSignOut } from './useSignOut';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showMessage = useShowMessage();
  const { isPushing, signOut } = useSignOut();

  async function openDeletionSheet(): Promise<void> {
    const outcome = await openSheet<DeletionOutcome>((close) => <DeleteAccountSheet onClose={close} />);
    if (outcome === 'deleted') showMessage(t('account.deletion.done'));
    if (outcome === 'exportRequested') navigation.navigate('ImportExport');
  }

  return (
    <Card style={styles.card}>
      <ActionRow icon="log-out-outline" label={t('account.signOut.action')} onPress={signOut}>
        {isPushing && <ActivityIndicator aria-hidden color={accent.main} />}
      </ActionRow>
      <Separator />
      <ActionRow
        icon="trash-outline"
        label={t('account.deletion.action')}
        isDestructive
        onPress={openDeletionSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xxl },
});
