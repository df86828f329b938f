import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, radii, sizes, spacing } from '@/theme';

/** Replaces the two sign-in buttons while the device's lists are merged into the account. */
export function MergeProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const percent = Math.floor(fraction * 100);
  useAnnouncement(t('signIn.merging'));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('signIn.merging')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.message}>
          {t('signIn.merging')}
        </Text>
        <Text variant="label" isSecondary>
          {formatPercent(percent)}
        </Text>
      </View>
      <ProgressBar segments={[fraction]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 2 * sizes.button + spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  message: { flex: 1 },
}));
