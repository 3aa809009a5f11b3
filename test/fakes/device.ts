import type { Device } from '@/platform/device';
import { createInterruptibleNetwork } from '../../dev/stand-ins/interruptible-network';
import { createFakePushGateway } from '../../dev/stand-ins/push-gateway';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeCredentialStore } from './credentials';
import { createFakeHaptics } from './haptics';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeNetwork } from './network';
import { createFakePickers } from './pickers';
import { createFakeShare } from './share';
import { createFakeSqlDriver } from './sql';

function createDefaultFakes() {
  return {
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(),
    credentials: createFakeCredentialStore(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    pickers: createFakePickers(),
    pushGateway: createFakePushGateway(),
    share: createFakeShare(),
    sql: createFakeSqlDriver(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createDefaultFakes>;

/** Returns a device of fakes. Its `network`, overridden or not, fails while its `connectivity` is offline. */
export function createFakeDevice<Overrides extends Partial<Device> = object>(
  overrides?: Overrides,
): Omit<FakeDevice, keyof Overrides> & Overrides {
  const device = Object.assign(createDefaultFakes(), overrides);
  return { ...device, network: createInterruptibleNetwork(device.network, device.connectivity) };
}
