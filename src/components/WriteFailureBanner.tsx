import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTaskStore } from '@/hooks/useTaskStore';
import { spacing } from '@/theme';

import { Banner } from './Banner';

/** Shown while edits exist only in memory because the device refused to store them. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasWriteFailure = useTaskStore((state) => state.hasWriteFailure);
  const retryWrites = useTaskStore((state) => state.retryWrites);
  if (!hasWriteFailure) return null;

  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      message={t('recovery.writeFailure')}
      action={{ label: t('common.retry'), onPress: retryWrites }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
