import type { PreviewDevice } from './preview-device';

declare global {
  /** Defined by /settings.js. */
  var previewSettings: { apiUrl: string };
  /** The running app's stand-ins and their controls, for Playwright and the browser console. */
  var previewDevice: PreviewDevice;
  /** Sets the emulated system text size, where 1 is the default. */
  var setPreviewFontScale: (fontScale: number) => void;
}
