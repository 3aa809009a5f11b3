import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { ImportCounts } from '@/domain/imports/import-plan';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { Button, EmptyState, Header, Screen, toaster } from '@/shared/ui';
import { undoImport, type ImportReceipt } from '@/storage/imports';
import { formatNewRecords } from './count-text';

interface ImportResultProps {
  receipt: ImportReceipt;
  hasOtherSheets: boolean;
  onReturnToPreview(): void;
}

function describeOutcome({ visitCount, updatedCount }: ImportCounts): string {
  const sentences = [
    visitCount > 0 && `${formatCount(visitCount, 'horse has', 'horses have')} a due date.`,
    updatedCount > 0 && `Missing details were filled in on ${formatCount(updatedCount, 'record')} you already had.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'Open a client to add horses or book a visit.';
}

export function ImportResult({ receipt, hasOtherSheets, onReturnToPreview }: ImportResultProps): ReactElement {
  const navigation = useNavigation();
  const undo = useStoreWrite(undoImport, {
    onSuccess() {
      toaster.show({ message: 'Import undone' });
      onReturnToPreview();
    },
  });
  const newRecords = formatNewRecords(receipt.counts);
  const nextAction =
    receipt.counts.visitCount > 0
      ? { label: 'See who is due', onPress: () => navigation.dispatch(StackActions.replace('Overdue')) }
      : {
          label: 'See your clients',
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Clients' })),
        };
  return (
    <Screen
      header={<Header title="Import" leading="close" />}
      footer={
        <>
          <Button {...nextAction} isDisabled={undo.isPending} />
          <Button
            label="Undo import"
            variant="secondary"
            isLoading={undo.isPending}
            onPress={() => undo.mutate(receipt)}
          />
        </>
      }
    >
      <EmptyState
        icon={Check}
        title={newRecords ? `${newRecords} imported` : 'Your book is up to date'}
        message={describeOutcome(receipt.counts)}
        secondaryAction={hasOtherSheets ? { label: 'Import another sheet', onPress: onReturnToPreview } : undefined}
      />
    </Screen>
  );
}
