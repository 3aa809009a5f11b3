import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '@/api/client';
import type { ExistingClient } from '@/domain/imports/import-matching';
import { listExistingClients } from '@/storage/imports';
import { useAccount } from './account-context';
import type { StoreQuery } from './store-query';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportProblem = Schemas['ImportProblem'];
export type ImportField = NonNullable<ImportColumn['field']>;
export type ImportRequest = Schemas['ImportRequest'];

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
/** Long enough for the largest file at 500 kbit/s. */
const PREVIEW_TIMEOUT_MS = 120_000;

export const importQueries = {
  existingClients: (): StoreQuery<ExistingClient[]> => ({
    key: ['import', 'existingClients'],
    read: listExistingClients,
  }),
};

/** Also syncs, so that matching sees the clients that other devices added. */
export function usePreviewImport(): UseMutationResult<ImportPreview, Error, ImportRequest> {
  const { api, sync } = useAccount();
  return useMutation({
    async mutationFn(body) {
      const [preview] = await Promise.all([
        api.request((client) => client.POST('/imports/preview', { body }), PREVIEW_TIMEOUT_MS),
        sync.syncNow(),
      ]);
      return preview;
    },
  });
}
