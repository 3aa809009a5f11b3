import type { PushGateway } from '@/platform/push-gateway';
import { createSignal } from './signal';

export interface FakePushGateway extends PushGateway {
  /** Delivers one "pull now" signal to the app, if it has registered. */
  deliverSignal(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const signal = createSignal();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    receive: signal.subscribe,
    deliverSignal() {
      if (isRegistered) signal.emit();
    },
  };
}
