import { SLOT_STEP_MIN } from '@/domain/appointments/appointments';
import type { Block, HourRange } from '@/domain/appointments/calendar-layout';

// A function marked as a worklet also runs on the UI thread, so it must be declared after the worklets that it calls.

/** Extends a short block's touch target above and below it. */
export const BLOCK_HIT_SLOP = 8;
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

/** Returns the index of the frame that contains `point`, or else of one within the hit slop, or else -1. */
export function findFrameIndex(frames: readonly Frame[], { x, y }: Point): number {
  'worklet';
  const findWithin = (slop: number) =>
    frames.findIndex(
      ({ left, top, width, height }) => x >= left && x < left + width && y >= top - slop && y < top + height + slop,
    );
  const exactIndex = findWithin(0);
  return exactIndex === -1 ? findWithin(BLOCK_HIT_SLOP) : exactIndex;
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
