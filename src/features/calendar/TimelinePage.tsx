import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Block } from '@/domain/appointments/calendar-layout';
import { listDates, type CalendarDate, type DateRange, type TimeOfDay } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { calendarQueries } from '@/queries/calendar';
import { useStoreQuery } from '@/queries/store-query';
import { usePendingIds } from '@/queries/sync';
import { AppointmentBlock } from './AppointmentBlock';
import { DayColumn } from './DayColumn';
import type { DragStore } from './drag-store';
import { getTouchFrame, type GridMetrics } from './grid-geometry';
import { NowLine } from './NowLine';

interface TimelinePageProps {
  range: DateRange;
  metrics: GridMetrics;
  dragStore: DragStore;
  isPagerMoving(): boolean;
}

/** One period of the grid: its day columns, its blocks and the now line. */
export function TimelinePage({ range, metrics, dragStore, isPagerMoving }: TimelinePageProps): ReactElement {
  const navigation = useNavigation();
  const { today, timeZone } = useLocalDay();
  const blocks = useStoreQuery(calendarQueries.blocks(range, timeZone)).data;
  const pendingIds = usePendingIds('appointment');
  const dates = listDates(range);
  const isGestureActive = () => isPagerMoving() || dragStore.getState().block !== null;

  function openForm(date: CalendarDate, time: TimeOfDay): void {
    if (!isGestureActive()) navigation.navigate('AppointmentForm', { date, time });
  }

  function openAppointment({ stop }: Block): void {
    if (!isGestureActive()) navigation.navigate('AppointmentDetail', { appointmentId: stop.appointment.id });
  }

  return (
    <>
      {dates.map((date, dayIndex) => (
        <DayColumn key={date} dayIndex={dayIndex} metrics={metrics} onPressSlot={(time) => openForm(date, time)} />
      ))}
      {blocks?.map((block) => (
        <AppointmentBlock
          key={`${block.stop.appointment.id} ${block.date}`}
          block={block}
          touchFrame={getTouchFrame(block, blocks, metrics)}
          isPending={pendingIds.has(block.stop.appointment.id)}
          metrics={metrics}
          dragStore={dragStore}
          onPress={() => openAppointment(block)}
        />
      ))}
      {blocks && dates.includes(today) && <NowLine dayIndex={dates.indexOf(today)} metrics={metrics} />}
    </>
  );
}
