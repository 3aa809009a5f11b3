import type { UseMutationResult } from '@tanstack/react-query';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { toaster } from '@/shared/ui';
import { restoreRecords } from '@/storage/records/write';
import { deletePhotos } from '@/storage/visits/photo-visits';

/** Deletes photos by id and offers Undo. */
export function useDeletePhotos(): UseMutationResult<unknown, Error, string[]> {
  const restore = useStoreWrite((transaction, photoIds: string[]) => restoreRecords(transaction, 'photo', photoIds));
  return useStoreWrite(deletePhotos, {
    onSuccess({ deletedVisitCount }, photoIds) {
      const visitText = deletedVisitCount > 0 ? ` and ${formatCount(deletedVisitCount, 'empty visit')}` : '';
      const message = `${formatCount(photoIds.length, 'photo')}${visitText} deleted`;
      toaster.showUndoable(message, () => restore.mutate(photoIds));
    },
  });
}
