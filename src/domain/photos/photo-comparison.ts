import { countDaysBetween, type CalendarDate, type Instant } from '@/domain/dates';
import type { HoofSection } from '@/domain/horses/hooves';
import type { Photo } from '@/domain/records';
import { formatCount } from '@/domain/text';
import type { PhotoSection } from './photos';

export interface DatedPhoto {
  photo: Photo;
  /** The date of the photo's visit. */
  date: CalendarDate;
  notes: string;
}

export interface PhotoPair {
  earlier: DatedPhoto;
  later: DatedPhoto;
}

/** Summarises a horse's photos that have one section and view. */
export interface SectionSummary extends PhotoSection {
  photoCount: number;
  dateCount: number;
  latestDate: CalendarDate;
  latestTakenAt: Instant;
}

function getSortKey({ dateCount, photoCount, latestDate, latestTakenAt }: SectionSummary): string {
  return `${Math.min(dateCount, 2)} ${Math.min(photoCount, 2)} ${latestDate} ${latestTakenAt}`;
}

/**
 * Chooses the most recently photographed section and view that has two dates, or failing that two photos. A null
 * `hoofView` in the result matches every view of the hoof.
 */
export function chooseSection(summaries: readonly SectionSummary[], requestedSection?: HoofSection): PhotoSection {
  const [best] = summaries
    .filter(({ section }) => requestedSection === undefined || section === requestedSection)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  if (!best) return { section: requestedSection ?? 'LF', hoofView: null };
  return { section: best.section, hoofView: best.photoCount > 1 ? best.hoofView : null };
}

/** Keeps the current view on another hoof when that hoof has a pair in that view. */
export function changeSection(
  summaries: readonly SectionSummary[],
  { hoofView }: PhotoSection,
  section: HoofSection,
): PhotoSection {
  const hasPair = summaries.some(
    (summary) => summary.section === section && summary.hoofView === hoofView && summary.photoCount > 1,
  );
  return hasPair ? { section, hoofView } : chooseSection(summaries, section);
}

/** Pairs the latest photo with the latest one from an earlier date, in the same view if there is one. */
function chooseLatestPair(history: readonly DatedPhoto[]): PhotoPair | null {
  const [later, ...others] = [...history].reverse();
  if (!later) return null;
  const olderPhotos = others.filter(({ date }) => date < later.date);
  const earlier =
    olderPhotos.find(({ photo }) => photo.hoofView === later.photo.hoofView) ?? olderPhotos[0] ?? others[0];
  return earlier ? { earlier, later } : null;
}

/** `history` is ordered oldest first. Falls back to the latest two unless it contains both `chosenIds`. */
export function getPhotoPair(history: readonly DatedPhoto[], chosenIds: readonly string[]): PhotoPair | null {
  const [earlier, later] = history.filter(({ photo }) => chosenIds.includes(photo.id));
  return earlier && later ? { earlier, later } : chooseLatestPair(history);
}

/** Returns the ids after a press on the strip: a photo past `later` replaces it, and any other replaces `earlier`. */
export function selectFromStrip(history: readonly DatedPhoto[], { earlier, later }: PhotoPair, id: string): string[] {
  const index = history.findIndex(({ photo }) => photo.id === id);
  return index >= history.indexOf(later) ? [earlier.photo.id, id] : [id, later.photo.id];
}

/** Gives days under two weeks, the nearest week under a year, and the nearest month from then on. */
export function formatTimeApart({ earlier, later }: PhotoPair): string {
  const dayCount = countDaysBetween(earlier.date, later.date);
  if (dayCount === 0) return 'Same day';
  if (dayCount < 14) return `${formatCount(dayCount, 'day')} apart`;
  if (dayCount < 365) return `${Math.round(dayCount / 7)} weeks apart`;
  return `${Math.round((dayCount * 12) / 365.25)} months apart`;
}
