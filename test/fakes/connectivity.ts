import type { Connectivity } from '@/platform/connectivity';
import { createSignal } from '../../dev/stand-ins/signal';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const signal = createSignal<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: signal.subscribe,
    setOnline(isNowOnline) {
      if (isNowOnline === isOnline) return;
      isOnline = isNowOnline;
      signal.emit(isOnline);
    },
  };
}
