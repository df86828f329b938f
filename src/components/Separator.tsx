import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '@/theme';

/** The line between two rows of a card. It starts where the rows' text starts. */
export function Separator({ hasLeadingIcon = true }: { hasLeadingIcon?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, hasLeadingIcon && styles.afterIcon]} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: sizes.border, marginStart: spacing.lg, backgroundColor: colors.separator },
  afterIcon: { marginStart: spacing.lg + sizes.checkbox + spacing.md },
}));
