import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CredentialStore } from './credentials';
import type { DateTimePickers } from './date-time-picker';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { Fonts } from './fonts';
import type { Haptics } from './haptics';
import type { ImageCodec } from './image-codec';
import type { Links } from './links';
import type { LocalAlerts } from './local-alerts';
import type { DeviceLocale } from './locale';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photo-library';
import type { PushGateway } from './push-gateway';
import type { Share } from './share';
import type { SqlDriver } from './sql';
import type { SystemAppearance } from './system-appearance';

/** Everything that the app needs from the phone. The entry point creates it and passes it to `App`. */
export interface Device {
  /** Null on Android, where buying needs a billing library. */
  billing: Billing | null;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  credentials: CredentialStore;
  documentPicker: DocumentPicker;
  files: FileSystem;
  fonts: Fonts;
  haptics: Haptics;
  imageCodec: ImageCodec;
  links: Links;
  localAlerts: LocalAlerts;
  locale: DeviceLocale;
  network: Network;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  pickers: DateTimePickers;
  /** Null when the build has no push service; the WebSocket then carries every signal. */
  pushGateway: PushGateway | null;
  share: Share;
  sql: SqlDriver;
  systemAppearance: SystemAppearance;
}
