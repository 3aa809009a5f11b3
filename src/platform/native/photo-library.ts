import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { toInstant, type Instant } from '@/domain/dates';
import type { PhotoLibrary, PickedPhoto } from '@/platform/photo-library';

const MAX_SELECTION_COUNT = 50;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;
const TIMESTAMP_PATTERN = /^[\d-]{10}T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;

/** iOS formats `timestamp` with the user's settings. On a 12-hour clock only its date is ISO 8601, so noon is used. */
function parseTimestamp(timestamp: string): Instant | null {
  const date = timestamp.match(DATE_PATTERN)?.[0];
  if (!date) return null;
  // The offset has no colon ("+0100"), which Date.parse need not accept.
  const isoTimestamp = TIMESTAMP_PATTERN.test(timestamp)
    ? timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    : `${date}T12:00`;
  const epochMs = Date.parse(isoTimestamp);
  return Number.isNaN(epochMs) ? null : toInstant(epochMs);
}

function toPickedPhoto({ uri, timestamp }: Asset): PickedPhoto {
  if (!uri) throw new Error('picked asset has no uri');
  return {
    path: decodeURI(uri.replace('file://', '')),
    takenAt: timestamp ? parseTimestamp(timestamp) : null,
  };
}

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: MAX_SELECTION_COUNT,
      // Adds `timestamp`. iOS asks for the library permission to read it.
      includeExtra: true,
      // Converts HEIC, which Skia cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode === 'permission') return 'blocked';
    if (response.errorCode) throw new Error(`photo picker failed with ${response.errorCode}: ${response.errorMessage}`);
    return (response.assets ?? []).map(toPickedPhoto);
  },
};
