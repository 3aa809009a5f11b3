import type { SystemAppearance } from '@/platform/system-appearance';

export interface FakeSystemAppearance extends SystemAppearance {
  getAppearance(): string;
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  let currentAppearance = 'system';
  return {
    getAppearance: () => currentAppearance,
    setAppearance(appearance) {
      currentAppearance = appearance;
    },
  };
}
