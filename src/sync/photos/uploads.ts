import type { Schemas } from '@/api/client';
import { UPLOAD_REJECTION_CODES, type UploadRejectionCode } from '@/domain/photos/photos';
import {
  findNextUpload,
  recordUploadFailure,
  removeUpload,
  setUploadRejection,
  type NextUpload,
} from '@/storage/photos/photo-uploads';
import type { PhotoContext } from './photo-context';
import { runTransfer } from './transfer';

/** Returns null once the server has the file, or the code of a permanent rejection. Throws on any other outcome. */
async function sendOriginal(context: PhotoContext, photoId: string, path: string): Promise<UploadRejectionCode | null> {
  const { status, body } = await runTransfer(context, context.files.upload, `/photos/${photoId}/original`, path);
  // A captive portal or a proxy can answer with any status, so only the server's own body is trusted.
  const { remotePath, code } = JSON.parse(body) as Partial<Schemas['UploadResponse']> & { code?: string };
  if (status === 200 && remotePath) return null;
  const rejectionCode = UPLOAD_REJECTION_CODES.find((candidate) => candidate === code);
  if (!rejectionCode) throw new Error(`upload of photo ${photoId} was answered with status ${status}`);
  return rejectionCode;
}

async function settleUpload(context: PhotoContext, { photoId, hasRecord, remotePath }: NextUpload): Promise<void> {
  const { files, paths, store } = context;
  const path = paths.getImagePath(photoId, 'original');
  try {
    // `remotePath` is already set when an earlier upload arrived but its response was lost.
    const isUploadNeeded = hasRecord && remotePath === null && (await files.exists(path));
    const rejectionCode = isUploadNeeded ? await sendOriginal(context, photoId, path) : null;
    await store.write((transaction) =>
      rejectionCode ? setUploadRejection(transaction, photoId, rejectionCode) : removeUpload(transaction, photoId),
    );
  } catch (error) {
    if (!context.closeSignal.aborted) await store.write((transaction) => recordUploadFailure(transaction, photoId));
    throw error;
  }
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
