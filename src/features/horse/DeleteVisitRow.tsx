import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { DeleteRecordRow } from '@/shared/records/DeleteRecordRow';
import { toaster } from '@/shared/ui';
import { deleteVisit, restoreVisit } from '@/storage/visits/visit-deletion';
import type { VisitDetails } from '@/storage/visits/visit-details';

export function DeleteVisitRow({ details: { visit, horse, photos } }: { details: VisitDetails }): ReactElement {
  const navigation = useNavigation();
  const restore = useStoreWrite(restoreVisit, { onSuccess: () => toaster.show({ message: 'Visit restored' }) });
  const remove = useStoreWrite(deleteVisit, {
    onSuccess: (_result, visitId) => {
      navigation.goBack();
      toaster.showUndoable('Visit deleted', () => restore.mutate(visitId));
    },
  });

  const consequences = [
    photos.length > 0 && `Its ${formatCount(photos.length, 'photo')} will be deleted too.`,
    !visit.keepsDueDate && `${horse.name}'s due date will follow the visits that are left.`,
    `You can restore it for ${TOMBSTONE_RETENTION_DAYS} days.`,
  ];
  return (
    <DeleteRecordRow
      label="Delete visit"
      question="Delete this visit?"
      message={consequences.filter(Boolean).join(' ')}
      isDisabled={remove.isPending}
      onConfirm={() => remove.mutate(visit.id)}
    />
  );
}
