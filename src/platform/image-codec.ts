import type { ImageSize } from '@/domain/photos/photos';

export interface ImageCodec {
  /** Returns the upright size from the file's header, or null when the file is not a supported image. */
  measure(path: string): Promise<ImageSize | null>;
  /** Returns a base64 JPEG of `size`, with the EXIF orientation applied and no metadata. */
  encodeJpeg(path: string, size: ImageSize): Promise<string>;
}
