import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { Photo } from '@/domain/records';
import { renderCaptionedImage } from '@/shared/photo-drawing/captioned-image';
import { createFakeFonts } from '../../fakes/fonts';

/** Renders a 300x400 photo that is black but for a blue top left quarter, with a red dot in its bottom right one. */
function renderRotatedPhoto(hasMarkup: boolean) {
  const surface = Skia.Surface.Make(300, 400)!;
  const bluePaint = Skia.Paint();
  bluePaint.setColor(Skia.Color('blue'));
  surface.getCanvas().clear(Skia.Color('black'));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 150, 200), bluePaint);
  const markup = [{ tool: 'pen', colour: 'red', points: [{ x: 0.8, y: 0.8 }], text: null }];
  const photo = { width: 300, height: 400, rotationDegrees: 90, markup } as Photo;
  const fontData = Skia.Data.fromBase64(createFakeFonts().getSemiboldUri().split(',')[1]!);
  const panels = [{ photo, image: surface.makeImageSnapshot(), caption: '1 December 2026', detail: '' }];

  const base64 = renderCaptionedImage(
    { title: 'Bramble', subtitle: '', panels, hasMarkup },
    Skia.Typeface.MakeFreeTypeFaceFromData(fontData)!,
  );

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
  const pixelInfo = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  /** Takes fractions of the 1500x1125 panel, and returns each of red, green and blue as 0 or 1. */
  return (x: number, y: number) =>
    Array.from(image.readPixels(48 + x * 1500, 212 + y * 1125, pixelInfo)!.slice(0, 3), (value) =>
      Math.round(value / 255),
    );
}

test('the image and its markup rotate together', () => {
  const readColour = renderRotatedPhoto(true);

  expect(readColour(0.8, 0.2)).toEqual([0, 0, 1]);
  expect(readColour(0.2, 0.8)).toEqual([1, 0, 0]);
});

test('the markup is left out when it is hidden', () => {
  expect(renderRotatedPhoto(false)(0.2, 0.8)).toEqual([0, 0, 0]);
});
