import type { StoreApi } from 'zustand';
import type { Permissions, PermissionStatus } from '@/platform/permissions';

export interface PermissionState {
  cameraStatus: PermissionStatus;
  /** The status after the user answers the system prompt. */
  promptResult: PermissionStatus;
}

export const INITIAL_PERMISSION_STATE: PermissionState = { cameraStatus: 'granted', promptResult: 'granted' };

export interface SimulatedPermissions extends Permissions {
  state: StoreApi<PermissionState>;
}

export function createSimulatedPermissions(state: StoreApi<PermissionState>): SimulatedPermissions {
  return {
    state,
    checkCamera: async () => state.getState().cameraStatus,
    async requestCamera() {
      const { cameraStatus, promptResult } = state.getState();
      if (cameraStatus === 'requestable') state.setState({ cameraStatus: promptResult });
      return state.getState().cameraStatus;
    },
  };
}
