import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme';

import { useHolidayCountry } from './useHolidayCountry';

interface CalendarActionsProps {
  isTodaySelected: boolean;
  onSelectToday: () => void;
}

export function CalendarActions({ isTodaySelected, onSelectToday }: CalendarActionsProps): ReactElement {
  const { t } = useTranslation();
  const { countryLabel, pickCountry } = useHolidayCountry();

  return (
    <View style={styles.actions}>
      <Button
        label={t('date.today')}
        accessibilityLabel={t('calendarScreen.goToToday')}
        variant="text"
        isCompact
        isDisabled={isTodaySelected}
        onPress={onSelectToday}
      />
      <Button
        label={countryLabel}
        accessibilityLabel={t('holidays.countryButton', { country: countryLabel })}
        variant="tonal"
        trailingIcon="chevron-down"
        isCompact
        onPress={pickCountry}
        style={styles.country}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    paddingStart: spacing.xs,
  },
  country: { flexShrink: 1 },
});
