import type { HapticEffect, Haptics } from '@/platform/haptics';

export interface FakeHaptics extends Haptics {
  triggeredEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredEffects: HapticEffect[] = [];
  return { triggeredEffects, trigger: (effect) => void triggeredEffects.push(effect) };
}
