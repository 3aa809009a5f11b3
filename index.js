import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { systemClock } from './src/platform/clock';
import { createConnectivity } from './src/platform/native/connectivity';
import { keychainCredentialStore } from './src/platform/native/credentials';
import { nativeHaptics } from './src/platform/native/haptics';
import { nativeLinks } from './src/platform/native/links';
import { nativeLocale } from './src/platform/native/locale';
import { createNetwork } from './src/platform/native/network';
import { systemPickers } from './src/platform/native/pickers';
import { nativeShare } from './src/platform/native/share';
import { opSqliteDriver } from './src/platform/native/sql';

/** @type {import('./src/platform/device').Device} */
const device = {
  clock: systemClock,
  connectivity: createConnectivity(),
  credentials: keychainCredentialStore,
  haptics: nativeHaptics,
  links: nativeLinks,
  locale: nativeLocale,
  // scripts/inline-api-url.js replaces this expression at bundle time.
  network: createNetwork(process.env.PRITCHEL_API_URL),
  pickers: systemPickers,
  pushGateway: null,
  share: nativeShare,
  sql: opSqliteDriver,
};

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
