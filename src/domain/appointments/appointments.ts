import { addMinutes, type Instant } from '@/domain/dates';
import type { AppointmentFields, AppointmentStatus } from '@/domain/records';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const MAX_APPOINTMENT_HORSE_COUNT = 100;
export const SLOT_STEP_MIN = 15;

const SETUP_DURATION_MIN = 15;
const HORSE_DURATION_MIN = 45;

export const APPOINTMENT_STATUS_NAMES: Record<AppointmentStatus, string> = {
  booked: 'Booked',
  done: 'Done',
  cancelled: 'Cancelled',
  noShow: 'No-show',
};

export type TimeSlot = Pick<AppointmentFields, 'start' | 'durationMin'>;

export function getSlotEnd({ start, durationMin }: TimeSlot): Instant {
  return addMinutes(start, durationMin);
}

/** Back-to-back slots do not overlap. */
export function isOverlapping(first: TimeSlot, second: TimeSlot): boolean {
  return first.start < getSlotEnd(second) && second.start < getSlotEnd(first);
}

export function getDefaultDurationMin(horseCount: number): number {
  return Math.min(SETUP_DURATION_MIN + HORSE_DURATION_MIN * Math.max(horseCount, 1), MAX_DURATION_MIN);
}
