/** `requestable` means that the system will show its prompt; `blocked`, that only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Android reports a blocked permission as `requestable` until it is requested. */
  checkCamera(): Promise<PermissionStatus>;
  /** Returns `requestable` when the user declined but can be asked again. */
  requestCamera(): Promise<PermissionStatus>;
}
