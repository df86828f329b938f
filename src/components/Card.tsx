import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** False squares the top corners, for a card that a virtualized list draws one row at a time. */
  isFirst?: boolean;
  /** False squares the bottom corners. */
  isLast?: boolean;
}

/** A rounded surface, inset from the screen's edges. */
export function Card({ isFirst = true, isLast = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isFirst && styles.first, isLast && styles.last, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginHorizontal: spacing.md, backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
}));
