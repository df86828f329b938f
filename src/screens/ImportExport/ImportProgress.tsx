import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { sizes, spacing } from '@/theme';

/** `progress` is from 0 to 1. */
export function ImportProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const percent = Math.round(progress * 100);
  useAnnouncement(t('import.adding'));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('import.adding')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.texts}>
        <Text variant="label" style={styles.label}>
          {t('import.adding')}
        </Text>
        <Text variant="label">{formatPercent(percent)}</Text>
      </View>
      <ProgressBar segments={[progress]} isOnTint />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the two buttons that it replaces.
  container: { minHeight: 2 * sizes.button, justifyContent: 'center', gap: spacing.sm },
  texts: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
