import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '@/platform/haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
};

export const nativeHaptics: Haptics = { trigger: (effect) => trigger(FEEDBACK_TYPES[effect]) };
