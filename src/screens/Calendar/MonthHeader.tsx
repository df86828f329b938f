import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { capitalizeText } from '@/i18n/capitalizeText';
import { createStyles, spacing } from '@/theme';

import type { MonthNavigation } from './useSelectedDate';

// With the suffix that Japanese and Korean give it.
const YEAR = /(\d{4}[年년]?)/;

export function MonthHeader({ month, canShiftMonth, shiftMonth }: MonthNavigation): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useScreenFocusTarget();
  const title = capitalizeText(useFormatter().formatDate(month, 'monthYear'));
  const [beforeYear, year, afterYear] = title.split(YEAR);

  return (
    <View style={styles.header}>
      <Text ref={titleRef} role="heading" variant="titleMedium" style={styles.title}>
        {beforeYear}
        <NativeText style={styles.year}>{year}</NativeText>
        {afterYear}
      </Text>
      <View style={styles.arrows}>
        <IconButton
          icon="chevron-back"
          label={t('calendarScreen.previousMonth')}
          isDisabled={!canShiftMonth(-1)}
          isRepeatable
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('calendarScreen.nextMonth')}
          isDisabled={!canShiftMonth(1)}
          isRepeatable
          onPress={() => shiftMonth(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    // A long title moves below the arrows, so they stay under the finger from month to month.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.xl,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  year: { color: colors.textSecondary },
  arrows: { flexDirection: 'row' },
}));
