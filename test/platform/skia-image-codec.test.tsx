import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec } from '@/platform/skia-image-codec';
import { createFakeClock } from '../fakes/clock';
import { createFakeNetwork } from '../fakes/network';
import { createFakePhotoDevices, writeTemporaryPhoto } from '../fakes/photo-devices';

const { files } = createFakePhotoDevices(createFakeNetwork(), createFakeClock());
const codec = createSkiaImageCodec(files);

/** Corner colours are listed as top left, top right, bottom left, bottom right. */
const COLOURS = { R: '#ff0000', G: '#00ff00', B: '#0000ff', Y: '#ffff00' };

function buildJpeg(corners: string, width: number, height: number) {
  const surface = Skia.Surface.Make(width, height)!;
  [...corners].forEach((colourKey, cornerIndex) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(COLOURS[colourKey]));
    const [x, y] = [((cornerIndex % 2) * width) / 2, (Math.floor(cornerIndex / 2) * height) / 2];
    surface.getCanvas().drawRect(Skia.XYWHRect(x, y, width / 2, height / 2), paint);
  });
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 95));
}

/** Inserts an EXIF segment with `orientation` and a GPS latitude reference. */
function addExif(jpeg: Buffer, orientation: number) {
  const mainDirectory = `0002 0112 0003 00000001 000${orientation}0000 8825 0004 00000001 00000026 00000000`;
  const gpsDirectory = '0001 0001 0002 00000002 4e000000 00000000';
  const segment = `ffe1 0040 457869660000 4d4d002a 00000008 ${mainDirectory} ${gpsDirectory}`.replaceAll(' ', '');
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), Buffer.from(segment, 'hex'), jpeg.subarray(2)]));
}

function readImage(base64: string) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!;
  const [width, height] = [image.width(), image.height()];
  const pixelFormat = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const corners = [
    [0, 0],
    [width - 1, 0],
    [0, height - 1],
    [width - 1, height - 1],
  ].map(([x, y]) => {
    const channels = [...image.readPixels(x, y, pixelFormat)!.slice(0, 3)];
    const colour = `#${channels.map((channel) => (channel > 127 ? 'ff' : '00')).join('')}`;
    return Object.keys(COLOURS).find((colourKey) => COLOURS[colourKey] === colour);
  });
  return { width, height, corners: corners.join('') };
}

test.each([
  [1, 'RGBY', 128, 64],
  [2, 'GRYB', 128, 64],
  [3, 'YBGR', 128, 64],
  [4, 'BYRG', 128, 64],
  [5, 'RBGY', 64, 128],
  [6, 'GYRB', 64, 128],
  [7, 'YGBR', 64, 128],
  [8, 'BRYG', 64, 128],
])(
  'a photo with EXIF orientation %i comes out upright and unmirrored',
  async (orientation, storedCorners, width, height) => {
    const path = await writeTemporaryPhoto(files, addExif(buildJpeg(storedCorners, width, height), orientation));

    expect(await codec.measure(path)).toEqual({ width: 128, height: 64 });
    expect(readImage(await codec.encodeJpeg(path, { width: 64, height: 32 }))).toEqual({
      width: 64,
      height: 32,
      corners: 'RGBY',
    });
  },
);

test('the compressed photo has no EXIF segment, and so no location', async () => {
  const path = await writeTemporaryPhoto(files, addExif(buildJpeg('RGBY', 64, 64), 1));

  const compressed = Buffer.from(await codec.encodeJpeg(path, { width: 64, height: 64 }), 'base64');

  expect(compressed.includes('Exif')).toBe(false);
});

test('a file that is not an image has no size', async () => {
  expect(await codec.measure(await writeTemporaryPhoto(files, new Uint8Array([1, 2, 3])))).toBeNull();
});
