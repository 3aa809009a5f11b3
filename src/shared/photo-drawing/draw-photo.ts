import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { getMarkupSize, LINE_WIDTH, OUTLINE_WIDTH_RATIO, type MarkupShapes } from '@/domain/photos/markup-shapes';
import { getUprightSize, type PhotoShape } from '@/domain/photos/photo-geometry';
import { MARKUP_LABEL_BACKGROUND, MARKUP_OUTLINE_COLOUR } from '@/shared/photos/markup-colours';
import { markupColours } from '@/shared/theme';

export function createFillPaint(colour: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(colour));
  return paint;
}

function createLinePaint(colour: string, width: number): SkPaint {
  const paint = createFillPaint(colour);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Draws `image` upright, in markup units. */
export function drawUprightImage(canvas: SkCanvas, image: SkImage, photo: PhotoShape): void {
  const size = getMarkupSize(photo);
  const { width, height } = getUprightSize({ ...size, rotationDegrees: photo.rotationDegrees });
  canvas.save();
  canvas.rotate(photo.rotationDegrees, size.width / 2, size.height / 2);
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect((size.width - width) / 2, (size.height - height) / 2, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  canvas.restore();
}

/** Draws in markup units. Labels are left out while `typeface` is null. */
export function drawMarkup(canvas: SkCanvas, { lines, labels }: MarkupShapes, typeface: SkTypeface | null): void {
  const outlinePaint = createLinePaint(MARKUP_OUTLINE_COLOUR, LINE_WIDTH * OUTLINE_WIDTH_RATIO);
  for (const { pathData, colour } of lines) {
    const path = Skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new Error(`pathData is not a valid SVG path: ${pathData}`);
    canvas.drawPath(path, outlinePaint);
    canvas.drawPath(path, createLinePaint(markupColours[colour], LINE_WIDTH));
    path.dispose();
  }
  if (!typeface) return;
  for (const { box, cornerRadius, anchor, fontSize, colour, text } of labels) {
    const font = Skia.Font(typeface, fontSize);
    const textBounds = font.measureText(text);
    const boxRect = Skia.XYWHRect(box.x, box.y, box.width, box.height);
    canvas.drawRRect(Skia.RRectXY(boxRect, cornerRadius, cornerRadius), createFillPaint(MARKUP_LABEL_BACKGROUND));
    const textX = anchor.x - textBounds.x - textBounds.width / 2;
    canvas.drawText(text, textX, anchor.y, createFillPaint(markupColours[colour]), font);
  }
}
