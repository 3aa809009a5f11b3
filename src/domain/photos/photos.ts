import { MINUTE_MS } from '@/domain/dates';
import { HOOF_NAMES, HOOF_VIEW_NAMES, isHoof, type Hoof, type HoofView } from '@/domain/horses/hooves';
import type { Photo } from '@/domain/records';

export type PhotoSize = 'thumbnail' | 'original';

export const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { original: 2048, thumbnail: 400 };

/** A longer gap between two photos starts a new burst. */
const BURST_GAP_MS = 5 * MINUTE_MS;

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed' | 'rejected';

/** The API's error codes that the same file would get again. */
export const UPLOAD_REJECTION_CODES = [
  'payload_too_large',
  'image_too_large',
  'not_a_jpeg',
  'damaged_jpeg',
  'original_differs',
] as const;

export type UploadRejectionCode = (typeof UPLOAD_REJECTION_CODES)[number];

export type PhotoSource =
  | { status: 'ready'; uri: string }
  /** `notUploaded` means that the file is still on the device that took the photo. */
  | { status: 'loading' | 'notUploaded' | 'needsConnection' | 'failed' };

export interface ImageSize {
  width: number;
  height: number;
}

export type PhotoSection = Pick<Photo, 'section' | 'hoofView'>;

/** The two independent choices that a `PhotoSection` stores. */
export interface HoofAndView {
  hoof: Hoof | null;
  view: HoofView | null;
}

/** Scales `size` down until its long edge is at most `maxEdge`. Never enlarges. */
export function fitWithinEdge(size: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

export function toHoofAndView({ section, hoofView }: PhotoSection): HoofAndView {
  return isHoof(section) ? { hoof: section, view: hoofView } : { hoof: null, view: section };
}

export function toPhotoSection({ hoof, view }: HoofAndView): PhotoSection {
  return hoof ? { section: hoof, hoofView: view } : { section: view, hoofView: null };
}

/** Returns "Left fore, sole", "Left fore" or "Sole", or null when the photo has no section. */
export function describeSection(photoSection: PhotoSection): string | null {
  const { hoof, view } = toHoofAndView(photoSection);
  if (hoof) return view ? `${HOOF_NAMES[hoof]}, ${view}` : HOOF_NAMES[hoof];
  return view && HOOF_VIEW_NAMES[view];
}

/** `photos` must be ordered oldest first. Returns the newest burst first, each one ordered oldest first. */
export function groupIntoBursts<Item extends Pick<Photo, 'takenAt'>>(photos: readonly Item[]): Item[][] {
  const bursts: Item[][] = [];
  let previousMs = -Infinity;
  for (const photo of photos) {
    const takenAtMs = Date.parse(photo.takenAt);
    if (takenAtMs - previousMs > BURST_GAP_MS) bursts.push([]);
    bursts.at(-1)?.push(photo);
    previousMs = takenAtMs;
  }
  return bursts.reverse();
}
