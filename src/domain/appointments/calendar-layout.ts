import {
  addDays,
  countDaysBetween,
  isInRange,
  listDates,
  toMinuteOfDay,
  toTimeOfDay,
  type CalendarDate,
  type DateRange,
  type Instant,
} from '@/domain/dates';
import type { Settings } from '@/domain/records';
import { fromWallClock, toWallClock, type WallClock } from '@/domain/time-zones';
import { getSlotEnd } from './appointments';
import type { Stop } from './stops';

export const MINUTES_PER_DAY = 1440;

/** A shorter appointment is laid out at this duration, so that its block holds two lines of text. */
export const MIN_BLOCK_DURATION_MIN = 30;

/** Fills a phone's screen when the working day is short. */
const MIN_HOUR_COUNT = 10;

/** A wall-clock position on the grid. */
export interface GridPosition {
  date: CalendarDate;
  startMinute: number;
}

/** The part of an appointment that falls on one date. */
interface Segment extends GridPosition {
  stop: Stop;
  endMinute: number;
  /** True when the appointment started on the previous date. */
  isContinuation: boolean;
}

export interface Block extends Segment {
  /** Index of `date` in the range that was laid out. */
  dayIndex: number;
  /** The block covers `laneSpan` of `laneCount` equal divisions of its day's width, starting at `laneIndex`. */
  laneIndex: number;
  laneSpan: number;
  laneCount: number;
}

/** `startHour` is included and `endHour` is not. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

function splitAtMidnight(stop: Stop, timeZone: string): Segment[] {
  const start = toWallClock(stop.appointment.start, timeZone);
  const end = toWallClock(getSlotEnd(stop.appointment), timeZone);
  const startMinute = toMinuteOfDay(start.time);
  const endMinute = toMinuteOfDay(end.time);
  const first = { stop, date: start.date, startMinute, isContinuation: false };
  // When the clocks go back, the wall-clock end can precede the start.
  if (end.date <= start.date) {
    const visibleEndMinute = Math.max(end.date === start.date ? endMinute : 0, startMinute + MIN_BLOCK_DURATION_MIN);
    return [{ ...first, endMinute: Math.min(visibleEndMinute, MINUTES_PER_DAY) }];
  }
  const continuation = { stop, date: end.date, startMinute: 0, endMinute, isContinuation: true };
  return [{ ...first, endMinute: MINUTES_PER_DAY }, ...(endMinute > 0 ? [continuation] : [])];
}

function isOverlappingSegment(first: Segment, second: Segment): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Groups `segments`, which are sorted by start, into runs that are connected by overlaps. */
function groupIntoClusters(segments: readonly Segment[]): Segment[][] {
  const clusters: Segment[][] = [];
  for (const segment of segments) {
    const cluster = clusters.at(-1);
    if (cluster?.some((other) => isOverlappingSegment(segment, other))) cluster.push(segment);
    else clusters.push([segment]);
  }
  return clusters;
}

/** Puts each segment in the first free lane, then widens it over the free lanes to its right. */
function assignLanes(cluster: readonly Segment[], dayIndex: number): Block[] {
  const lanes: Segment[][] = [];
  const isFree = (lane: Segment[], segment: Segment) => !lane.some((other) => isOverlappingSegment(segment, other));
  for (const segment of cluster) {
    const freeLane = lanes.find((lane) => isFree(lane, segment));
    if (freeLane) freeLane.push(segment);
    else lanes.push([segment]);
  }
  return cluster.map((segment) => {
    const laneIndex = lanes.findIndex((lane) => lane.includes(segment));
    const blockedIndex = lanes.findIndex((lane, index) => index > laneIndex && !isFree(lane, segment));
    const laneSpan = (blockedIndex === -1 ? lanes.length : blockedIndex) - laneIndex;
    return { ...segment, dayIndex, laneIndex, laneSpan, laneCount: lanes.length };
  });
}

/** Returns the blocks that `stops` have in `range`, in chronological order. */
export function layOutBlocks(stops: readonly Stop[], range: DateRange, timeZone: string): Block[] {
  const segments = stops
    .flatMap((stop) => splitAtMidnight(stop, timeZone))
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);
  return listDates(range).flatMap((date, dayIndex) =>
    groupIntoClusters(segments.filter((segment) => segment.date === date)).flatMap((cluster) =>
      assignLanes(cluster, dayIndex),
    ),
  );
}

/** Returns the whole hours that cover `workingHours` and every one of `blocks`. */
export function getHourRange(workingHours: Settings['workingHours'], blocks: readonly Block[]): HourRange {
  const startMinute = Math.min(toMinuteOfDay(workingHours.start), ...blocks.map((block) => block.startMinute));
  const endMinute = Math.max(toMinuteOfDay(workingHours.end), ...blocks.map((block) => block.endMinute));
  const startHour = Math.min(Math.floor(startMinute / 60), 24 - MIN_HOUR_COUNT);
  return { startHour, endHour: Math.max(Math.ceil(endMinute / 60), startHour + MIN_HOUR_COUNT) };
}

/** Returns the appointment's start once `block` is at `target`. It moves by wall-clock time, not by elapsed time. */
export function getMovedStart(block: Block, target: GridPosition, timeZone: string): Instant {
  const { start } = block.stop.appointment;
  const minuteShift =
    countDaysBetween(block.date, target.date) * MINUTES_PER_DAY + target.startMinute - block.startMinute;
  if (minuteShift === 0) return start;
  const { date, time } = toWallClock(start, timeZone);
  const minute = toMinuteOfDay(time) + minuteShift;
  const dayCount = Math.floor(minute / MINUTES_PER_DAY);
  return fromWallClock(
    { date: addDays(date, dayCount), time: toTimeOfDay(minute - dayCount * MINUTES_PER_DAY) },
    timeZone,
  );
}

interface InitialMinuteInput {
  blocks: readonly Block[];
  range: DateRange;
  workingHours: Settings['workingHours'];
  now: WallClock;
  visibleMinuteCount: number;
}

/** Returns the time at the top of a grid that opens: the first hour of work, or later to keep the now line in view. */
export function getInitialMinute({ blocks, range, workingHours, now, visibleMinuteCount }: InitialMinuteInput): number {
  const { startHour, endHour } = getHourRange(
    workingHours,
    blocks.filter((block) => !block.isContinuation),
  );
  const nowMinute = toMinuteOfDay(now.time);
  const hasNowLine = isInRange(now.date, range) && nowMinute < endHour * 60;
  return Math.max(startHour, hasNowLine ? Math.ceil((nowMinute - visibleMinuteCount * 0.6) / 60) : 0) * 60;
}
