import type { Api } from '@/api/client';
import type { Device } from '@/platform/device';
import type { Store } from '@/storage/store';
import type { PhotoPaths } from './photo-paths';

export type PhotoDevice = Pick<Device, 'clock' | 'connectivity' | 'files' | 'imageCodec'>;

/** What the stages of one account's photo pipeline share. */
export interface PhotoContext extends PhotoDevice {
  store: Store;
  api: Api;
  paths: PhotoPaths;
  /** Aborts when the account closes. */
  closeSignal: AbortSignal;
}
