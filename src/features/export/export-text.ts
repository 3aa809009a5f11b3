import { ConnectionError } from '@/api/errors';
import { InsufficientStorageError } from '@/queries/exports';
import { formatCount } from '@/shared/format';

/** Returns "40 KB", "2.5 MB" or "12 GB", in the decimal units that phones use. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} KB`;
  const [amount, unit] = byteCount < 999_500_000 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit}`;
}

export function describeExportError(error: Error): string {
  if (error instanceof InsufficientStorageError) {
    return `This export needs ${formatByteCount(error.requiredByteCount)} free on your phone. Make some room, or leave out the photos.`;
  }
  if (error instanceof ConnectionError) return 'Needs connection. Try again when you have signal.';
  return "The export didn't finish. Try again in a moment.";
}

/** Returns null when the server has everything. `waitingCount` includes this phone's photos that are not uploaded. */
export function describeWaitingWork(waitingCount: number, missingPhotoCount: number): string | null {
  if (waitingCount > 0) {
    return `${formatCount(waitingCount, 'change on this phone is', 'changes on this phone are')} still waiting to sync, and will be left out.`;
  }
  if (missingPhotoCount > 0) {
    return `${formatCount(missingPhotoCount, 'photo is', 'photos are')} still waiting to upload from another device, and will be left out.`;
  }
  return null;
}
