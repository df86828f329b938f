import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, shadows, sizes, spacing } from '@/theme';

import { Checkbox } from './Checkbox';

const ILLUSTRATION_WIDTH = 250;

const ROWS = [
  { indent: 0, progress: 0.5, lineWidth: 130 },
  { indent: 28, progress: 1, lineWidth: 90 },
  { indent: 28, progress: 0, lineWidth: 110 },
];

/** A half-done task above its two subtasks. */
export function NestedTasksIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {ROWS.map(({ indent, progress, lineWidth }) => (
        <View key={lineWidth} style={[styles.row, { marginStart: indent }]}>
          <Checkbox isChecked={progress === 1} progress={progress} />
          <View style={[styles.line, { width: lineWidth }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { width: ILLUSTRATION_WIDTH, gap: spacing.sm, marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  line: { height: sizes.dot, borderRadius: radii.round, backgroundColor: colors.controlBackground },
}));
