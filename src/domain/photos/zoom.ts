import { clampNumber, type Point } from './photo-geometry';
import type { ImageSize } from './photos';

const MAX_ZOOM_SCALE = 6;

/** Content is scaled about the frame's centre, then translated by `x` and `y` points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  frame: ImageSize;
  /** The size of the content at scale 1, centred in `frame`. */
  content: ImageSize;
}

/** Keeps the content centred on an axis where it fits the frame, and covering the frame where it does not. */
export function clampZoom({ scale, x, y }: ZoomTransform, { frame, content }: ZoomBounds): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (content.height * scale - frame.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Changes the scale while the content under `focus`, a point of the frame, stays under it. */
export function zoomAround(
  zoom: ZoomTransform,
  focus: Point,
  requestedScale: number,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(requestedScale, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - bounds.frame.width / 2;
  const focusY = focus.y - bounds.frame.height / 2;
  return clampZoom({ scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio }, bounds);
}

/** Converts a point of the frame to fractions of the content, which fall outside 0 to 1 beyond its edges. */
export function toContentFraction(point: Point, zoom: ZoomTransform, { frame, content }: ZoomBounds): Point {
  'worklet';
  return {
    x: (point.x - frame.width / 2 - zoom.x) / (content.width * zoom.scale) + 0.5,
    y: (point.y - frame.height / 2 - zoom.y) / (content.height * zoom.scale) + 0.5,
  };
}
