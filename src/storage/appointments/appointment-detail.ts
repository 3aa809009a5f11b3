import { and, desc, eq, ne } from 'drizzle-orm';
import type { Stop, StopHorse } from '@/domain/appointments/stops';
import type { CalendarDate } from '@/domain/dates';
import type { Shoe } from '@/domain/records';
import { isLive } from '@/storage/conditions';
import type { Database } from '@/storage/database';
import { getShoesByHorse } from '@/storage/horses/shoe-configs';
import { visits } from '@/storage/schema/records';
import { findStop } from './stops';

export interface VisitNotes {
  date: CalendarDate;
  notes: string;
}

export interface AppointmentHorse extends StopHorse {
  shoes: Shoe[];
  /** From the horse's newest visit that has notes. */
  lastNotes: VisitNotes | null;
}

export interface AppointmentDetail extends Stop {
  horses: AppointmentHorse[];
}

async function findLastNotes(db: Database, horseId: string): Promise<VisitNotes | null> {
  const [row] = await db
    .select({ date: visits.date, notes: visits.notes })
    .from(visits)
    .where(and(eq(visits.horseId, horseId), isLive(visits), ne(visits.notes, '')))
    .orderBy(desc(visits.date))
    .limit(1);
  return row ?? null;
}

export async function findAppointmentDetail(db: Database, appointmentId: string): Promise<AppointmentDetail | null> {
  const stop = await findStop(db, appointmentId);
  if (!stop) return null;
  const shoesByHorse = await getShoesByHorse(db, stop.appointment.horseIds);
  const horses: AppointmentHorse[] = [];
  for (const horse of stop.horses) {
    horses.push({ ...horse, shoes: shoesByHorse.get(horse.id) ?? [], lastNotes: await findLastNotes(db, horse.id) });
  }
  return { ...stop, horses };
}
