import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/theme';

import type { SharingActions } from './useSharingActions';

interface EndSharingCardProps {
  userId: string;
  isOwner: boolean;
  actions: SharingActions;
}

/** "Stop sharing" for the owner, and "Leave list" for an editor. */
export function EndSharingCard({ userId, isOwner, actions }: EndSharingCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const action = isOwner ? 'stopSharing' : 'leaveList';

  return (
    <>
      {!isOwner && (
        <Text variant="detail" isSecondary style={styles.note}>
          {t('sharing.editorNote')}
        </Text>
      )}
      <Card style={styles.card}>
        <ActionRow
          icon={isOwner ? 'close-circle-outline' : 'exit-outline'}
          label={t(`sharing.${action}.button`)}
          isDestructive
          onPress={() => (isOwner ? actions.stopSharing() : actions.leaveList(userId))}
        >
          {actions.runningAction === action && <ActivityIndicator aria-hidden color={colors.danger} />}
        </ActionRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  card: { marginTop: spacing.md },
});
