import { MIN_BLOCK_DURATION_MIN, type Block } from '@/domain/appointments/calendar-layout';
import { formatAddress, type Stop } from '@/domain/appointments/stops';
import { getClientShortName } from '@/domain/clients/client-short-name';
import { formatCount, formatDuration, joinDetails, type Formatter } from '@/shared/format';
import { formatStopStatus } from '@/shared/planning';

/** The first line is the title. */
export type BlockLines = [title: string, ...details: string[]];

function getStatusName(stop: Stop): string | null {
  const { status } = stop.appointment;
  return status === 'booked' ? null : formatStopStatus(stop);
}

function formatHorseNames({ horses }: Stop): string {
  return horses.length === 0 ? 'No horses' : horses.map(({ name }) => name).join(', ');
}

function listWarnings({ horses }: Stop): string[] {
  return horses.filter((horse) => horse.handlingWarning).map((horse) => `${horse.name}: ${horse.handlingWarning}`);
}

/** Returns the block's name for screen readers. */
export function describeBlock({ stop, date, isContinuation }: Block, isPending: boolean, formatter: Formatter): string {
  const { start, durationMin } = stop.appointment;
  return [
    stop.client.name,
    formatter.formatLongWeekdayDate(date),
    formatter.formatTimeRange(start, durationMin),
    isContinuation && 'from the day before',
    formatHorseNames(stop),
    getStatusName(stop),
    ...listWarnings(stop),
    isPending && 'Pending',
  ]
    .filter(Boolean)
    .join(', ');
}

/** For a week's column: the surname, then a horse on each line, or their count when they exceed `lineCount`. */
export function listNarrowLines({ appointment: { durationMin }, client, horses }: Stop, lineCount: number): BlockLines {
  const horseLines = horses.length < lineCount ? horses.map(({ name }) => name) : [formatCount(horses.length, 'horse')];
  // The block is taller than such a short appointment, so it states the duration.
  const details = durationMin < MIN_BLOCK_DURATION_MIN ? [formatDuration(durationMin)] : horseLines;
  return [getClientShortName(client.name), ...details.slice(0, lineCount - 1)];
}

/** For the day view: as many details as fit in `lineCount` lines, most important first. */
export function listWideLines(stop: Stop, lineCount: number, formatter: Formatter): BlockLines {
  const { appointment, client } = stop;
  const horseNames = formatHorseNames(stop);
  const time = joinDetails([
    getStatusName(stop),
    formatter.formatTimeRange(appointment.start, appointment.durationMin),
  ]);
  if (lineCount === 1) return [joinDetails([client.name, time, horseNames])];
  if (lineCount === 2) return [client.name, joinDetails([time, horseNames])];
  const details = [time, horseNames, ...listWarnings(stop), formatAddress(client)].filter(Boolean);
  return [client.name, ...details.slice(0, lineCount - 1)];
}
