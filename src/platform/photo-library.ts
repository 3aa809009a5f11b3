import type { Instant } from '@/domain/dates';

export interface PickedPhoto {
  /** A temporary copy, which the caller must move or remove. */
  path: string;
  takenAt: Instant | null;
}

export interface PhotoLibrary {
  /** Opens the system picker. Returns no photos when the user cancels, and `blocked` when access is denied. */
  pickPhotos(): Promise<PickedPhoto[] | 'blocked'>;
}
