import type { Photo, Stroke } from '@/domain/records';
import {
  clampNumber,
  getUprightSize,
  rotateUnitPoint,
  type PhotoShape,
  type Point,
  type Rectangle,
} from './photo-geometry';
import type { ImageSize } from './photos';

// Every length here is in markup units: thousandths of the upright photo's short edge, from its top left corner.

const SHORT_EDGE_LENGTH = 1000;
export const LINE_WIDTH = 9;
/** A dark line this many times wider runs under each line, so that white shows on a grey hoof. */
export const OUTLINE_WIDTH_RATIO = 1.6;
const ARROWHEAD_LENGTH = 60;
const ARROWHEAD_ANGLE = Math.PI / 6;
const LABEL_FONT_SIZE = 44;
/** In multiples of the font size. */
const LABEL_METRICS = { padding: 0.45, height: 1.5, baseline: 1.11, cornerRadius: 0.35 };
/** Approximate advances of Inter SemiBold, in multiples of the font size. SVG cannot measure text before drawing. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI .,:;'’!|]/, 0.27],
  [/[frt1()/-]/, 0.39],
  [/[mwMW@%]/, 0.93],
  [/[a-z]/, 0.59],
];
const DEFAULT_CHARACTER_WIDTH = 0.69;

export interface LineShape {
  colour: Stroke['colour'];
  /** In the syntax of an SVG path's `d`. */
  pathData: string;
}

export interface LabelShape {
  colour: Stroke['colour'];
  text: string;
  fontSize: number;
  box: Rectangle;
  cornerRadius: number;
  /** The middle of the text's baseline. */
  anchor: Point;
}

/** Renderers draw `labels` over `lines`. */
export interface MarkupShapes {
  size: ImageSize;
  lines: LineShape[];
  labels: LabelShape[];
}

export function getMarkupSize(photo: PhotoShape): ImageSize {
  const { width, height } = getUprightSize(photo);
  const scale = SHORT_EDGE_LENGTH / Math.min(width, height);
  return { width: width * scale, height: height * scale };
}

function formatPair(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function buildArrowPath(tail: Point, head: Point): string {
  'worklet';
  const angle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const length = Math.min(ARROWHEAD_LENGTH, Math.hypot(tail.x - head.x, tail.y - head.y) / 2);
  const [firstBarb, secondBarb] = [angle - ARROWHEAD_ANGLE, angle + ARROWHEAD_ANGLE].map((barbAngle) =>
    formatPair(head.x + length * Math.cos(barbAngle), head.y + length * Math.sin(barbAngle)),
  );
  const tip = formatPair(head.x, head.y);
  return `M${formatPair(tail.x, tail.y)}L${tip}M${firstBarb}L${tip}L${secondBarb}`;
}

function buildEllipsePath(corner: Point, oppositeCorner: Point): string {
  'worklet';
  const radii = formatPair(Math.abs(corner.x - oppositeCorner.x) / 2, Math.abs(corner.y - oppositeCorner.y) / 2);
  const centreY = (corner.y + oppositeCorner.y) / 2;
  const start = formatPair(corner.x, centreY);
  return `M${start}A${radii} 0 1 0 ${formatPair(oppositeCorner.x, centreY)}A${radii} 0 1 0 ${start}Z`;
}

/** An arrow runs from its first point to its last; a circle has them as opposite corners of its bounding box. */
export function buildPathData(tool: Stroke['tool'], points: readonly Point[]): string {
  'worklet';
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return 'M0 0';
  if (tool === 'arrow') return buildArrowPath(first, last);
  if (tool === 'circle') return buildEllipsePath(first, last);
  // Round caps turn a very short segment into a dot.
  if (points.length === 1) return `M${formatPair(first.x, first.y)}h0.1`;
  return `M${points.map(({ x, y }) => formatPair(x, y)).join('L')}`;
}

function estimateCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** Centres the label on `centre`, then moves and shrinks it as needed to stay inside `size`. */
function buildLabel(text: string, colour: Stroke['colour'], centre: Point, size: ImageSize): LabelShape {
  const relativeWidth = Array.from(text, estimateCharacterWidth).reduce((a, b) => a + b, 2 * LABEL_METRICS.padding);
  const fontSize = Math.min(LABEL_FONT_SIZE, size.width / relativeWidth);
  const width = relativeWidth * fontSize;
  const height = LABEL_METRICS.height * fontSize;
  const x = clampNumber(centre.x - width / 2, 0, size.width - width);
  const y = clampNumber(centre.y - height / 2, 0, size.height - height);
  return {
    colour,
    text,
    fontSize,
    box: { x, y, width, height },
    cornerRadius: LABEL_METRICS.cornerRadius * fontSize,
    anchor: { x: x + width / 2, y: y + LABEL_METRICS.baseline * fontSize },
  };
}

/** Lays the strokes out on the upright photo, so lines follow its rotation and labels stay horizontal. */
export function buildMarkupShapes(photo: PhotoShape & Pick<Photo, 'markup'>): MarkupShapes {
  const size = getMarkupSize(photo);
  const shapes: MarkupShapes = { size, lines: [], labels: [] };
  for (const { tool, colour, text, points: storedPoints } of photo.markup) {
    const points = storedPoints.map((storedPoint) => {
      const { x, y } = rotateUnitPoint(storedPoint, photo.rotationDegrees);
      return { x: x * size.width, y: y * size.height };
    });
    if (tool !== 'text') shapes.lines.push({ colour, pathData: buildPathData(tool, points) });
    else if (text && points[0]) shapes.labels.push(buildLabel(text, colour, points[0], size));
  }
  return shapes;
}
