import { readFileSync } from 'node:fs';
import type { Fonts } from '@/platform/fonts';

export function createFakeFonts(): Fonts {
  const path = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
  let uri: string | undefined;
  return { getSemiboldUri: () => (uri ??= `data:font/ttf;base64,${readFileSync(path, 'base64')}`) };
}
