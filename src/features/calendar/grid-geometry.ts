import { SLOT_STEP_MIN } from '@/domain/appointments/appointments';
import type { Block, HourRange } from '@/domain/appointments/calendar-layout';
import { sizes } from '@/shared/theme/tokens';

// A function marked as a worklet also runs on the UI thread, so it must be declared after the worklets that it calls.

const EDGE_ZONE_HEIGHT = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

/** Grid coordinates start at the left of the first day and at the top of `startHour`. */
export interface GridMetrics extends HourRange {
  gutterWidth: number;
  dayWidth: number;
  dayCount: number;
  hourHeight: number;
  /** The scale that block text is drawn at, which `hourHeight` includes. */
  fontScale: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface DropTarget {
  dayIndex: number;
  startMinute: number;
}

export function toGridY(minute: number, metrics: GridMetrics): number {
  'worklet';
  return (minute / 60 - metrics.startHour) * metrics.hourHeight;
}

export function toGridMinute(y: number, metrics: GridMetrics): number {
  'worklet';
  return (y / metrics.hourHeight + metrics.startHour) * 60;
}

export function getBlockFrame(block: Block, metrics: GridMetrics): Frame {
  const laneWidth = metrics.dayWidth / block.laneCount;
  const top = toGridY(block.startMinute, metrics);
  return {
    left: block.dayIndex * metrics.dayWidth + block.laneIndex * laneWidth,
    top,
    width: block.laneSpan * laneWidth,
    height: toGridY(block.endMinute, metrics) - top,
  };
}

/** Returns the frame of `block`, extended towards the minimum touch target without covering another of `blocks`. */
export function getTouchFrame(block: Block, blocks: readonly Block[], metrics: GridMetrics): Frame {
  const frame = getBlockFrame(block, metrics);
  const missingHeight = sizes.touchTarget - frame.height;
  if (missingHeight <= 0) return frame;

  const dayBlocks = blocks.filter(({ dayIndex }) => dayIndex === block.dayIndex);
  // A gap is split between the blocks on either side of it.
  const getFreeHeight = (gapsMin: number[]) =>
    (Math.min(...gapsMin.filter((gapMin) => gapMin >= 0)) / 2 / 60) * metrics.hourHeight;
  const freeAbove = Math.min(getFreeHeight(dayBlocks.map((other) => block.startMinute - other.endMinute)), frame.top);
  const freeBelow = getFreeHeight(dayBlocks.map((other) => other.startMinute - block.endMinute));
  const addedAbove = Math.min(Math.max(missingHeight / 2, missingHeight - freeBelow), freeAbove);
  const addedBelow = Math.min(missingHeight - addedAbove, freeBelow);
  return { ...frame, top: frame.top - addedAbove, height: frame.height + addedAbove + addedBelow };
}

/** Returns the index of the frame that contains `point`, or -1. */
export function findFrameIndex(frames: readonly Frame[], { x, y }: Point): number {
  'worklet';
  return frames.findIndex(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height,
  );
}

/** `grabbedMinute` is the time that was under the pointer when the block at `originMinute` was lifted. */
export function getDropTarget(
  point: Point,
  originMinute: number,
  grabbedMinute: number,
  metrics: GridMetrics,
): DropTarget {
  'worklet';
  const dayIndex = Math.min(Math.max(Math.floor(point.x / metrics.dayWidth), 0), metrics.dayCount - 1);
  const minuteShift = toGridMinute(point.y, metrics) - grabbedMinute;
  // A sideways move keeps a start that is not on a step, such as 09:10.
  if (Math.abs(minuteShift) < SLOT_STEP_MIN / 2) return { dayIndex, startMinute: originMinute };
  const snappedMinute = Math.round((originMinute + minuteShift) / SLOT_STEP_MIN) * SLOT_STEP_MIN;
  const lastMinute = metrics.endHour * 60 - SLOT_STEP_MIN;
  return { dayIndex, startMinute: Math.min(Math.max(snappedMinute, metrics.startHour * 60), lastMinute) };
}

/** Returns points per millisecond, negative upwards. It grows as `y` nears an edge of the viewport. */
export function getEdgeScrollVelocity(y: number, viewportHeight: number): number {
  'worklet';
  const depth = Math.max(y - (viewportHeight - EDGE_ZONE_HEIGHT), 0) - Math.max(EDGE_ZONE_HEIGHT - y, 0);
  return Math.min(Math.max(depth / EDGE_ZONE_HEIGHT, -1), 1) * MAX_SCROLL_POINTS_PER_MS;
}

/** Leaves a gap between a block and the grid lines or blocks beside it. */
export function insetFrame({ left, top, width, height }: Frame, metrics: GridMetrics): Frame {
  const gap = metrics.dayCount === 1 ? 3 : 1;
  return { left: left + gap, top, width: Math.max(width - (2 * gap - 1), 1), height: Math.max(height - 1, 1) };
}
