import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface OperationProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** The progress of a long operation. It is as high as the two buttons that it replaces. */
export function OperationProgress({ label, progress }: OperationProgressProps): ReactElement {
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const percent = Math.floor(progress * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.message}>
          {label}
        </Text>
        <Text variant="label" isSecondary>
          {formatPercent(percent)}
        </Text>
      </View>
      <ProgressBar segments={[progress]} />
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
