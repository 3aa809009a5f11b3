import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Block } from '@/domain/appointments/calendar-layout';
import { getPeriodRange } from '@/domain/appointments/calendar-periods';
import { getWeekRange, listDates, type CalendarDate, type DateRange } from '@/domain/dates';
import { usePlan } from '@/queries/account-context';
import { joinDetails, useFormatter } from '@/shared/format';
import { formatWorkload } from '@/shared/planning';
import { createThemedStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { LiveText, Text, Touchable } from '@/shared/ui';
import { DayNumber } from './DayNumber';
import { Pages } from './Pages';
import { MAX_COLUMN_FONT_SCALE } from './use-grid-metrics';
import type { Pager } from './use-pager';

const STRIP_HEIGHT = 54;

interface HeaderProps {
  pager: Pager;
  onSelectDate(date: CalendarDate): void;
}

/** The dates above the week's columns, which page with them. */
export function WeekHeader(props: HeaderProps): ReactElement {
  const styles = useStyles();
  const { today } = useFormatter();
  return (
    <View style={styles.header}>
      <Pages
        pager={props.pager}
        style={styles.weekPages}
        renderPage={(periodIndex) => (
          <WeekStrip {...props} range={getPeriodRange('week', periodIndex)} selectedDate={today} />
        )}
      />
    </View>
  );
}

interface DayHeaderProps extends HeaderProps {
  date: CalendarDate;
  /** Null while the day loads. */
  blocks: readonly Block[] | null;
}

export function DayHeader({ date, blocks, ...props }: DayHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatRelativeDate } = useFormatter();
  const emptyText = usePlan() === 'lapsed' ? 'Nothing booked' : 'Tap a time to book';
  const stops = blocks?.filter((block) => !block.isContinuation).map((block) => block.stop);
  return (
    <View style={styles.header}>
      <WeekStrip {...props} range={getWeekRange(date)} selectedDate={date} />
      <LiveText
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="caption"
        tone="secondary"
        align="center"
        isTabular
        style={styles.summary}
      >
        {joinDetails([formatRelativeDate(date), stops && (formatWorkload(stops) ?? emptyText)])}
      </LiveText>
    </View>
  );
}

interface WeekStripProps extends HeaderProps {
  range: DateRange;
  selectedDate: CalendarDate;
}

function WeekStrip({ range, selectedDate, pager, onSelectDate }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday, formatRelativeLongDate } = useFormatter();
  return (
    <View style={styles.strip}>
      {listDates(range).map((date) => (
        <Touchable
          key={date}
          aria-label={formatRelativeLongDate(date)}
          onPress={() => !pager.isMoving() && onSelectDate(date)}
          style={styles.day}
        >
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
            {formatWeekday(date)}
          </Text>
          <DayNumber date={date} isSelected={date === selectedDate} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  weekPages: { height: STRIP_HEIGHT, alignSelf: 'flex-end' },
  strip: { height: STRIP_HEIGHT, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  summary: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
}));
