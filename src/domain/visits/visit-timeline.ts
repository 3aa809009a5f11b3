import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import { HOOVES, isHoof, type Hoof } from '@/domain/horses/hooves';
import type { Photo, PhotoTag, Shoe, Visit } from '@/domain/records';
import { formatCount } from '@/domain/text';

export type VisitSummary = Pick<Visit, 'id' | 'date'>;

export interface TimelineEntry {
  visit: Visit;
  photos: Photo[];
  previousVisitDate: CalendarDate | null;
  /** The shoes of the newest earlier visit that recorded any. Empty when this visit recorded none. */
  previousShoes: Shoe[];
}

export interface TimelineFilter {
  hoof: Hoof | null;
  tag: PhotoTag | null;
  searchText: string;
}

export const NO_TIMELINE_FILTER: TimelineFilter = { hoof: null, tag: null, searchText: '' };

export function isTimelineFiltered({ hoof, tag, searchText }: TimelineFilter): boolean {
  return hoof !== null || tag !== null || searchText.trim() !== '';
}

/** Returns "after 6 weeks", to the nearest week; a gap under two weeks is given in days. */
export function formatVisitGap(previousDate: CalendarDate | null, date: CalendarDate): string {
  if (previousDate === null) return 'first visit';
  const dayCount = countDaysBetween(previousDate, date);
  if (dayCount === 0) return 'same day';
  if (dayCount < 14) return `after ${formatCount(dayCount, 'day')}`;
  return `after ${Math.round(dayCount / 7)} weeks`;
}

export function listPhotoTags(photos: readonly Photo[]): PhotoTag[] {
  return [...new Set(photos.flatMap(({ tags }) => tags))];
}

/** Orders photos as `HOOVES`, then those of no hoof. The sort is stable. */
export function sortPhotosByHoof(photos: readonly Photo[]): Photo[] {
  const getHoofIndex = ({ section }: Photo) => (isHoof(section) ? HOOVES.indexOf(section) : HOOVES.length);
  return [...photos].sort((first, second) => getHoofIndex(first) - getHoofIndex(second));
}
