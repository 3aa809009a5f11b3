import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportCounts } from '@/domain/imports/import-plan';
import type { ImportPreview } from '@/queries/imports';
import { formatCount, joinDetails, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Button, Card, ListRow, SelectField, Text } from '@/shared/ui';
import { FileRow } from './FileRow';
import type { ImportFile } from './use-import-file';

interface ReviewSummaryProps {
  file: ImportFile;
  preview: ImportPreview;
  /** Null until a column holds the clients' names. */
  counts: ImportCounts | null;
}

export function ReviewSummary({ file, preview, counts }: ReviewSummaryProps): ReactElement {
  const { formatLongDateWithYear } = useFormatter();
  const { sheetNames, headerRowNumber, ambiguousDate } = preview;
  const headerDetail =
    headerRowNumber === null ? 'no headings found' : headerRowNumber > 1 && `from row ${headerRowNumber + 1}`;
  const isDayFirst = ambiguousDate?.order === 'dayFirst';
  return (
    <>
      <FileRow
        name={file.name}
        detail={joinDetails([formatCount(preview.rowCount, 'row'), headerDetail])}
        onChange={file.choose}
      />
      {sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          detail={formatCount(sheetNames.length, 'sheet')}
          isDisabled={file.isLoading}
          onChange={(sheetName) => file.change({ sheetName, fields: null, dateOrder: null })}
        />
      )}
      {counts && (
        <View style={styles.tiles}>
          <CountTile noun="client" newCount={counts.newClientCount} matchedCount={counts.matchedClientCount} />
          <CountTile noun="horse" newCount={counts.newHorseCount} matchedCount={counts.matchedHorseCount} />
        </View>
      )}
      {ambiguousDate && (
        <ListRow
          title={`Dates are ${isDayFirst ? 'day' : 'month'} first`}
          subtitle={`${ambiguousDate.text} is ${formatLongDateWithYear(ambiguousDate.date)}`}
          action={
            <Button
              label="Swap"
              aria-label="Swap day and month"
              variant="secondary"
              isCompact
              isDisabled={file.isLoading}
              onPress={() => file.change({ dateOrder: isDayFirst ? 'monthFirst' : 'dayFirst' })}
            />
          }
        />
      )}
    </>
  );
}

function CountTile({
  noun,
  newCount,
  matchedCount,
}: {
  noun: string;
  newCount: number;
  matchedCount: number;
}): ReactElement {
  const tone = newCount > 0 ? 'accent' : 'secondary';
  const [countText, ...nounWords] = formatCount(newCount, `new ${noun}`).split(' ');
  const matchedText = matchedCount > 0 ? formatCount(matchedCount, 'already here', 'already here') : null;
  return (
    <Card
      tone={newCount > 0 ? 'accent' : 'neutral'}
      aria-label={[formatCount(newCount, `new ${noun}`), matchedText].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Text variant="title" tone={tone} isTabular>
        {countText}
      </Text>
      <Text variant="secondaryStrong" tone={tone}>
        {nounWords.join(' ')}
      </Text>
      {matchedText && (
        <Text variant="caption" tone="secondary">
          {matchedText}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  tile: { flex: 1 },
});
