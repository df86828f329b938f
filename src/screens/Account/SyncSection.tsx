import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import { SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { useFormatter } from '@/hooks/useFormatter';
import { useSyncStore } from '@/hooks/useSyncStore';
import { useTaskStore } from '@/hooks/useTaskStore';
import { spacing, useTheme } from '@/theme';

import { useLastSyncTexts } from './useSyncStatus';

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { formatNumber } = useFormatter();
  const { isOffline, isSyncing, hasFailed, syncNow } = useSyncStore((state) => state);
  const unsentCount = useTaskStore((state) => state.unsentCount);
  const lastSync = useLastSyncTexts();

  return (
    <>
      <SectionHeading title={t('sync.title')} />
      {(isOffline || hasFailed) && (
        <Banner
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={isOffline ? t('sync.offlineNotice') : t('sync.failedNotice')}
          style={styles.banner}
        />
      )}
      <Card>
        <View accessible>
          <RowContent icon="time-outline" label={t('sync.lastSync')} value={lastSync.value} />
        </View>
        <Separator />
        <View accessible>
          <RowContent
            icon="cloud-upload-outline"
            label={t('sync.unsentChanges')}
            value={unsentCount > 0 ? formatNumber(unsentCount) : t('sync.noUnsentChanges')}
          />
        </View>
        <Separator />
        <ActionRow icon="sync-outline" label={t('sync.syncNow')} onPress={syncNow}>
          {isSyncing && <ActivityIndicator aria-hidden color={accent.main} />}
        </ActionRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
