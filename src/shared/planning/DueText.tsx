import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '@/domain/dates';
import { formatCount, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';

/** One line that says when `horse` is due, or when it was added if it has no due date. Not for nesting in Text. */
export function DueText({ horse }: { horse: Pick<DueHorse, 'nextDueDate' | 'addedOn'> }): ReactElement {
  const { today, formatShortDate, formatMediumWeekdayDate } = useFormatter();
  const { nextDueDate, addedOn } = horse;
  if (nextDueDate === null) return <DetailText text={`Added ${formatShortDate(addedOn)}`} />;

  const overdueDayCount = countDaysBetween(nextDueDate, today);
  if (overdueDayCount < -1) return <DetailText text={`Due ${formatMediumWeekdayDate(nextDueDate)}`} />;
  if (overdueDayCount <= 0) {
    return (
      <Text variant="secondaryStrong" tone="warning">
        {overdueDayCount === 0 ? 'Due today' : 'Due tomorrow'}
      </Text>
    );
  }
  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        <Text variant="secondaryStrong" tone="danger" style={styles.overdue}>
          {formatCount(overdueDayCount, 'day')} overdue
        </Text>
        <View style={styles.dueDate}>
          <Text aria-hidden variant="secondary" tone="secondary" align="center" style={styles.separator}>
            ·
          </Text>
          <DetailText text={`due ${formatShortDate(nextDueDate)}`} />
        </View>
      </View>
    </View>
  );
}

function DetailText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" tone="secondary">
      {text}
    </Text>
  );
}

// The line starts one separator's width outside the clip, which hides the separator when the due date wraps.
const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.md },
  overdue: { marginLeft: spacing.md },
  dueDate: { flexDirection: 'row' },
  separator: { width: spacing.md },
});
