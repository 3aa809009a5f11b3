import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import {
  getDefaultDate,
  getPeriodIndex,
  getPeriodRange,
  type CalendarView,
} from '@/domain/appointments/calendar-periods';
import type { CalendarDate } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { calendarQueries, saveCalendarView } from '@/queries/calendar';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import type { TabParams } from '@/shared/navigation/routes';
import { QueryView, Screen, TabHeader } from '@/shared/ui';
import { CalendarHeader } from './CalendarHeader';
import { MonthView } from './MonthView';
import { TimelineView } from './TimelineView';

export function CalendarScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Calendar'>): ReactElement {
  const { today } = useLocalDay();
  const viewQuery = useStoreQuery(calendarQueries.view());
  const { mutate: saveView } = useStoreWrite(saveCalendarView);
  const [todayPressCount, setTodayPressCount] = useState(0);
  const date = route.params?.date ?? today;

  /** Today is stored as no param, so that the selection follows it at midnight. */
  function selectDate(nextDate: CalendarDate): void {
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  function showToday(): void {
    selectDate(today);
    setTodayPressCount((count) => count + 1);
  }

  function openDay(nextDate: CalendarDate): void {
    selectDate(nextDate);
    saveView('day');
  }

  function renderCalendar(view: CalendarView): ReactElement {
    const paging = {
      periodIndex: getPeriodIndex(view, date),
      onPeriodChange: (periodIndex: number) => selectDate(getDefaultDate(getPeriodRange(view, periodIndex), today)),
    };
    const header = <CalendarHeader {...paging} view={view} date={date} onViewChange={saveView} onToday={showToday} />;
    return (
      <Screen header={header} isScrollable={false}>
        {view === 'month' ? (
          <MonthView {...paging} date={date} onSelectDate={selectDate} />
        ) : (
          <TimelineView
            {...paging}
            key={view}
            view={view}
            scrollResetKey={todayPressCount}
            onSelectDate={view === 'week' ? openDay : selectDate}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryView
      query={viewQuery}
      renderFallback={(state) => <Screen header={<TabHeader title="Calendar" />}>{state}</Screen>}
    >
      {renderCalendar}
    </QueryView>
  );
}
