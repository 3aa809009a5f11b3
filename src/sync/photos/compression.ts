import { fitWithinEdge, MAX_EDGE_PIXELS, type PhotoSize } from '@/domain/photos/photos';
import { listPhotoUploads, markCompressed, removeUpload } from '@/storage/photos/photo-uploads';
import type { PhotoContext } from './photo-context';

async function writeImage(context: PhotoContext, sourcePath: string, photoId: string, size: PhotoSize): Promise<void> {
  const { files, imageCodec, paths } = context;
  const sourceSize = await imageCodec.measure(sourcePath);
  if (!sourceSize) throw new Error(`file ${sourcePath} is not a supported image`);
  const base64 = await imageCodec.encodeJpeg(sourcePath, fitWithinEdge(sourceSize, MAX_EDGE_PIXELS[size]));
  const path = paths.getImagePath(photoId, size);
  await files.writeBase64(`${path}.partial`, base64);
  await files.move(`${path}.partial`, path);
}

/** The raw file is removed last, so a crash at any step leaves enough to start again. */
async function compressPhoto(context: PhotoContext, photoId: string): Promise<void> {
  const { files, paths, store } = context;
  const rawPath = paths.getRawPath(photoId);
  // A database restored from a phone backup names files that the backup left out.
  if (!(await files.exists(rawPath))) return store.write((transaction) => removeUpload(transaction, photoId));

  await writeImage(context, rawPath, photoId, 'original');
  await writeImage(context, paths.getImagePath(photoId, 'original'), photoId, 'thumbnail');
  await store.write((transaction) => markCompressed(transaction, photoId));
  await files.remove(rawPath);
}

interface CompressionCallbacks {
  shouldStop(): boolean;
  onCompressed(): void;
}

/** Compresses each raw photo until `shouldStop` returns true. Throws at the end if any photo failed. */
export async function compressWaitingPhotos(
  context: PhotoContext,
  { shouldStop, onCompressed }: CompressionCallbacks,
): Promise<void> {
  const errors: unknown[] = [];
  for (const { photoId, isCompressed } of await context.store.read(listPhotoUploads)) {
    if (shouldStop()) break;
    if (!isCompressed) await compressPhoto(context, photoId).then(onCompressed, (error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new Error(`${errors.length} photos failed to compress`, { cause: errors[0] });
}
