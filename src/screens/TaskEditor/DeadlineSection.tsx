import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SectionAction, SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { type Deadline, hasDeadline } from '@/domain/deadline';
import { useSettingsStore } from '@/hooks/useSettingsStore';

import { DeadlineRow } from './DeadlineRow';
import { DeviceCalendarRow } from './DeviceCalendarRow';
import { ReminderRow } from './ReminderRow';
import type { TaskForm } from './useTaskForm';

export function DeadlineSection({ form: { values, errors, setValues } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const defaultReminderMin = useSettingsStore((state) => state.settings.defaultReminderMin);
  const deadline = hasDeadline(values) ? values : null;

  function changeDeadline(newDeadline: Deadline): void {
    setValues(deadline ? newDeadline : { ...newDeadline, reminderOffsetMin: defaultReminderMin });
  }

  function removeDeadline(): void {
    setValues({ deadline: null, allDay: false, reminderOffsetMin: null });
  }

  return (
    <>
      <SectionHeading title={t('editor.when')}>
        {deadline && (
          <SectionAction
            label={t('editor.remove')}
            accessibilityLabel={t('editor.removeDeadline')}
            onPress={removeDeadline}
          />
        )}
      </SectionHeading>
      <Card>
        <DeadlineRow deadline={deadline} error={errors.deadline} onChange={changeDeadline} />
        {deadline && (
          <>
            <Separator />
            <ReminderRow
              deadline={deadline}
              offsetMin={values.reminderOffsetMin}
              onChange={(reminderOffsetMin) => setValues({ reminderOffsetMin })}
            />
            <Separator />
            <DeviceCalendarRow
              isOn={values.isInDeviceCalendar}
              onChange={(isInDeviceCalendar) => setValues({ isInDeviceCalendar })}
            />
          </>
        )}
      </Card>
    </>
  );
}
