import { Image } from 'react-native';
import type { Fonts } from '@/platform/fonts';

export const nativeFonts: Fonts = {
  getSemiboldUri() {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles an asset through require.
    return Image.resolveAssetSource(require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')).uri;
  },
};
