import type { CalendarDate } from '@/domain/dates';
import type { Entity, FieldsByEntity, Shoe } from '@/domain/records';
import type { RelativeDay } from './client-profiles';
import type { Coat } from './horse-profiles';
import type { Random } from './random';

export type SeedRecord<Name extends Entity> = FieldsByEntity[Name] & { id: string };

/** Exact record counts. Each horse also gets four shoe configurations. */
export interface PracticeSize {
  clientCount: number;
  horseCount: number;
  appointmentCount: number;
  visitCount: number;
  photoCount: number;
  /** Roughly how far back the history reaches. */
  yearCount: number;
}

export const SAMPLE_PRACTICE_SIZE: PracticeSize = {
  clientCount: 25,
  horseCount: 60,
  appointmentCount: 235,
  visitCount: 500,
  photoCount: 120,
  yearCount: 1,
};

export const TEN_YEAR_PRACTICE_SIZE: PracticeSize = {
  clientCount: 300,
  horseCount: 900,
  appointmentCount: 8000,
  visitCount: 20_000,
  photoCount: 30_000,
  yearCount: 10,
};

export interface GeneratorContext {
  random: Random;
  size: PracticeSize;
  today: CalendarDate;
  timeZone: string;
}

export interface SeedHorse {
  record: SeedRecord<'horse'>;
  coat: Coat;
  shoes: Shoe[];
}

/** A client and the horses that are shod together on each of their appointments. */
export interface Yard {
  client: SeedRecord<'client'>;
  horses: SeedHorse[];
  intervalWeeks: number;
  due: RelativeDay | null;
  bookedFor: RelativeDay | null;
}

export interface SeedVisit {
  record: SeedRecord<'visit'>;
  horse: SeedHorse;
  appointment: SeedRecord<'appointment'>;
  /** 0 for the horse's latest visit, 1 for the one before it, and so on. */
  cycleIndex: number;
}

export interface SeedPhoto {
  record: SeedRecord<'photo'>;
  /** A file in dev/sample-photos. */
  fileName: string;
}
