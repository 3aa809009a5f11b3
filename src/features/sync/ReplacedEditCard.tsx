import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Divider, Text, toaster } from '@/shared/ui';
import {
  dismissReplacedEdit,
  restoreReplacedEdit,
  undoEditRestoration,
  type ReplacedEdit,
} from '@/storage/sync-reports/replaced-edits';
import { ChangeCard } from './ChangeCard';
import { listFieldDifferences, type FieldDifference } from './field-differences';

export function ReplacedEditCard({ edit }: { edit: ReplacedEdit }): ReactElement {
  const differences = listFieldDifferences(edit, useFormatter());
  const isDeleted = edit.subject.record.deleted;
  const dismiss = useStoreWrite(dismissReplacedEdit);
  const undo = useStoreWrite(undoEditRestoration);
  const restore = useStoreWrite(restoreReplacedEdit, {
    onSuccess(_, restoration) {
      if (isDeleted) toaster.show({ message: 'Edit restored' });
      else toaster.showUndoable('Edit restored', () => undo.mutate(restoration));
    },
  });

  function restoreDifferences(chosenDifferences: FieldDifference[]): void {
    const fieldNames = chosenDifferences.flatMap((difference) => difference.fieldNames);
    restore.mutate({ edit, fieldNames, isComplete: chosenDifferences.length === differences.length });
  }

  const hasChoice = differences.length > 1;
  const isRestorable = isDeleted || differences.length > 0;
  return (
    <ChangeCard subject={edit.subject}>
      {isDeleted && <Text variant="secondary">This has been deleted. Restoring the edit brings it back.</Text>}
      {!isRestorable && <Text variant="secondary">Both versions now say the same.</Text>}
      {differences.map((difference) => (
        <DifferenceRow
          key={difference.label}
          difference={difference}
          onRestore={hasChoice ? () => restoreDifferences([difference]) : null}
        />
      ))}
      <ButtonRow>
        <Button label="Keep as is" variant="neutral" isCompact onPress={() => dismiss.mutate(edit.id)} />
        {isRestorable && (
          <Button
            label={hasChoice ? 'Restore all' : 'Restore'}
            variant="secondary"
            isCompact
            onPress={() => restoreDifferences(differences)}
          />
        )}
      </ButtonRow>
    </ChangeCard>
  );
}

interface DifferenceRowProps {
  difference: FieldDifference;
  onRestore: (() => void) | null;
}

function DifferenceRow({
  difference: { label, currentText, replacedText },
  onRestore,
}: DifferenceRowProps): ReactElement {
  return (
    <>
      <Divider />
      <View style={styles.versions}>
        <View style={styles.heading}>
          <Text variant="secondaryStrong" style={styles.label}>
            {label}
          </Text>
          {onRestore && (
            <Button
              label="Restore"
              aria-label={`Restore ${label}`}
              variant="text"
              isCompact
              onPress={onRestore}
              style={styles.restoreButton}
            />
          )}
        </View>
        <Text variant="secondary">
          <Text tone="secondary">Now: </Text>
          {currentText}
        </Text>
        <Text variant="secondary">
          <Text tone="secondary">Replaced: </Text>
          {replacedText}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, zIndex: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  // The 48 pt target overflows the heading, whose zIndex keeps it above the text below.
  restoreButton: { marginVertical: -spacing.md },
});
