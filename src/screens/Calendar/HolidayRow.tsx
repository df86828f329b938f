import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Holiday } from '@/domain/holidays';
import { isolateText } from '@/i18n/isolateText';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

interface HolidayRowProps {
  holiday: Holiday;
  showsEnglishName: boolean;
  isFirst: boolean;
}

export function HolidayRow({ holiday, showsEnglishName, isFirst }: HolidayRowProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().palette.rose.onTint;

  return (
    <Card accessible isFirst={isFirst} isLast={false} style={styles.row}>
      <Icon name="sparkles-outline" size="lg" color={color} />
      <View style={styles.names}>
        <Text variant="bodyStrong" color={color}>
          {isolateText(holiday.localName)}
        </Text>
        {showsEnglishName && holiday.name !== holiday.localName && (
          <Text variant="detail" color={color}>
            {isolateText(holiday.name)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ palette }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: palette.rose.tint,
  },
  names: { flex: 1, gap: spacing.xxs },
}));
