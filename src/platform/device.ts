import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CredentialStore } from './credentials';
import type { DateTimePickers } from './date-time-picker';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { DeviceLocale } from './locale';
import type { Network } from './network';
import type { PushGateway } from './push-gateway';
import type { Share } from './share';
import type { SqlDriver } from './sql';

/** Everything that the app needs from the phone. The entry point creates it and passes it to `App`. */
export interface Device {
  clock: Clock;
  connectivity: Connectivity;
  credentials: CredentialStore;
  haptics: Haptics;
  links: Links;
  locale: DeviceLocale;
  network: Network;
  pickers: DateTimePickers;
  /** Null when the build has no push service; the WebSocket then carries every signal. */
  pushGateway: PushGateway | null;
  share: Share;
  sql: SqlDriver;
}
