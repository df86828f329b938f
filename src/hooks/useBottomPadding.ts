import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Returns the space that keeps the end of a screen's content clear of the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.md;
}
