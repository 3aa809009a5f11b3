import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPeriodRange, type CalendarView } from '@/domain/appointments/calendar-periods';
import { addDays, type CalendarDate } from '@/domain/dates';
import { useFormatter } from '@/shared/format';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { Button, IconButton, MaxFontScaleContext, SegmentedControl, TabHeader, type Option } from '@/shared/ui';
import type { PagingProps } from './use-pager';

const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];
const THURSDAY_INDEX = 3;

interface CalendarHeaderProps extends PagingProps {
  view: CalendarView;
  date: CalendarDate;
  onViewChange(view: CalendarView): void;
  onToday(): void;
}

export function CalendarHeader({
  view,
  date,
  periodIndex,
  onPeriodChange,
  onViewChange,
  onToday,
}: CalendarHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { today, formatMonth } = useFormatter();
  // A week is titled with the month that holds most of its days.
  const titleDate = view === 'week' ? addDays(getPeriodRange(view, periodIndex).firstDate, THURSDAY_INDEX) : date;
  const isCurrentYear = titleDate.slice(0, 4) === today.slice(0, 4);

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <TabHeader
        title={formatMonth(titleDate, isCurrentYear ? 'long' : 'short')}
        trailing={<Button label="Today" variant="text" isCompact onPress={onToday} />}
        action={{
          label: 'New appointment',
          icon: Plus,
          onPress: () => navigation.navigate('AppointmentForm', date === today ? undefined : { date }),
        }}
      />
      <View style={styles.controls}>
        <View style={styles.views}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
        </View>
        <IconButton label={`Previous ${view}`} icon={ChevronLeft} onPress={() => onPeriodChange(periodIndex - 1)} />
        <IconButton label={`Next ${view}`} icon={ChevronRight} onPress={() => onPeriodChange(periodIndex + 1)} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  views: { flex: 1, marginRight: spacing.xs },
});
