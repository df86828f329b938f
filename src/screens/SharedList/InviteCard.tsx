import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { TaskList } from '@/domain/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncStore } from '@/hooks/useSyncStore';
import { useTaskStore } from '@/hooks/useTaskStore';
import { spacing, useTheme } from '@/theme';

import { InviteCode } from './InviteCode';
import type { SharingActions } from './useSharingActions';

interface InviteCardProps {
  list: TaskList;
  actions: SharingActions;
}

export function InviteCard({ list, actions }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { invitesByListId, loadInvite } = useStore(useRuntime().sharingStore);
  const isOffline = useSyncStore((state) => state.isOffline);
  const memberCount = useTaskStore((state) => state.memberships.get(list.id)?.length);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);
  const invite = invitesByListId[list.id];

  // `memberCount` is a dependency because removing a member, on any device, revokes the code.
  useEffect(() => {
    void loadInvite(list.id).then(({ error }) => setHasLoadFailed(error !== undefined));
  }, [loadInvite, list.id, isOffline, memberCount, reloadCount]);

  function reloadInvite(): void {
    setHasLoadFailed(false);
    setReloadCount(reloadCount + 1);
  }

  function renderContent(): ReactElement {
    if (invite) return <InviteCode invite={invite} listTitle={list.title} actions={actions} />;
    if (invite === undefined && !hasLoadFailed) {
      return (
        <ActivityIndicator aria-label={t('sharing.loadingCode')} color={accent.main} style={styles.spinner} />
      );
    }
    const hasNoCode = invite === null;
    return (
      <>
        <Text isCentered style={styles.message}>
          {hasNoCode ? t('sharing.noCode') : t('sharing.codeUnavailable')}
        </Text>
        <Button
          label={hasNoCode ? t('sharing.newCode') : t('common.retry')}
          variant="tonal"
          isCompact
          isLoading={actions.runningAction === 'createInvite'}
          onPress={hasNoCode ? actions.createInvite : reloadInvite}
        />
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="detail" isSecondary isCentered>
        {t('sharing.inviteCode')}
      </Text>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  spinner: { paddingVertical: spacing.xxxl + spacing.xl },
  message: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
