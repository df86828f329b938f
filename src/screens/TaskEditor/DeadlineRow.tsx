import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipButton } from '@/components/ChipButton';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createDeadline, type Deadline, getDeadlineDate } from '@/domain/deadline';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { PickerProps } from '@/services/datePicker';
import { sizes, spacing } from '@/theme';

import { replaceDay, replaceTime } from './deadlineParts';
import { SystemPicker } from './SystemPicker';

const SHORTCUTS = [
  { labelKey: 'date.today', dayOffset: 0 },
  { labelKey: 'date.tomorrow', dayOffset: 1 },
  { labelKey: 'editor.nextWeek', dayOffset: 7 },
] as const;

type PickerMode = PickerProps['mode'];

interface DeadlineRowProps {
  deadline: Deadline | null;
  error: string | null;
  onChange: (deadline: Deadline) => void;
}

/** The date and the optional time. A press on either opens the system's picker for it. */
export function DeadlineRow({ deadline, error, onChange }: DeadlineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const now = useNow();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const date = deadline ? getDeadlineDate(deadline) : now;
  const dateText = formatDate(date, date.getFullYear() === now.getFullYear() ? 'weekdayMonthDay' : 'medium');

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    if (mode === 'time' && deadline?.allDay) onChange(replaceTime(deadline, startOfHour(addHours(now, 1))));
    setPickerMode(mode === pickerMode ? null : mode);
  }

  function changeAndClose(newDeadline: Deadline): void {
    onChange(newDeadline);
    setPickerMode(null);
  }

  function handlePick(picked: Date): void {
    onChange(
      deadline && pickerMode === 'time' ? replaceTime(deadline, picked) : replaceDay(deadline, picked),
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Icon name="calendar-clear-outline" />
          <Text>{t('editor.deadline')}</Text>
        </View>
        <View style={styles.buttons}>
          <Button
            label={deadline ? dateText : t('editor.pickDate')}
            accessibilityLabel={deadline ? t('editor.dateLabel', { date: dateText }) : undefined}
            variant="tonal"
            isCompact
            onPress={() => togglePicker('date')}
            style={styles.button}
          />
          {deadline && (
            <Button
              label={deadline.allDay ? t('editor.addTime') : formatTime(date)}
              accessibilityLabel={
                deadline.allDay ? undefined : t('editor.timeLabel', { time: formatTime(date) })
              }
              variant="tonal"
              isCompact
              onPress={() => togglePicker('time')}
              style={styles.button}
            />
          )}
        </View>
      </View>
      {pickerMode && (
        <SystemPicker
          mode={pickerMode}
          value={date}
          onChange={handlePick}
          onClose={() => setPickerMode(null)}
        />
      )}
      <View style={styles.footer}>
        {error !== null && <FieldError message={error} />}
        <View style={styles.shortcuts}>
          {SHORTCUTS.map(({ labelKey, dayOffset }) => (
            <ChipButton
              key={labelKey}
              label={t(labelKey)}
              onPress={() => changeAndClose(replaceDay(deadline, addDays(now, dayOffset)))}
            />
          ))}
          {deadline && !deadline.allDay && (
            <ChipButton
              label={t('editor.allDay')}
              onPress={() => changeAndClose(createDeadline(date, true))}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.xxs,
  },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { paddingHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
