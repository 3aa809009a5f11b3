import { ImageFormat, Skia, type SkCanvas, type SkImage, type SkTypeface } from '@shopify/react-native-skia';
import { buildMarkupShapes } from '@/domain/photos/markup-shapes';
import { fitRectangle, getUprightSize, type Point } from '@/domain/photos/photo-geometry';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { lightColours } from '@/shared/theme';
import { createFillPaint, drawMarkup, drawUprightImage } from './draw-photo';

const JPEG_QUALITY = 88;
// Lengths are in pixels.
const SINGLE_PANEL_WIDTH = 1500;
const PAIRED_PANEL_WIDTH = 1100;
const MARGIN = 48;
const PANEL_GAP = 24;
const HEADER_HEIGHT = 212;
const CAPTION_HEIGHT = 104;
const DETAIL_HEIGHT = 60;
const MAX_PANEL_ASPECT_RATIO = 2;

const TEXT_STYLES = {
  title: { fontSize: 64, colour: lightColours.textPrimary },
  subtitle: { fontSize: 42, colour: lightColours.textSecondary },
  caption: { fontSize: 50, colour: lightColours.textPrimary },
  detail: { fontSize: 42, colour: lightColours.accent },
};

export interface CaptionedPhoto {
  photo: Photo;
  caption: string;
  /** A second line under `caption`, or '' for none. */
  detail: string;
}

export interface CaptionedImage<Panel = CaptionedPhoto> {
  title: string;
  subtitle: string;
  /** One or two, drawn left to right. */
  panels: Panel[];
  hasMarkup: boolean;
}

type LoadedPanel = CaptionedPhoto & { image: SkImage };

function getPanelSize(panels: readonly CaptionedPhoto[]): ImageSize {
  const width = panels.length === 1 ? SINGLE_PANEL_WIDTH : PAIRED_PANEL_WIDTH;
  const aspectRatios = panels.map(({ photo }) => getUprightSize(photo)).map((size) => size.height / size.width);
  return { width, height: Math.round(width * Math.min(MAX_PANEL_ASPECT_RATIO, Math.max(...aspectRatios))) };
}

/** Draws one line from `origin`, the start of its baseline, shrinking the text to fit `maxWidth`. */
function drawLine(
  canvas: SkCanvas,
  typeface: SkTypeface,
  line: { text: string; style: keyof typeof TEXT_STYLES; origin: Point; maxWidth: number },
): void {
  if (line.text === '') return;
  const { fontSize, colour } = TEXT_STYLES[line.style];
  const textWidth = Skia.Font(typeface, fontSize).measureText(line.text).width;
  const font = Skia.Font(typeface, fontSize * Math.min(1, line.maxWidth / textWidth));
  canvas.drawText(line.text, line.origin.x, line.origin.y, createFillPaint(colour), font);
}

/** Returns a base64 JPEG of the photos between a title and their captions. */
export function renderCaptionedImage(content: CaptionedImage<LoadedPanel>, typeface: SkTypeface): string {
  const { panels } = content;
  const panelSize = getPanelSize(panels);
  const contentWidth = panels.length * (panelSize.width + PANEL_GAP) - PANEL_GAP;
  const captionY = HEADER_HEIGHT + panelSize.height + CAPTION_HEIGHT - PANEL_GAP;
  const width = contentWidth + 2 * MARGIN;
  const height = captionY + (panels.some(({ detail }) => detail) ? DETAIL_HEIGHT : 0) + MARGIN;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`a ${width}x${height} surface cannot be allocated`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(lightColours.background));
  drawLine(canvas, typeface, {
    text: content.title,
    style: 'title',
    origin: { x: MARGIN, y: 104 },
    maxWidth: contentWidth,
  });
  drawLine(canvas, typeface, {
    text: content.subtitle,
    style: 'subtitle',
    origin: { x: MARGIN, y: 168 },
    maxWidth: contentWidth,
  });

  panels.forEach(({ photo, image, caption, detail }, index) => {
    const x = MARGIN + index * (panelSize.width + PANEL_GAP);
    const maxWidth = panelSize.width;
    const shapes = buildMarkupShapes(photo);
    const photoRectangle = fitRectangle(shapes.size, panelSize, 'contain');
    const scale = photoRectangle.width / shapes.size.width;
    canvas.drawRect(Skia.XYWHRect(x, HEADER_HEIGHT, maxWidth, panelSize.height), createFillPaint(lightColours.surface));
    canvas.save();
    canvas.translate(x + photoRectangle.x, HEADER_HEIGHT + photoRectangle.y);
    canvas.scale(scale, scale);
    drawUprightImage(canvas, image, photo);
    if (content.hasMarkup) drawMarkup(canvas, shapes, typeface);
    canvas.restore();
    drawLine(canvas, typeface, { text: caption, style: 'caption', origin: { x, y: captionY }, maxWidth });
    drawLine(canvas, typeface, { text: detail, style: 'detail', origin: { x, y: captionY + DETAIL_HEIGHT }, maxWidth });
  });

  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return base64;
}
