import type { PhotoTag } from '@/domain/records';

export const PHOTO_TAG_NAMES: Record<PhotoTag, string> = {
  crack: 'Crack',
  flare: 'Flare',
  damage: 'Damage',
  balance: 'Balance',
  watch: 'Watch',
};

export const PHOTO_TAGS = Object.keys(PHOTO_TAG_NAMES) as PhotoTag[];

/** Returns "Crack, Watch", or '' for no tags. */
export function formatTagNames(tags: readonly PhotoTag[]): string {
  return tags.map((tag) => PHOTO_TAG_NAMES[tag]).join(', ');
}
