import { FilterMode, ImageFormat, MipmapMode, Skia, type SkData } from '@shopify/react-native-skia';
import type { ImageSize } from '@/domain/photos/photos';
import type { FileSystem } from './file-system';
import type { ImageCodec } from './image-codec';

const JPEG_QUALITY = 80;

/** Blocks its thread while it decodes, scales and encodes. */
export function resizeToJpeg(data: SkData, { width, height }: ImageSize): string {
  'worklet';
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = Skia.Surface.Make(width, height);
  if (!image || !surface) throw new Error(`data cannot be drawn on a ${width}x${height} surface`);
  const canvas = surface.getCanvas();
  // JPEG has no alpha channel, so the transparent pixels of a PNG would otherwise turn black.
  canvas.clear(Skia.Color('white'));
  const sourceRect = Skia.XYWHRect(0, 0, image.width(), image.height());
  canvas.drawImageRectOptions(
    image,
    sourceRect,
    Skia.XYWHRect(0, 0, width, height),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  image.dispose();
  return base64;
}

/** Reads only the header: Skia decodes an image when it is first drawn. */
function measureImage(data: SkData): ImageSize | null {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  return size;
}

/** `runResize` chooses the thread on which `resizeToJpeg` runs. */
export function createSkiaImageCodec(
  files: FileSystem,
  runResize: (data: SkData, size: ImageSize) => string | Promise<string> = resizeToJpeg,
): ImageCodec {
  async function readImage<Result>(path: string, read: (data: SkData) => Result | Promise<Result>): Promise<Result> {
    // On a phone, fromURI never settles for a missing file.
    if (!(await files.exists(path))) throw new Error(`path ${path} does not exist`);
    const data = await Skia.Data.fromURI(await files.getUri(path));
    try {
      return await read(data);
    } finally {
      data.dispose();
    }
  }

  return {
    measure: (path) => readImage(path, measureImage),
    encodeJpeg: (path, size) => readImage(path, (data) => runResize(data, size)),
  };
}
