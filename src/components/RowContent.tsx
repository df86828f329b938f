import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  icon?: IconName;
  label: string;
  /** A second line under the label. */
  detail?: string;
  /** The current value. It moves under the label when the two do not fit on one line. */
  value?: string;
  color?: string;
  /** The accessory at the end of the row. */
  children?: ReactNode;
}

/** The layout of a row in a card. */
export function RowContent({ icon, label, detail, value, color, children }: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <Text color={color}>{label}</Text>
          {detail !== undefined && (
            <Text variant="detail" isSecondary>
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" numberOfLines={2} style={styles.shrinking}>
            {value}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  icon: { width: sizes.checkbox, alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
