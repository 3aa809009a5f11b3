import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { FileSystem } from '@/platform/file-system';
import type { ImageCodec } from '@/platform/image-codec';
import { createSkiaImageCodec, resizeToJpeg } from '@/platform/skia-image-codec';

/** Compresses on a worker thread, so that neither the shutter nor a scrolling list waits for it. */
function createThreadedCodec(files: FileSystem): ImageCodec {
  const runtime = createWorkletRuntime({ name: 'image-codec' });
  return createSkiaImageCodec(files, (data, size) => runOnRuntimeAsync(runtime, resizeToJpeg, data, size));
}

/** Loads Skia and starts the worker thread for the first photo, not at launch. */
export function createImageCodec(files: FileSystem): ImageCodec {
  let codec: ImageCodec | undefined;
  const getCodec = () => (codec ??= createThreadedCodec(files));
  return {
    measure: (path) => getCodec().measure(path),
    encodeJpeg: (path, size) => getCodec().encodeJpeg(path, size),
  };
}
