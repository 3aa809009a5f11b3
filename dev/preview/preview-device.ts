import type { Device } from '@/platform/device';
import { createSkiaImageCodec } from '@/platform/skia-image-codec';
import { createFakeBilling } from '../../test/fakes/billing';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { createFakeLocale } from '../../test/fakes/locale';
import { createFakeSystemAppearance } from '../../test/fakes/system-appearance';
import { createPreviewCamera } from '../stand-ins/camera';
import { createPreviewClock } from '../stand-ins/clock';
import { createPreviewConnectivity } from '../stand-ins/connectivity';
import { createPreviewCredentialStore } from '../stand-ins/credentials';
import type { DeviceStorage } from '../stand-ins/device-storage';
import { createPreviewDocumentPicker } from '../stand-ins/document-picker';
import { createSimulatedFileSystem } from '../stand-ins/file-system';
import { createIndexedDbFileBackend } from '../stand-ins/indexed-db-files';
import { createPreviewLinks } from '../stand-ins/links';
import { createFakeLocalAlerts } from '../stand-ins/local-alerts';
import { createPreviewNetwork } from '../stand-ins/network';
import { createSimulatedPermissions, INITIAL_PERMISSION_STATE } from '../stand-ins/permissions';
import { createPreviewPhotoLibrary } from '../stand-ins/photo-library';
import { DatePicker } from '../stand-ins/pickers/DatePicker';
import { TimePicker } from '../stand-ins/pickers/TimePicker';
import { createFakePushGateway } from '../stand-ins/push-gateway';
import { createPreviewShare } from '../stand-ins/share';
import { createPreviewSqlDriver } from '../stand-ins/sql';

/** The return type is inferred, so that each stand-in's own controls are visible to the panel and to Playwright. */
export function createPreviewDevice(storage: DeviceStorage, apiUrl: string) {
  const clock = createPreviewClock();
  const connectivity = createPreviewConnectivity(storage);
  const network = createPreviewNetwork(apiUrl, connectivity);
  const files = createSimulatedFileSystem(createIndexedDbFileBackend(storage), network, clock);
  return {
    billing: storage.deviceName === 'android' ? null : createFakeBilling(clock),
    camera: createPreviewCamera(storage, files),
    clock,
    connectivity,
    credentials: createPreviewCredentialStore(storage),
    documentPicker: createPreviewDocumentPicker(),
    files,
    fonts: { getSemiboldUri: () => '/fonts/Inter-SemiBold.ttf' },
    haptics: createFakeHaptics(),
    imageCodec: createSkiaImageCodec(files),
    links: createPreviewLinks(),
    localAlerts: createFakeLocalAlerts(),
    locale: createFakeLocale(),
    network,
    permissions: createSimulatedPermissions(storage.createStateStore('permissions', INITIAL_PERMISSION_STATE)),
    photoLibrary: createPreviewPhotoLibrary(files),
    pickers: { DatePicker, TimePicker },
    pushGateway: createFakePushGateway(),
    share: createPreviewShare(),
    sql: createPreviewSqlDriver(storage),
    systemAppearance: createFakeSystemAppearance(),
  } satisfies Device;
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;
