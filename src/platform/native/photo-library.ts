import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { Instant } from '@/domain/dates';
import type { PhotoLibrary, PickedPhoto } from '@/platform/photo-library';

const MAX_SELECTION_COUNT = 50;

/** iOS formats `timestamp` with the user's settings. On a 12-hour clock only its date is ISO 8601, so noon is used. */
function parseTimestamp(timestamp: string): Instant | null {
  // The offset has no colon ("+0100"), which Date.parse need not accept.
  const candidates = [parseISO(timestamp), parseISO(`${timestamp.slice(0, 10)}T12:00`)];
  return candidates.find(isValid)?.toISOString() ?? null;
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
