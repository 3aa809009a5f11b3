import { systemClock } from '@/platform/clock';
import type { Device } from '@/platform/device';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { createFakeLocale } from '../../test/fakes/locale';
import { createPreviewConnectivity } from '../stand-ins/connectivity';
import { createPreviewCredentialStore } from '../stand-ins/credentials';
import type { DeviceStorage } from '../stand-ins/device-storage';
import { createPreviewLinks } from '../stand-ins/links';
import { createPreviewNetwork } from '../stand-ins/network';
import { DatePicker } from '../stand-ins/pickers/DatePicker';
import { TimePicker } from '../stand-ins/pickers/TimePicker';
import { createFakePushGateway } from '../stand-ins/push-gateway';
import { createPreviewSqlDriver } from '../stand-ins/sql';

/** The return type is inferred, so that each stand-in's own controls are visible to the panel and to Playwright. */
export function createPreviewDevice(storage: DeviceStorage, apiUrl: string) {
  const connectivity = createPreviewConnectivity(storage);
  const network = createPreviewNetwork(apiUrl, connectivity);
  return {
    clock: systemClock,
    connectivity,
    credentials: createPreviewCredentialStore(storage),
    haptics: createFakeHaptics(),
    links: createPreviewLinks(),
    locale: createFakeLocale(),
    network,
    pickers: { DatePicker, TimePicker },
    pushGateway: createFakePushGateway(`preview-${storage.deviceName}`),
    sql: createPreviewSqlDriver(storage),
  } satisfies Device;
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;
