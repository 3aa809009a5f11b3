import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '@/domain/dates';
import type { DueStatus } from '@/domain/horses/due-dates';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Card, Divider, Text, type TextTone } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';

const DUE_TONES: Record<DueStatus, TextTone> = {
  overdue: 'danger',
  comingUp: 'warning',
  notDue: 'primary',
  neverVisited: 'secondary',
};

export function DueCard({ due }: { due: DueHorse }): ReactElement {
  const formatter = useFormatter();
  const { status, lastVisitDate, nextDueDate, nextBookingDate } = due;
  const formatDay = (date: string) => (date === formatter.today ? 'Today' : formatter.formatShortDate(date));
  const overdueDayCount = status === 'overdue' && nextDueDate ? countDaysBetween(nextDueDate, formatter.today) : 0;
  const overdueText = overdueDayCount > 0 && `${formatCount(overdueDayCount, 'day')} overdue`;
  const bookingText =
    nextBookingDate &&
    `Booked for ${nextBookingDate === formatter.today ? 'today' : formatter.formatShortWeekdayDate(nextBookingDate)}`;
  return (
    <Card style={styles.card}>
      <View style={styles.facts}>
        <Fact label="Last visit" value={lastVisitDate ? formatDay(lastVisitDate) : 'Never'} />
        <Fact label="Every" value={formatCount(due.intervalWeeks, 'week')} />
        <Fact label="Next due" value={nextDueDate ? formatDay(nextDueDate) : 'No date'} tone={DUE_TONES[status]} />
      </View>
      {(overdueText || bookingText) && (
        <>
          <Divider />
          <Text variant="secondary" weight="medium" tone={overdueText ? 'danger' : 'accent'}>
            {joinDetails([overdueText, bookingText])}
          </Text>
        </>
      )}
    </Card>
  );
}

function Fact({ label, value, tone }: { label: string; value: string; tone?: TextTone }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.fact}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, minWidth: '30%' },
});
