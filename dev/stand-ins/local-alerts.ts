import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalAlert, LocalAlerts } from '@/platform/local-alerts';

interface LocalAlertState {
  scheduledAlerts: LocalAlert[];
  isPermitted: boolean;
  permissionRequestCount: number;
}

export interface FakeLocalAlerts extends LocalAlerts {
  state: StoreApi<LocalAlertState>;
  /** Presses an alert. With no subscriber, as on a cold start, the press is kept for the first one. */
  pressAlert(): void;
}

export function createFakeLocalAlerts(): FakeLocalAlerts {
  const state = createStore<LocalAlertState>(() => ({
    scheduledAlerts: [],
    isPermitted: true,
    permissionRequestCount: 0,
  }));
  let pressListener: (() => void) | null = null;
  let hasUndeliveredPress = false;

  function pressAlert(): void {
    hasUndeliveredPress = pressListener === null;
    pressListener?.();
  }

  return {
    state,
    pressAlert,
    hasPermission: async () => state.getState().isPermitted,
    async requestPermission() {
      state.setState(({ permissionRequestCount }) => ({ permissionRequestCount: permissionRequestCount + 1 }));
      return state.getState().isPermitted;
    },
    replaceScheduled: async (scheduledAlerts) => state.setState({ scheduledAlerts }),
    subscribeToPress(listener) {
      pressListener = listener;
      if (hasUndeliveredPress) pressAlert();
      return () => (pressListener = null);
    },
  };
}
