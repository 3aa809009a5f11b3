import type { Device } from '@/platform/device';
import { createInterruptibleNetwork } from '../../dev/stand-ins/interruptible-network';
import { createFakeLocalAlerts } from '../../dev/stand-ins/local-alerts';
import { createFakePushGateway } from '../../dev/stand-ins/push-gateway';
import { createFakeBilling } from './billing';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeCredentialStore } from './credentials';
import { createFakeDocumentPicker } from './document-picker';
import { createFakeFonts } from './fonts';
import { createFakeHaptics } from './haptics';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeNetwork } from './network';
import { createFakePhotoDevices } from './photo-devices';
import { createFakePickers } from './pickers';
import { createFakeShare } from './share';
import { createFakeSqlDriver } from './sql';
import { createFakeSystemAppearance } from './system-appearance';

type FakePhotoDevices = ReturnType<typeof createFakePhotoDevices>;

function createDefaultFakes() {
  const clock = createFakeClock();
  return {
    billing: createFakeBilling(clock),
    clock,
    connectivity: createFakeConnectivity(),
    credentials: createFakeCredentialStore(),
    documentPicker: createFakeDocumentPicker(),
    fonts: createFakeFonts(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    localAlerts: createFakeLocalAlerts(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    pickers: createFakePickers(),
    pushGateway: createFakePushGateway(),
    share: createFakeShare(),
    sql: createFakeSqlDriver(),
    systemAppearance: createFakeSystemAppearance(),
  } satisfies Omit<Device, keyof FakePhotoDevices>;
}

export type FakeDevice = ReturnType<typeof createDefaultFakes> & FakePhotoDevices;

/** Returns a device of fakes. Its `network`, overridden or not, fails while its `connectivity` is offline. */
export function createFakeDevice<Overrides extends Partial<Device> = object>(
  overrides?: Overrides,
): FakeDevice & Overrides {
  const device = Object.assign(createDefaultFakes(), overrides);
  const network = createInterruptibleNetwork(device.network, device.connectivity);
  return { ...createFakePhotoDevices(network, device.clock), ...device, network };
}
