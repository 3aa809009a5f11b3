import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Device } from '@/platform/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}

export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
