import { useCallback } from 'react';
import { create } from 'zustand';
import { usePlan } from '@/queries/account-context';
import { closeOpenSheets } from '@/shared/ui';

export const useSubscribePrompt = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openSubscribePrompt(): void {
  closeOpenSheets();
  useSubscribePrompt.setState({ isOpen: true });
}

export function closeSubscribePrompt(): void {
  useSubscribePrompt.setState({ isOpen: false });
}

/**
 * Returns a wrapper for handlers that start an edit without opening an editing route, such as opening a sheet. For a
 * lapsed farrier the wrapped handler opens the subscribe prompt instead, before any typing is wasted.
 */
export function useWriteGuard(): <Args extends unknown[]>(handler: (...args: Args) => void) => (...args: Args) => void {
  const isLapsed = usePlan() === 'lapsed';
  return useCallback((handler) => (isLapsed ? openSubscribePrompt : handler), [isLapsed]);
}
