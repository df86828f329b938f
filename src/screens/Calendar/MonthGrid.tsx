import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { getMonthWeeks } from '@/domain/calendarMonth';
import { getGridName, getHolidaysOnDay, type Holiday } from '@/domain/holidays';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalePreferences } from '@/hooks/useLocalePreferences';
import { joinPhrases } from '@/i18n/joinPhrases';
import { spacing } from '@/theme';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: Date;
  today: Date;
  selectedDate: Date;
  holidays: readonly Holiday[];
  showsEnglishNames: boolean;
  taskIdsByDay: ReadonlyMap<number, readonly string[]>;
  onSelectDate: (date: Date) => void;
}

export function MonthGrid({
  month,
  today,
  selectedDate,
  holidays,
  showsEnglishNames,
  taskIdsByDay,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const formatter = useFormatter();
  const { firstWeekday } = useLocalePreferences();
  const weeks = useMemo(() => getMonthWeeks(month, firstWeekday), [month, firstWeekday]);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date.getDay()} variant="chip" isSecondary isCentered style={styles.weekday}>
            {formatter.formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date) => (
            <View key={date.getDay()} style={styles.day}>
              {isSameMonth(date, month) && (
                <DayCell
                  date={date}
                  isToday={isSameDay(date, today)}
                  isSelected={isSameDay(date, selectedDate)}
                  holidayNames={joinPhrases(
                    getHolidaysOnDay(holidays, date).map((holiday) =>
                      getGridName(holiday, showsEnglishNames),
                    ),
                  )}
                  taskIds={taskIdsByDay.get(date.getDate())}
                  onPress={onSelectDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: { flex: 1 },
});
