import { HOOF_VIEW_NAMES } from '@/domain/horses/hooves';
import { toHoofAndView } from '@/domain/photos/photos';
import { joinDetails } from '@/shared/format';
import type { PhotoDetails } from '@/storage/photos/photo-viewer';

/** Returns "Bramble · LF", "Bramble · Sole" or "Unassigned". */
export function formatPhotoTitle({ photo, horseName }: PhotoDetails): string {
  const { hoof, view } = toHoofAndView(photo);
  return joinDetails([horseName ?? 'Unassigned', hoof ?? (view && HOOF_VIEW_NAMES[view])]);
}
