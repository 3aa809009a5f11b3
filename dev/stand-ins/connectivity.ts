import type { FakeConnectivity } from '../../test/fakes/connectivity';
import type { DeviceStorage } from './device-storage';

export function createPreviewConnectivity(storage: DeviceStorage): FakeConnectivity {
  const store = storage.createStateStore('connectivity', { isOnline: true });
  return {
    isOnline: () => store.getState().isOnline,
    subscribe: (listener) =>
      store.subscribe((state, previousState) => state.isOnline !== previousState.isOnline && listener(state.isOnline)),
    setOnline: (isOnline) => store.setState({ isOnline }),
  };
}
