import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useContainingList, useTaskStore } from '@/hooks/useTaskStore';
import { joinPhrases } from '@/i18n/joinPhrases';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';
import { PALETTES } from '@/theme/colors';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;
const CELL_MIN_HEIGHT = 58;
// Above this scale, adjacent two-digit days run together on a small phone.
const MAX_DAY_FONT_SCALE = 1.4;

function TaskDot({ taskId, isOnInverse }: { taskId: string; isOnInverse: boolean }): ReactElement {
  const styles = useStyles();
  const { isDark, palette, accent, inverseAccent } = useTheme();
  const listColor = useContainingList(taskId)?.color;
  const color = useTaskStore(({ tree }) => tree.getTask(taskId)?.color) ?? listColor;
  const dotPalette = isOnInverse ? PALETTES[isDark ? 'light' : 'dark'] : palette;
  const accentColor = isOnInverse ? inverseAccent : accent.main;

  return <View style={[styles.dot, { backgroundColor: color ? dotPalette[color].main : accentColor }]} />;
}

interface DayCellProps {
  date: Date;
  isToday: boolean;
  isSelected: boolean;
  /** Empty on a day without holidays. */
  holidayNames: string;
  taskIds?: readonly string[];
  onPress: (date: Date) => void;
}

export const DayCell = memo(function DayCell({
  date,
  isToday,
  isSelected,
  holidayNames,
  taskIds = [],
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isHoliday = holidayNames !== '';
  const unselectedColor = isHoliday ? colors.danger : colors.text;
  const color = isSelected ? colors.onInverse : unselectedColor;

  const label = joinPhrases([
    formatter.formatDate(date, 'weekdayMonthDayLong'),
    isToday && t('date.today'),
    isHoliday && t('holidays.dayLabel', { name: holidayNames }),
    taskIds.length > 0 && t('calendarScreen.taskCount', { count: taskIds.length }),
    isSelected && t('calendarScreen.selectedDay'),
  ]);

  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      {isToday && !isSelected && <View style={styles.todayOutline} />}
      <Text
        variant={isToday ? 'bodyStrong' : 'body'}
        color={color}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatter.formatNumber(date.getDate())}
      </Text>
      <View style={styles.dots}>
        {taskIds.slice(0, MAX_DOT_COUNT).map((taskId) => (
          <TaskDot key={taskId} taskId={taskId} isOnInverse={isSelected} />
        ))}
      </View>
      {isHoliday && (
        // A larger size would leave one letter. The selected day's list has the full name at any size.
        <Text
          variant="captionSmall"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.holidayName}
        >
          {holidayNames}
        </Text>
      )}
    </PressableScale>
  );
});

const useStyles = createStyles(({ colors, accent }) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: CELL_MIN_HEIGHT,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.inverse },
  todayOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.control,
    borderWidth: sizes.borderStrong,
    borderColor: accent.main,
  },
  dots: { flexDirection: 'row', gap: spacing.xxs, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
  // The name is cut at its own end, in either layout direction.
  holidayName: { maxWidth: '100%', writingDirection: 'auto' },
}));
