import type { TimeSlot } from '@/domain/appointments/appointments';
import type { Schedule } from '@/domain/appointments/booking-suggestions';
import type { NextAppointment } from '@/domain/appointments/next-appointment';
import type { Stop } from '@/domain/appointments/stops';
import type { CalendarDate, Instant } from '@/domain/dates';
import type { LocalDay } from '@/domain/time-zones';
import { findAppointmentDetail, type AppointmentDetail } from '@/storage/appointments/appointment-detail';
import {
  findAppointmentDraft,
  getSchedule,
  type AppointmentDraft,
  type DraftRequest,
} from '@/storage/appointments/appointment-draft';
import { findNextAppointment, listOverlappingStops } from '@/storage/appointments/appointments';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import { findRecord } from '@/storage/records/find';
import type { StoreQuery } from './store-query';

export interface NextAppointmentOffer extends NextAppointment {
  overlappingStops: Stop[];
}

export const appointmentQueries = {
  detail: (appointmentId: string): StoreQuery<AppointmentDetail | null> => ({
    key: ['appointments', 'detail', appointmentId],
    read: (db) => findAppointmentDetail(db, appointmentId),
  }),
  draft: (day: LocalDay, now: Instant, request: DraftRequest): StoreQuery<AppointmentDraft | null> => ({
    key: ['appointments', 'draft', day, now, request],
    read: (db) => findAppointmentDraft(db, day, now, request),
  }),
  /** The value is null when the client is deleted. */
  horseChoices: (day: LocalDay, clientId: string): StoreQuery<DueHorse[] | null> => ({
    key: ['appointments', 'horses', day, clientId],
    read: async (db) => (await findRecord(db, 'client', clientId)) && listDueHorses(db, day, { clientId }),
  }),
  schedule: (firstDate: CalendarDate): StoreQuery<Omit<Schedule, 'now'>> => ({
    key: ['appointments', 'schedule', firstDate],
    read: (db) => getSchedule(db, firstDate),
  }),
  overlaps: (slot: TimeSlot & { id: string }): StoreQuery<Stop[]> => ({
    key: ['appointments', 'overlaps', slot],
    read: (db) => listOverlappingStops(db, slot),
  }),
  nextOffer: (day: LocalDay, appointmentId: string): StoreQuery<NextAppointmentOffer | null> => ({
    key: ['appointments', 'nextOffer', day, appointmentId],
    async read(db) {
      const proposal = await findNextAppointment(db, day, appointmentId);
      return proposal && { ...proposal, overlappingStops: await listOverlappingStops(db, proposal) };
    },
  }),
};
