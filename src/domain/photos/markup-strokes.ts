import type { Stroke } from '@/domain/records';
import { getMarkupSize } from './markup-shapes';
import { clampNumber, rotateUnitPoint, type PhotoShape, type Point } from './photo-geometry';

export const MAX_STROKE_COUNT = 200;
const MAX_POINT_COUNT = 1000;
export const MAX_LABEL_LENGTH = 40;

/** In markup units, like `MIN_SHAPE_LENGTH`. */
const PEN_TOLERANCE = 0.5;
const MIN_SHAPE_LENGTH = 6;
const COORDINATE_PRECISION = 10_000;
/** Simplifying is quadratic in the worst case, so a long stroke is simplified in ranges of this many points. */
const MAX_RANGE_LENGTH = 128;

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = clampNumber(projection, 0, 1);
  return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
}

/** Ramer-Douglas-Peucker: drops the points that lie within `tolerance` of the remaining line. */
function simplifyLine(points: readonly Point[], tolerance: number): Point[] {
  const ranges: [number, number][] = [];
  for (let startIndex = 0; startIndex < points.length; startIndex += MAX_RANGE_LENGTH) {
    ranges.push([startIndex, Math.min(startIndex + MAX_RANGE_LENGTH, points.length - 1)]);
  }
  const keptIndexes = new Set(ranges.flat());
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    let farthest = { index: -1, distance: tolerance };
    for (let index = startIndex + 1; index < endIndex; index++) {
      const distance = measureDistanceToSegment(points[index]!, points[startIndex]!, points[endIndex]!);
      if (distance > farthest.distance) farthest = { index, distance };
    }
    if (farthest.index === -1) continue;
    keptIndexes.add(farthest.index);
    ranges.push([startIndex, farthest.index], [farthest.index, endIndex]);
  }
  return points.filter((_point, index) => keptIndexes.has(index));
}

function simplifyWithinLimit(points: readonly Point[], tolerance: number): Point[] {
  const simplifiedPoints = simplifyLine(points, tolerance);
  return simplifiedPoints.length > MAX_POINT_COUNT
    ? simplifyWithinLimit(simplifiedPoints, tolerance * 2)
    : simplifiedPoints;
}

function selectPoints(tool: Stroke['tool'], points: readonly Point[]): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];
  if (tool === 'text') return [first];
  if (tool === 'pen') return simplifyWithinLimit(points, PEN_TOLERANCE);
  const measureLength = tool === 'circle' ? Math.min : Math.hypot;
  return measureLength(Math.abs(last.x - first.x), Math.abs(last.y - first.y)) < MIN_SHAPE_LENGTH ? [] : [first, last];
}

function roundFraction(fraction: number): number {
  return Math.round(clampNumber(fraction, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/**
 * Converts `drawnStroke`, whose points are in markup units, to its stored form. Returns null for an arrow or a circle
 * that is too small to see.
 */
export function createStroke(drawnStroke: Stroke, photo: PhotoShape): Stroke | null {
  const { width, height } = getMarkupSize(photo);
  const points = selectPoints(drawnStroke.tool, drawnStroke.points).map((point) => {
    const { x, y } = rotateUnitPoint({ x: point.x / width, y: point.y / height }, -photo.rotationDegrees);
    return { x: roundFraction(x), y: roundFraction(y) };
  });
  return points.length > 0 ? { ...drawnStroke, points } : null;
}

function getStrokeKey({ tool, colour, text, points }: Stroke): string {
  return JSON.stringify([tool, colour, text, points.map(({ x, y }) => [x, y])]);
}

export function areStrokesEqual(first: readonly Stroke[], second: readonly Stroke[]): boolean {
  return first.length === second.length && first.every((stroke, index) => stroke === second[index]);
}

/** Returns `edited` followed by the strokes that another device added to `stored` since `initial` was read. */
export function mergeStrokes(initial: Stroke[], edited: Stroke[], stored: Stroke[]): Stroke[] {
  const knownKeys = new Set([...initial, ...edited].map(getStrokeKey));
  return [...edited, ...stored.filter((stroke) => !knownKeys.has(getStrokeKey(stroke)))].slice(0, MAX_STROKE_COUNT);
}
