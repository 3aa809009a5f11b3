import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '@/domain/clients/phone';
import { getNextDueDate } from '@/domain/horses/due-dates';
import type { PlannedClient, PlannedHorse } from '@/domain/imports/import-plan';
import type { ImportColumn, ImportProblem } from '@/queries/imports';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { sizes, spacing } from '@/shared/theme';
import { Badge, ClampedText, Divider, Horseshoe, ListRow, Text } from '@/shared/ui';
import { FIELD_NAMES } from './field-names';
import { describeProblem } from './problem-text';

/** Keeps a row short for a yard with dozens of horses. */
const MAX_LISTED_HORSE_COUNT = 30;

interface ColumnRowProps {
  column: ImportColumn;
  isDisabled: boolean;
  onPress(): void;
}

export function ColumnRow({ column, isDisabled, onPress }: ColumnRowProps): ReactElement {
  const fieldName = column.field ? FIELD_NAMES[column.field] : 'Left out';
  return (
    <ListRow
      title={column.header}
      aria-label={`${column.header} column, ${fieldName}`}
      trailing={<Badge label={fieldName} tone={column.field ? 'accent' : 'neutral'} />}
      hasChevron
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <ClampedText variant="secondary" tone="secondary" numberOfLines={1}>
        {joinDetails(column.samples)}
      </ClampedText>
    </ListRow>
  );
}

export function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { title, detail, isSkipped } = describeProblem(problem);
  return (
    <ListRow
      title={title}
      trailing={<Badge label={`Row ${problem.rowNumber}`} tone={isSkipped ? 'danger' : 'warning'} />}
    >
      <Text variant="secondary" tone="secondary">
        {detail}
      </Text>
    </ListRow>
  );
}

export function ClientRow({ planned }: { planned: PlannedClient }): ReactElement {
  const { regionCode } = useFormatter();
  const { client, existing, addedDetails, horses } = planned;
  const phone = client.phone && formatPhone(client.phone, regionCode);
  const status = addedDetails ? 'Adds details' : 'Already here';
  return (
    <View>
      <ListRow
        title={client.name}
        subtitle={joinDetails([
          existing && existing.name !== client.name && `Saved as ${existing.name}`,
          phone ?? 'No phone',
          client.town || client.addressLine1,
          client.postcode.replace(' ', '\u00a0'),
        ])}
        trailing={existing ? <Badge label={status} /> : <Badge label="New" tone="accent" />}
        hasDivider={false}
      />
      {horses.length > 0 && (
        <View style={styles.horses}>
          {horses.slice(0, MAX_LISTED_HORSE_COUNT).map((horse, index) => (
            <HorseLine key={index} planned={horse} />
          ))}
          {horses.length > MAX_LISTED_HORSE_COUNT && (
            <Text variant="secondary" tone="secondary">
              and {formatCount(horses.length - MAX_LISTED_HORSE_COUNT, 'more horse')}
            </Text>
          )}
        </View>
      )}
      <Divider />
    </View>
  );
}

function HorseLine({ planned: { horse, existing, addsVisit } }: { planned: PlannedHorse }): ReactElement {
  const { formatShortDate } = useFormatter();
  const { lastShodDate, intervalWeeks } = horse;
  const shodText = lastShodDate && addsVisit && `shod ${formatShortDate(lastShodDate)}`;
  const dueText = lastShodDate
    ? `due ${formatShortDate(getNextDueDate(lastShodDate, intervalWeeks))}`
    : 'no due date yet';
  return (
    <View style={styles.horse}>
      <Horseshoe size={sizes.smallIcon} />
      <View style={styles.horseText}>
        <Text variant="secondary" weight="medium">
          {horse.name}
        </Text>
        <Text variant="secondary" tone="secondary">
          {joinDetails(existing ? ['already here', shodText] : [shodText, horse.archived ? 'archived' : dueText])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  horses: { gap: 6, paddingBottom: spacing.md },
  horse: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  horseText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
