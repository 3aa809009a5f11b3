import { Appearance } from 'react-native';
import type { SystemAppearance } from '@/platform/system-appearance';

export const nativeSystemAppearance: SystemAppearance = {
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
