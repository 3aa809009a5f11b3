import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import storeKit from './modules/storekit/src/NativeStoreKit';
import { App } from './src/app/App';
import { systemClock } from './src/platform/clock';
import { createStoreKitBilling } from './src/platform/native/billing';
import { nativeCamera } from './src/platform/native/camera';
import { createConnectivity } from './src/platform/native/connectivity';
import { keychainCredentialStore } from './src/platform/native/credentials';
import { nativeDocumentPicker } from './src/platform/native/document-picker';
import { nativeFileSystem } from './src/platform/native/file-system';
import { nativeFonts } from './src/platform/native/fonts';
import { nativeHaptics } from './src/platform/native/haptics';
import { createImageCodec } from './src/platform/native/image-codec';
import { nativeLinks } from './src/platform/native/links';
import { createLocalAlerts } from './src/platform/native/local-alerts';
import { nativeLocale } from './src/platform/native/locale';
import { createNetwork } from './src/platform/native/network';
import { nativePermissions } from './src/platform/native/permissions';
import { nativePhotoLibrary } from './src/platform/native/photo-library';
import { systemPickers } from './src/platform/native/pickers';
import { nativeShare } from './src/platform/native/share';
import { opSqliteDriver } from './src/platform/native/sql';
import { nativeSystemAppearance } from './src/platform/native/system-appearance';

/** @type {import('./src/platform/device').Device} */
const device = {
  billing: storeKit && createStoreKitBilling(storeKit),
  camera: nativeCamera,
  clock: systemClock,
  connectivity: createConnectivity(),
  credentials: keychainCredentialStore,
  documentPicker: nativeDocumentPicker,
  files: nativeFileSystem,
  fonts: nativeFonts,
  haptics: nativeHaptics,
  imageCodec: createImageCodec(nativeFileSystem),
  links: nativeLinks,
  localAlerts: createLocalAlerts(),
  locale: nativeLocale,
  // scripts/inline-api-url.js replaces this expression at bundle time.
  network: createNetwork(process.env.PRITCHEL_API_URL),
  permissions: nativePermissions,
  photoLibrary: nativePhotoLibrary,
  pickers: systemPickers,
  pushGateway: null,
  share: nativeShare,
  sql: opSqliteDriver,
  systemAppearance: nativeSystemAppearance,
};

function Root() {
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
