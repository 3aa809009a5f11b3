import { createStore, type StoreApi } from 'zustand';
import type { Block } from '@/domain/calendar-layout';
import type { DropTarget } from './grid-geometry';

export interface DragState {
  /** The lifted block, kept after the drop until the move is saved or abandoned. */
  block: Block | null;
  target: DropTarget | null;
}

/** Only the dragged block and its original subscribe, so a drag renders nothing else. */
export type DragStore = StoreApi<DragState>;

export const IDLE_DRAG_STATE: DragState = { block: null, target: null };

export function createDragStore(): DragStore {
  return createStore(() => IDLE_DRAG_STATE);
}
