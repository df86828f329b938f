import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size="sm" color={colors.danger} />
      <Text variant="detailStrong" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
