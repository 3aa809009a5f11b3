import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Schemas } from '@/api/client';
import { ApiError, ConnectionError } from '@/api/errors';
import type { Device } from '@/platform/device';
import type { Account } from '@/sync/account';
import { getShareDirectory } from '@/sync/share-directory';
import { useAccount, useLocalDay } from './account-context';
import { useDevice } from './device-context';

export type ExportSummary = Schemas['ExportSummary'];

export interface ExportedFile {
  path: string;
  name: string;
  byteCount: number;
}

export type ExportProgress =
  { stage: 'syncing' } | { stage: 'downloading'; byteCount: number; expectedByteCount: number };

export interface ExportTask {
  /** Null while no export is running. */
  progress: ExportProgress | null;
  file: ExportedFile | undefined;
  error: Error | null;
  start(includesPhotos: boolean): void;
  /** Stops a running export, and clears `file` and `error`. */
  reset(): void;
}

export class InsufficientStorageError extends Error {
  constructor(readonly requiredByteCount: number) {
    super(`export needs ${requiredByteCount} bytes of free storage`);
  }
}

interface DownloadOptions {
  name: string;
  includesPhotos: boolean;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** Only a lost connection stops an export: after any other sync failure the server's copy is still worth having. */
async function syncAndSummarize({ api, sync }: Account): Promise<ExportSummary> {
  await sync.syncNow().catch((error: unknown) => {
    if (error instanceof ConnectionError) throw error;
  });
  return api.request((client) => client.GET('/exports/summary'));
}

async function downloadExport(account: Account, { files }: Device, options: DownloadOptions): Promise<ExportedFile> {
  const { name, includesPhotos, signal, onProgress } = options;
  const summary = await syncAndSummarize(account);
  if (signal.aborted) throw new Error('export was cancelled before its download');
  const expectedByteCount = summary.tableByteCount + (includesPhotos ? summary.photoByteCount : 0);
  const directory = `${getShareDirectory(files, account.farrierId)}/export`;
  const path = `${directory}/${name}`;
  await files.remove(directory);
  if ((await files.getFreeByteCount()) < expectedByteCount) throw new InsufficientStorageError(expectedByteCount);

  const reportByteCount = (byteCount: number) => onProgress({ stage: 'downloading', byteCount, expectedByteCount });
  reportByteCount(0);
  const url = `${account.api.url}/exports/archive?photos=${includesPhotos}`;
  const status = await files
    .download({ url, headers: account.api.headers, path, signal, onProgress: reportByteCount })
    .catch(async (cause: unknown) => {
      await files.remove(path);
      throw new ConnectionError('export download did not complete', { cause });
    });
  const [entry] = await files.listFiles(directory);
  if (status !== 200 || !entry)
    throw new ApiError(status, 'export_failed', `export download returned status ${status}`);
  return { path, name, byteCount: entry.byteCount };
}

/** Syncs first, so that the counts include this device's latest work, and again when `isUploaded` changes. */
export function useExportSummary(isUploaded: boolean): UseQueryResult<ExportSummary> {
  const account = useAccount();
  return useQuery({
    queryKey: ['export', 'summary', isUploaded],
    placeholderData: keepPreviousData,
    queryFn: () => syncAndSummarize(account),
    gcTime: 0,
  });
}

/** Downloads the archive to the cache directory. Unmounting cancels it. */
export function useExportTask(onSuccess: (file: ExportedFile) => void): ExportTask {
  const account = useAccount();
  const device = useDevice();
  const { today } = useLocalDay();
  const [progress, setProgress] = useState<ExportProgress>({ stage: 'syncing' });
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({ mutationFn: (options: DownloadOptions) => downloadExport(account, device, options) });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress: mutation.isPending ? progress : null,
    file: mutation.data,
    error: mutation.error,
    start(includesPhotos) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress({ stage: 'syncing' });
      const { signal } = controllerRef.current;
      mutation.mutate(
        { name: `Pritchel ${today}.zip`, includesPhotos, signal, onProgress: setProgress },
        { onSuccess },
      );
    },
    reset() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
