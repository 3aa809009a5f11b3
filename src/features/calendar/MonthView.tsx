import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { getPeriodRange } from '@/domain/appointments/calendar-periods';
import { getWeekRange, listDates, type CalendarDate } from '@/domain/dates';
import { useLocalDay } from '@/queries/account-context';
import { calendarQueries } from '@/queries/calendar';
import { useStoreQuery } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { FLOATING_BUTTON_CLEARANCE, Horseshoe, Text } from '@/shared/ui';
import { CalendarError } from './CalendarError';
import { DayAgendaList } from './DayAgendaList';
import { MonthGrid } from './MonthGrid';
import { Pages } from './Pages';
import { MAX_COLUMN_FONT_SCALE, useScreenWidth } from './use-grid-metrics';
import { usePager, type PagingProps } from './use-pager';

/** The same for four, five or six weeks, so the list below does not move on paging. */
const GRID_HEIGHT = 306;
/** Selecting a date scrolls a short screen until this much of the legend and the list is in view. */
const MIN_VISIBLE_LIST_HEIGHT = 200;

interface MonthViewProps extends PagingProps {
  date: CalendarDate;
  onSelectDate(date: CalendarDate): void;
}

export function MonthView({ date, onSelectDate, ...paging }: MonthViewProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { formatWeekday } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const pager = usePager(paging, useScreenWidth());
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const gridHeight = GRID_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_COLUMN_FONT_SCALE);
  const isMotionReduced = useReducedMotion();
  const loadQuery = useStoreQuery(
    calendarQueries.monthLoad(useLocalDay(), getPeriodRange('month', paging.periodIndex)),
  );

  function selectDate(nextDate: CalendarDate): void {
    if (pager.isMoving()) return;
    onSelectDate(nextDate);
    const y = gridHeight + MIN_VISIBLE_LIST_HEIGHT - viewportHeight.current;
    if (y > 0) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  if (loadQuery.isLoadingError) return <CalendarError onRetry={loadQuery.refetch} />;
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={pager.swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <View aria-hidden style={styles.weekdays}>
            {listDates(getWeekRange(date)).map((weekDate, index) => (
              <Text
                key={index}
                variant="caption"
                tone="secondary"
                align="center"
                maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                style={styles.weekday}
              >
                {formatWeekday(weekDate)}
              </Text>
            ))}
          </View>
          <Pages
            pager={pager}
            style={{ height: gridHeight }}
            renderPage={(periodIndex) => (
              <MonthGrid range={getPeriodRange('month', periodIndex)} selectedDate={date} onSelectDate={selectDate} />
            )}
          />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendEntry}>
          <View style={styles.legendBar} />
          <Text variant="caption" tone="secondary">
            Booked
          </Text>
        </View>
        <View style={styles.legendEntry}>
          <Horseshoe size={12} color={colours.warning} />
          <Text variant="caption" tone="secondary">
            Due, not booked
          </Text>
        </View>
      </View>
      <DayAgendaList date={date} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  weekdays: { flexDirection: 'row', padding: spacing.xs },
  weekday: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 6,
    backgroundColor: colours.surface,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendBar: { width: 16, height: 5, borderRadius: radius.round, backgroundColor: colours.accent },
}));
