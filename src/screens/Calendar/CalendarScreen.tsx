import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { getTaskIdsByDay } from '@/domain/calendarMonth';
import { getHolidaysOnDay, needsEnglishNames } from '@/domain/holidays';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTreeQuery } from '@/hooks/useTreeQuery';
import { capitalizeText } from '@/i18n/capitalizeText';

import { CalendarActions } from './CalendarActions';
import { DayTaskList } from './DayTaskList';
import { HolidayLoadingIndicator, HolidayNotice } from './HolidayNotice';
import { HolidayRow } from './HolidayRow';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthSwipeArea } from './MonthSwipeArea';
import { useHolidayCountry } from './useHolidayCountry';
import { useHolidays } from './useHolidays';
import { useSelectedDate } from './useSelectedDate';

export function CalendarScreen(): ReactElement {
  const { i18n } = useTranslation();
  const formatter = useFormatter();
  const today = useNow();
  const { selectedDate, selectDate, ...monthNavigation } = useSelectedDate(today);
  const { month } = monthNavigation;
  const { country, pickCountry } = useHolidayCountry();
  const { status, holidays, loadHolidays } = useHolidays(country, month.getFullYear());
  const taskIdsByDay = useTreeQuery(useCallback((tree) => getTaskIdsByDay(tree, month), [month]));
  const dayTaskIds = taskIdsByDay.get(selectedDate.getDate());
  const dayHolidays = getHolidaysOnDay(holidays, selectedDate);
  const showsEnglishNames = country !== null && needsEnglishNames(country, i18n.language);

  const header = (
    <>
      <MonthHeader {...monthNavigation} />
      <Card>
        <MonthSwipeArea {...monthNavigation}>
          <MonthGrid
            month={month}
            today={today}
            selectedDate={selectedDate}
            holidays={holidays}
            showsEnglishNames={showsEnglishNames}
            taskIdsByDay={taskIdsByDay}
            onSelectDate={selectDate}
          />
        </MonthSwipeArea>
      </Card>
      <HolidayNotice
        hasCountry={country !== null}
        status={status}
        year={month.getFullYear()}
        onPickCountry={pickCountry}
        onRetry={loadHolidays}
      />
      <SectionHeading title={capitalizeText(formatter.formatDate(selectedDate, 'weekdayMonthDayLong'))} />
      {dayHolidays.map((holiday, index) => (
        <HolidayRow
          key={holiday.localName}
          holiday={holiday}
          showsEnglishName={showsEnglishNames}
          isFirst={index === 0}
        />
      ))}
    </>
  );

  return (
    <Screen
      actions={
        <CalendarActions
          isTodaySelected={isSameDay(selectedDate, today)}
          onSelectToday={() => selectDate(today)}
        />
      }
    >
      <DayTaskList
        taskIds={dayTaskIds}
        hasHolidays={dayHolidays.length > 0}
        header={header}
        footer={status === 'loading' ? <HolidayLoadingIndicator /> : null}
      />
    </Screen>
  );
}
