import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A count or an action at the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A text button at the end of a section heading. It does not make the heading taller. */
export function SectionAction(
  props: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>,
): ReactElement {
  return <Button {...props} variant="text" isCompact style={styles.action} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginEnd: -spacing.lg },
});
