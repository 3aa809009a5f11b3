import { getDefaultDurationMin } from '@/domain/appointments/appointments';
import {
  findFirstFreeStart,
  findFreeStart,
  selectHorsesToBook,
  SUGGESTION_DAY_COUNT,
  type Schedule,
} from '@/domain/appointments/booking-suggestions';
import { addDays, type CalendarDate, type Instant, type TimeOfDay } from '@/domain/dates';
import type { AppointmentStatus } from '@/domain/records';
import { toWallClock, type LocalDay } from '@/domain/time-zones';
import { getSettings } from '@/storage/account/settings';
import type { Database } from '@/storage/database';
import { listDueHorses, type DueHorse } from '@/storage/horses/due-horses';
import { findRecord } from '@/storage/records/find';
import { listBookings } from './appointments';
import { findStop } from './stops';

export interface AppointmentValues {
  clientId: string | null;
  horseIds: string[];
  date: CalendarDate;
  time: TimeOfDay;
  durationMin: number;
  status: AppointmentStatus;
  notes: string;
}

/** What the appointment form opens with. */
export interface AppointmentDraft {
  values: AppointmentValues;
  loggedHorseIds: string[];
  /** True once a visit or a text belongs to this client. */
  isClientFixed: boolean;
}

export interface DraftRequest {
  appointmentId?: string;
  clientId?: string;
  horseIds?: string[];
  date?: CalendarDate;
  time?: TimeOfDay;
}

/** Returns the bookings of the suggestion period that starts on `firstDate`, with the working hours. */
export async function getSchedule(db: Database, firstDate: CalendarDate): Promise<Omit<Schedule, 'now'>> {
  const { timeZone, workingHours } = await getSettings(db);
  // The day before is included for an appointment that crosses midnight.
  const range = { firstDate: addDays(firstDate, -1), lastDate: addDays(firstDate, SUGGESTION_DAY_COUNT - 1) };
  return { timeZone, workingHours, bookings: await listBookings(db, range, timeZone) };
}

async function findStoredDraft(db: Database, day: LocalDay, appointmentId: string): Promise<AppointmentDraft | null> {
  const stop = await findStop(db, appointmentId);
  if (!stop) return null;
  const { clientId, start, durationMin, status, notes, reminderStatus, remindedByHandFor } = stop.appointment;
  const horseIds = stop.horses.map(({ id }) => id);
  const loggedHorseIds = stop.horses.filter(({ visitId }) => visitId !== null).map(({ id }) => id);
  const wasTexted = reminderStatus === 'sent' || reminderStatus === 'queued' || remindedByHandFor !== null;
  return {
    values: { clientId, horseIds, ...toWallClock(start, day.timeZone), durationMin, status, notes },
    loggedHorseIds,
    isClientFixed: wasTexted || loggedHorseIds.length > 0,
  };
}

async function findRequestedClientId(db: Database, { clientId, horseIds = [] }: DraftRequest): Promise<string | null> {
  const [horseId] = horseIds;
  return clientId ?? (horseId === undefined ? null : ((await findRecord(db, 'horse', horseId))?.clientId ?? null));
}

/** Returns the first due date among `horses`, or tomorrow when that is earlier or there is none. */
function getEarliestBookingDate(horses: DueHorse[], today: CalendarDate): CalendarDate {
  const tomorrow = addDays(today, 1);
  const [dueDate = tomorrow] = horses.map(({ nextDueDate }) => nextDueDate ?? tomorrow).sort();
  return dueDate > tomorrow ? dueDate : tomorrow;
}

/** Completes `request` with due horses and a free slot. Returns null when the appointment to edit is deleted. */
export async function findAppointmentDraft(
  db: Database,
  day: LocalDay,
  now: Instant,
  request: DraftRequest,
): Promise<AppointmentDraft | null> {
  if (request.appointmentId !== undefined) return findStoredDraft(db, day, request.appointmentId);

  const clientId = await findRequestedClientId(db, request);
  const horses = clientId === null ? [] : await listDueHorses(db, day, { clientId });
  const requestedHorses = horses.filter(({ id }) => request.horseIds?.includes(id));
  const firstDate = request.date ?? getEarliestBookingDate(requestedHorses, day.today);
  const horseIds = selectHorsesToBook(horses, firstDate, request.horseIds);
  const durationMin = getDefaultDurationMin(horseIds.length);

  const schedule = { ...(await getSchedule(db, firstDate)), now };
  const freeStart = (request.date ? findFreeStart : findFirstFreeStart)(schedule, firstDate, durationMin);
  const slot = freeStart
    ? toWallClock(freeStart, day.timeZone)
    : { date: firstDate, time: schedule.workingHours.start };
  const time = request.time ?? slot.time;
  return {
    values: { clientId, horseIds, date: slot.date, time, durationMin, status: 'booked', notes: '' },
    loggedHorseIds: [],
    isClientFixed: false,
  };
}
