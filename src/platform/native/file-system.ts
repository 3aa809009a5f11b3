import RNFS from 'react-native-fs';
import type { FileSystem, TransferRequest, UploadResponse } from '@/platform/file-system';

const PROGRESS_INTERVAL_MS = 200;
/** The library's defaults, 15 seconds of silence and an hour in all, are too short for a large export. */
const DOWNLOAD_TIMEOUTS_MS = { readTimeout: 60_000, backgroundTimeout: 86_400_000 };

/** Photos are kept by the server, so they stay out of iCloud backups. */
function createParentDirectory(path: string): Promise<void> {
  return RNFS.mkdir(path.slice(0, path.lastIndexOf('/')), { NSURLIsExcludedFromBackupKey: true });
}

async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

async function writeBase64(path: string, base64: string): Promise<void> {
  await createParentDirectory(path);
  await RNFS.writeFile(path, base64, 'base64');
}

/** Rejects as soon as `signal` aborts, because a stopped or interrupted job may never settle. */
function awaitJob<Result>(
  job: { jobId: number; promise: Promise<Result> },
  stopJob: (jobId: number) => void,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abortJob = () => {
      stopJob(job.jobId);
      reject(new Error(`transfer job ${job.jobId} was aborted`));
    };
    job.promise.finally(() => signal.removeEventListener('abort', abortJob)).then(resolve, reject);
    if (signal.aborted) abortJob();
    else signal.addEventListener('abort', abortJob);
  });
}

function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** Uses `fetch`, because on Android react-native-fs rejects a 4xx response without its status or body. */
async function uploadFile({ url, headers, path, signal }: TransferRequest): Promise<UploadResponse> {
  const body = new FormData();
  body.append('file', { uri: toFileUri(path), name: 'photo.jpg', type: 'image/jpeg' });
  const response = await fetch(url, { method: 'PUT', headers, body, signal });
  return { status: response.status, body: await response.text() };
}

export const nativeFileSystem: FileSystem = {
  documentsDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  exists: (path) => RNFS.exists(path),
  readBase64: (path) => RNFS.readFile(path, 'base64'),
  writeBase64,
  async move(sourcePath, targetPath) {
    await createParentDirectory(targetPath);
    // iOS refuses to move onto an existing file.
    await removePath(targetPath);
    await RNFS.moveFile(sourcePath, targetPath);
  },
  remove: removePath,
  async listFiles(directory) {
    const items = (await RNFS.exists(directory)) ? await RNFS.readDir(directory) : [];
    return items
      .filter((item) => item.isFile())
      .map((item) => ({ name: item.name, byteCount: item.size, modifiedAtMs: item.mtime?.getTime() ?? 0 }));
  },
  setModifiedAt: (path, epochMs) => RNFS.touch(path, new Date(epochMs)),
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
  getUri: async (path) => toFileUri(path),
  upload: uploadFile,
  async download({ url, headers, path, signal, onProgress }) {
    await createParentDirectory(path);
    const job = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      ...DOWNLOAD_TIMEOUTS_MS,
      // iOS reports progress only to a job that also has a `begin` callback.
      begin: onProgress && (() => onProgress(0)),
      progress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      progressInterval: PROGRESS_INTERVAL_MS,
    });
    return (await awaitJob(job, RNFS.stopDownload, signal)).statusCode;
  },
};
