import { addDays, type CalendarDate, type Instant } from '@/domain/dates';
import { HOOVES } from '@/domain/horses/hooves';
import type { Shoe } from '@/domain/records';
import type { RecordInput } from '@/storage/records/write';
import { buildAppointment, buildClient, buildHorse, buildShoeConfig, buildVisit } from './factories';

export interface YardHorse extends Partial<RecordInput<'horse'>> {
  /** Adds the visit, six weeks earlier, that makes the horse due on this date. */
  dueDate?: CalendarDate;
  /** Configures all four hooves, or the fronts when `hinds` is given. */
  shoes?: Partial<Shoe>;
  hinds?: Partial<Shoe>;
}

export interface YardBooking extends Partial<RecordInput<'appointment'>> {
  start: Instant;
  /** Adds a visit at this appointment for this many of its horses. */
  loggedCount?: number;
}

/** A client, their horses, and appointments that each include every horse. */
export interface Yard extends Partial<RecordInput<'client'>> {
  horses?: YardHorse[];
  bookings?: YardBooking[];
}

/** Returns the records of `yards`, parents first, for `openTestStore`, `renderApp` or `pushRecords`. */
export function buildYards(...yards: Yard[]) {
  const records = {
    client: [] as RecordInput<'client'>[],
    horse: [] as RecordInput<'horse'>[],
    shoeConfig: [] as RecordInput<'shoeConfig'>[],
    appointment: [] as RecordInput<'appointment'>[],
    visit: [] as RecordInput<'visit'>[],
  };

  function addHorse(clientId: string, { dueDate, shoes, hinds = shoes, ...fields }: YardHorse): string {
    const horse = buildHorse(clientId, fields);
    records.horse.push(horse);
    if (dueDate) records.visit.push(buildVisit(horse.id, { date: addDays(dueDate, -42) }));
    for (const hoof of shoes ? HOOVES : []) {
      records.shoeConfig.push(buildShoeConfig(horse.id, { ...(hoof.endsWith('F') ? shoes : hinds), hoof }));
    }
    return horse.id;
  }

  for (const { horses = [], bookings = [], ...clientFields } of yards) {
    const client = buildClient(clientFields);
    const horseIds = horses.map((horse) => addHorse(client.id, horse));
    records.client.push(client);
    for (const { loggedCount = 0, ...fields } of bookings) {
      const appointment = buildAppointment(client.id, horseIds, {
        status: loggedCount > 0 ? 'done' : 'booked',
        ...fields,
      });
      const visitFields = { appointmentId: appointment.id, date: appointment.start.slice(0, 10) };
      records.appointment.push(appointment);
      records.visit.push(...horseIds.slice(0, loggedCount).map((horseId) => buildVisit(horseId, visitFields)));
    }
  }
  return records;
}
