import type { UseMutationResult } from '@tanstack/react-query';
import { useStoreWrite } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { toaster } from '@/shared/ui';
import { deleteRecords, restoreRecords } from '@/storage/records/write';

/** Deletes photos by id and offers Undo. */
export function useDeletePhotos(): UseMutationResult<void, Error, string[]> {
  const restore = useStoreWrite((transaction, photoIds: string[]) => restoreRecords(transaction, 'photo', photoIds));
  return useStoreWrite((transaction, photoIds: string[]) => deleteRecords(transaction, 'photo', photoIds), {
    onSuccess: (_result, photoIds) =>
      toaster.showUndoable(`${formatCount(photoIds.length, 'photo')} deleted`, () => restore.mutate(photoIds)),
  });
}
