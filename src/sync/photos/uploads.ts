import type { Schemas } from '@/api/client';
import { findNextUpload, recordUploadFailure, removeUpload, type NextUpload } from '@/storage/photos/photo-uploads';
import type { PhotoContext } from './photo-context';
import { runTransfer } from './transfer';

async function sendOriginal(context: PhotoContext, photoId: string, path: string): Promise<void> {
  const { status, body } = await runTransfer(context, context.files.upload, `/photos/${photoId}/original`, path);
  // A captive portal also answers 200, so only the server's own body counts as success.
  const isStored = status === 200 && (JSON.parse(body) as Partial<Schemas['UploadResponse']>).remotePath;
  if (!isStored) throw new Error(`upload of photo ${photoId} was answered with status ${status}`);
}

async function settleUpload(context: PhotoContext, { photoId, hasRecord, remotePath }: NextUpload): Promise<void> {
  const { files, paths, store } = context;
  const path = paths.getImagePath(photoId, 'original');
  try {
    // `remotePath` is already set when an earlier upload arrived but its response was lost.
    if (hasRecord && remotePath === null && (await files.exists(path))) await sendOriginal(context, photoId, path);
  } catch (error) {
    if (!context.closeSignal.aborted) await store.write((transaction) => recordUploadFailure(transaction, photoId));
    throw error;
  }
  await store.write((transaction) => removeUpload(transaction, photoId));
}

/** Uploads one file at a time, which leaves bandwidth for record sync. Throws at the first failure. */
export async function uploadWaitingPhotos(
  context: PhotoContext,
  onPhotoChange: (uploadingPhotoId: string | null) => void,
): Promise<void> {
  while (context.connectivity.isOnline() && !context.closeSignal.aborted) {
    const upload = await context.store.read(findNextUpload);
    if (!upload) return;
    onPhotoChange(upload.photoId);
    await settleUpload(context, upload).finally(() => onPhotoChange(null));
  }
}
