import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

/** The block with rounded bottom corners that continues a top bar in the accent's tint. */
export function TintedHeader({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().header}>{children}</View>;
}

const useStyles = createStyles(({ accent }) => ({
  header: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
    backgroundColor: accent.tint,
  },
}));
