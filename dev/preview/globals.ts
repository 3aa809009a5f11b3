import type { PreviewDevice } from './preview-device';

declare global {
  /** Defined by /settings.js. */
  var previewSettings: { apiUrl: string };
  /** The running app's stand-ins and their controls, for Playwright and the browser console. */
  var previewDevice: PreviewDevice;
}
