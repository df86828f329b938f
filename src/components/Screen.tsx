import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '@/theme';

import { BackButton } from './BackButton';
import { FixedBar } from './FixedBar';
import { OfflinePill } from './OfflinePill';

interface ScreenProps {
  /** The controls at the end of the top bar. */
  actions?: ReactNode;
  /** The scrolling content. It ends with `useBottomPadding()` of space. */
  children: ReactNode;
}

/** A page under a top bar that holds the back button and the Offline pill. */
export function Screen({ actions, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FixedBar style={styles.bar}>
        <BackButton />
        <OfflinePill />
        <View style={styles.actions}>{actions}</View>
      </FixedBar>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
  },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
}));
