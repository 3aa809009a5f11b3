import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import type { Device } from '@/platform/device';
import { Panel } from '../panel/Panel';
import { createDeviceStorage, DEFAULT_DEVICE_NAME } from '../stand-ins/device-storage';
import { installFontScaling, setFontScale } from '../stand-ins/font-scale';
import './globals';
import { createPreviewDevice } from './preview-device';

/** Two tabs on one device would overwrite each other's database file, so the newer tab takes over. */
function acquireDeviceLock(deviceName: string): void {
  navigator.locks
    .request(deviceName, { steal: true }, () => new Promise(() => undefined))
    .catch(() => top?.location.replace('/other-tab.html'));
}

/** Renders `Root` with the stand-ins of the device that `?device=` names, and the panel if the page has one. */
export function startPreview(Root: ComponentType<{ device: Device }>, defaultDeviceName = DEFAULT_DEVICE_NAME): void {
  const deviceName = new URLSearchParams(location.search).get('device') ?? defaultDeviceName;
  acquireDeviceLock(deviceName);
  const device = createPreviewDevice(createDeviceStorage(deviceName), previewSettings.apiUrl);
  globalThis.previewDevice = device;
  globalThis.setPreviewFontScale = setFontScale;
  installFontScaling();

  createRoot(document.getElementById('root')!).render(<Root device={device} />);

  const panelElement = parent.document.getElementById('panel');
  if (panelElement) {
    // A new container discards the event listeners that React attached before this frame last reloaded.
    const container = parent.document.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<Panel device={device} deviceName={deviceName} />);
  }
}
