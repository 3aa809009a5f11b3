import { createStore, type StoreApi } from 'zustand';
import { getMovedStart, type Block } from '@/domain/appointments/calendar-layout';
import { addDays, type CalendarDate, type Instant } from '@/domain/dates';
import type { DropTarget } from './grid-geometry';

export interface DragState {
  /** The lifted block, kept after the drop until the move is saved or abandoned. */
  block: Block | null;
  target: DropTarget | null;
}

/** Only the dragged block, its label and its original subscribe, so a drag renders nothing else. */
export type DragStore = StoreApi<DragState>;

export const IDLE_DRAG_STATE: DragState = { block: null, target: null };

export function createDragStore(): DragStore {
  return createStore(() => IDLE_DRAG_STATE);
}

/** Returns the appointment's start if `block` drops on `target`, in the period that begins on `firstDate`. */
export function getDropStart(block: Block, target: DropTarget, firstDate: CalendarDate, timeZone: string): Instant {
  return getMovedStart(block, { date: addDays(firstDate, target.dayIndex), startMinute: target.startMinute }, timeZone);
}
