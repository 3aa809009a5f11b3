import { create } from 'zustand';
import type { Action } from './action';

export interface Toast {
  message: string;
  action?: Action;
}

export interface Toaster {
  /** Replaces the toast on screen, if any. */
  show(toast: Toast): void;
  /** Shows `message` with an Undo action. */
  showUndoable(message: string, onUndo: () => void): void;
  dismiss(): void;
}

interface ToastState {
  toast: Toast | null;
  /** Distance from the bottom of the window that clears the focused screen's tab bar or footer. */
  clearance: number;
  /** Mounted hosts, oldest first. Only the last one renders, because an open sheet covers the app's host. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, clearance: 0, hostIds: [] }));

export const toaster: Toaster = {
  show: (toast) => useToastStore.setState({ toast: { ...toast } }),
  showUndoable: (message, onUndo) => toaster.show({ message, action: { label: 'Undo', onPress: onUndo } }),
  dismiss: () => useToastStore.setState({ toast: null }),
};

export function setToastClearance(clearance: number): void {
  useToastStore.setState({ clearance });
}

/** Returns a function that unregisters the host. Removing the last host discards the toast. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds, toast }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
      toast: hostIds.length > 1 ? toast : null,
    }));
}
