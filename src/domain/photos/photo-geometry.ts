import type { Photo } from '@/domain/records';
import type { ImageSize } from './photos';

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & ImageSize;
export type RotationDegrees = Photo['rotationDegrees'];
export type PhotoShape = Pick<Photo, 'width' | 'height' | 'rotationDegrees'>;

const NEXT_ROTATIONS: Record<RotationDegrees, RotationDegrees> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getNextRotation(rotationDegrees: RotationDegrees): RotationDegrees {
  return NEXT_ROTATIONS[rotationDegrees];
}

/** Returns the size of the photo as it is displayed, after its rotation. */
export function getUprightSize({ width, height, rotationDegrees }: PhotoShape): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` to fit inside `frame` (`contain`) or to fill it (`cover`), and centres it. */
export function fitRectangle(size: ImageSize, frame: ImageSize, fit: 'contain' | 'cover'): Rectangle {
  const scale = (fit === 'contain' ? Math.min : Math.max)(frame.width / size.width, frame.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

/** Rotates a point of the unit square clockwise about the square's centre. `degrees` is a multiple of 90. */
export function rotateUnitPoint({ x, y }: Point, degrees: number): Point {
  switch ((degrees + 360) % 360) {
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
    default:
      return { x, y };
  }
}
