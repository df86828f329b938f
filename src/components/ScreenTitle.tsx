import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { spacing } from '@/theme';
import { getTitleVariant } from '@/theme/typography';

import { Text } from './Text';

/** The large title of a screen. It takes the screen reader's focus when the screen opens. */
export function ScreenTitle({ title }: { title: string }): ReactElement {
  const titleRef = useScreenFocusTarget();
  return (
    <Text ref={titleRef} role="heading" variant={getTitleVariant(title)} style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
