import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the path of a temporary JPEG, which the caller must move or remove. */
  takePhoto(): Promise<string>;
  /** `point` is in the viewfinder's coordinates. */
  focusAt(point: { x: number; y: number }): void;
}

export type CameraStatus =
  | { state: 'starting' }
  | { state: 'ready'; hasTorch: boolean; maxZoom: number }
  /** The device has no back camera. */
  | { state: 'missing' }
  /** The camera could not start, for example because another app holds it. */
  | { state: 'failed' };

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** 1 is the standard lens. */
  zoom: number;
  /** Must keep its identity across renders. */
  onStatusChange(status: CameraStatus): void;
}

export interface Camera {
  /** Fills its parent. Render it only while the camera permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
