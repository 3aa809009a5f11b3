import { parseISO } from 'date-fns/parseISO';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PhotoLibrary, PickedPhoto } from '@/platform/photo-library';

const MAX_SELECTION_COUNT = 50;

function toPickedPhoto({ uri, timestamp }: Asset): PickedPhoto {
  if (!uri) throw new Error('picked asset has no uri');
  return {
    path: decodeURI(uri.replace('file://', '')),
    // The offset has no colon ("+0100"), which Date.parse need not accept.
    takenAt: timestamp ? parseISO(timestamp).toISOString() : null,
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
