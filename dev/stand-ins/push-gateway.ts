import type { PushGateway } from '@/platform/push-gateway';
import { createSignal } from './signal';

export interface FakePushGateway extends PushGateway {
  /** Delivers one "pull now" signal to the app. */
  deliverSignal(): void;
}

export function createFakePushGateway(pushToken: string | null = 'fake-push-token'): FakePushGateway {
  const signal = createSignal();
  return { register: async () => pushToken, receive: signal.subscribe, deliverSignal: () => signal.emit() };
}
