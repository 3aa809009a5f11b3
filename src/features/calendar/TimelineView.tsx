import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { getHourRange, getInitialMinute, type Block } from '@/domain/appointments/calendar-layout';
import { getPeriodRange } from '@/domain/appointments/calendar-periods';
import { toInstant, type CalendarDate } from '@/domain/dates';
import { toWallClock } from '@/domain/time-zones';
import { useSettings } from '@/queries/account-context';
import { calendarQueries } from '@/queries/calendar';
import { useDevice } from '@/queries/device-context';
import { useStoreQuery } from '@/queries/store-query';
import { durationsMs } from '@/shared/theme';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/ui';
import { CalendarError } from './CalendarError';
import { createDragStore, getDropStart, IDLE_DRAG_STATE } from './drag-store';
import { DraggedBlock, DropTimeLabel } from './DraggedBlock';
import { toGridY, type DropTarget } from './grid-geometry';
import { HourLines } from './HourLines';
import { MoveConfirmation, type MoveConfirmationHandle } from './MoveConfirmation';
import { Pages } from './Pages';
import { DayHeader, WeekHeader } from './TimelineHeaders';
import { TimelinePage } from './TimelinePage';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useBlockDrag } from './use-block-drag';
import { useGridMetrics, type TimelineViewName } from './use-grid-metrics';
import { useGridScroll } from './use-grid-scroll';
import { usePager, type PagingProps } from './use-pager';

const NO_BLOCKS: Block[] = [];

interface TimelineViewProps extends PagingProps {
  view: TimelineViewName;
  /** A new value scrolls the grid to its initial time. */
  scrollResetKey: number;
  onSelectDate(date: CalendarDate): void;
}

/** The day and week views: a grid of hours that scrolls vertically, over periods that page horizontally. */
export function TimelineView({ view, scrollResetKey, onSelectDate, ...paging }: TimelineViewProps): ReactElement {
  const { timeZone, workingHours } = useSettings();
  const { clock } = useDevice();
  const range = getPeriodRange(view, paging.periodIndex);
  const blocksQuery = useStoreQuery(calendarQueries.blocks(range, timeZone), { keepsPreviousValue: true });
  const isLoaded = blocksQuery.data !== undefined && !blocksQuery.isPlaceholderData;
  const metrics = useGridMetrics(view, getHourRange(workingHours, blocksQuery.data ?? NO_BLOCKS));
  const blocks = (isLoaded && blocksQuery.data) || NO_BLOCKS;

  function getTopMinute(visibleMinuteCount: number): number {
    const now = toWallClock(toInstant(clock.now()), timeZone);
    return getInitialMinute({ blocks, range, workingHours, now, visibleMinuteCount });
  }

  const pager = usePager(paging, metrics.dayWidth * metrics.dayCount);
  const scroll = useGridScroll({ metrics, getInitialMinute: isLoaded ? getTopMinute : null, resetKey: scrollResetKey });
  const [dragStore] = useState(createDragStore);
  const confirmationRef = useRef<MoveConfirmationHandle>(null);

  /** The delay lets the saved block render beneath the dragged one, so that it never shows at its old time. */
  function finishDrag(): void {
    setTimeout(() => dragStore.setState(IDLE_DRAG_STATE), durationsMs.medium);
  }

  function dropBlock(target: DropTarget | null): void {
    const { block } = dragStore.getState();
    if (!block || !target) return finishDrag();
    const { appointment } = block.stop;
    const start = getDropStart(block, target, range.firstDate, timeZone);
    if (start === appointment.start) finishDrag();
    else confirmationRef.current?.requestMove(appointment, start);
  }

  const drag = useBlockDrag({
    blocks,
    metrics,
    scroll,
    store: dragStore,
    onPage: (step) => paging.onPeriodChange(paging.periodIndex + step),
    onDrop: dropBlock,
  });

  if (blocksQuery.isError && !isLoaded) return <CalendarError onRetry={blocksQuery.refetch} />;
  const gridHeight = toGridY(metrics.endHour * 60, metrics) + FLOATING_BUTTON_CLEARANCE;
  return (
    <>
      <GestureDetector gesture={pager.swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          {view === 'week' ? (
            <WeekHeader pager={pager} onSelectDate={onSelectDate} />
          ) : (
            <DayHeader
              pager={pager}
              date={range.firstDate}
              blocks={isLoaded ? blocks : null}
              onSelectDate={onSelectDate}
            />
          )}
          <GestureDetector gesture={drag.gesture} touchAction="pan-y">
            <View collapsable={false} style={styles.fill} onLayout={scroll.onLayout}>
              <Animated.ScrollView
                ref={scroll.scrollRef}
                onScroll={scroll.onScroll}
                onContentSizeChange={scroll.onContentSizeChange}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={{ height: gridHeight }}
              >
                <HourLines metrics={metrics} />
                <Pages
                  pager={pager}
                  style={{ height: gridHeight, marginLeft: metrics.gutterWidth }}
                  renderPage={(periodIndex) => (
                    <TimelinePage
                      range={getPeriodRange(view, periodIndex)}
                      metrics={metrics}
                      dragStore={dragStore}
                      isPagerMoving={pager.isMoving}
                    />
                  )}
                />
                <DraggedBlock store={dragStore} target={drag.target} firstDate={range.firstDate} metrics={metrics} />
              </Animated.ScrollView>
              {blocksQuery.data === undefined && <TimelineSkeleton metrics={metrics} />}
              <DropTimeLabel store={dragStore} firstDate={range.firstDate} />
            </View>
          </GestureDetector>
        </View>
      </GestureDetector>
      <MoveConfirmation ref={confirmationRef} onFinish={finishDrag} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
