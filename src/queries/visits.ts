import type { CalendarDate } from '@/domain/dates';
import type { Hoof, HoofView } from '@/domain/horses/hooves';
import type { Photo } from '@/domain/records';
import type { LocalDay } from '@/domain/time-zones';
import type { VisitTarget } from '@/domain/visits/visit-target';
import type { TimelineFilter } from '@/domain/visits/visit-timeline';
import { findHorseProfile, type HorseProfile } from '@/storage/horses/horse-profile';
import { getLatestPhotoIds, listHoofHistory, type HoofHistoryEntry } from '@/storage/photos/hoof-history';
import { findVisitDetails, type VisitDetails } from '@/storage/visits/visit-details';
import { listDraftPhotos } from '@/storage/visits/visit-drafts';
import {
  findVisitFormContext,
  findVisitTarget,
  getExistingVisitFacts,
  type ExistingVisitFacts,
  type VisitFormContext,
  type VisitRequest,
} from '@/storage/visits/visit-form-context';
import { getTimeline, type Timeline } from '@/storage/visits/visit-timeline';
import type { StoreQuery } from './store-query';

export const visitQueries = {
  horseProfile: (horseId: string, day: LocalDay): StoreQuery<HorseProfile | null> => ({
    key: ['visits', 'horseProfile', horseId, day],
    read: (db) => findHorseProfile(db, horseId, day),
  }),
  timeline: (horseId: string, filter: TimelineFilter, entryCount: number): StoreQuery<Timeline> => ({
    key: ['visits', 'timeline', horseId, filter, entryCount],
    read: (db) => getTimeline(db, horseId, filter, entryCount),
  }),
  details: (visitId: string): StoreQuery<VisitDetails | null> => ({
    key: ['visits', 'details', visitId],
    read: (db) => findVisitDetails(db, visitId),
  }),
  hoofHistory: (horseId: string, hoof: Hoof, hoofView: HoofView | null): StoreQuery<HoofHistoryEntry[]> => ({
    key: ['visits', 'hoofHistory', horseId, hoof, hoofView],
    read: (db) => listHoofHistory(db, horseId, hoof, hoofView),
  }),
  latestPhotoIds: (horseId: string): StoreQuery<Partial<Record<Hoof, string>>> => ({
    key: ['visits', 'latestPhotoIds', horseId],
    read: (db) => getLatestPhotoIds(db, horseId),
  }),
  target: (request: VisitRequest): StoreQuery<VisitTarget | null> => ({
    key: ['visits', 'target', request],
    read: (db) => findVisitTarget(db, request),
  }),
  formContext: (target: VisitTarget, day: LocalDay): StoreQuery<VisitFormContext | null> => ({
    key: ['visits', 'formContext', target, day],
    read: (db) => findVisitFormContext(db, target, day),
  }),
  existingVisit: (target: VisitTarget, date: CalendarDate): StoreQuery<ExistingVisitFacts> => ({
    key: ['visits', 'existingVisit', target, date],
    read: (db) => getExistingVisitFacts(db, target, date),
  }),
  draftPhotos: (draftKey: string): StoreQuery<Photo[]> => ({
    key: ['visits', 'draftPhotos', draftKey],
    read: (db) => listDraftPhotos(db, draftKey),
  }),
};
