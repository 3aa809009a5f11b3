import { Platform } from 'react-native';
import { check, PERMISSIONS, request, type PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '@/platform/permissions';

const CAMERA_PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const nativePermissions: Permissions = {
  checkCamera: async () => STATUSES[await check(CAMERA_PERMISSION)],
  requestCamera: async () => STATUSES[await request(CAMERA_PERMISSION)],
};
