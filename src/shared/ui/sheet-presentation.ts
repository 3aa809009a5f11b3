import { useEffect, useEffectEvent, useState } from 'react';
import { durationsMs } from '@/shared/theme';

/** Time for iOS to remove a Modal's view controller. Until then it refuses to present another. */
const NATIVE_DISMISSAL_MS = 80;
const CLOSING_MS = durationsMs.short + NATIVE_DISMISSAL_MS;

let lastCloseStartMs = -Infinity;
const openSheetClosers = new Set<() => void>();

/** Call it before opening a sheet that is mounted outside the open ones, which iOS would refuse to present. */
export function closeOpenSheets(): void {
  openSheetClosers.forEach((closeSheet) => closeSheet());
}

function getPresentationDelayMs(): number {
  const elapsedMs = Date.now() - lastCloseStartMs;
  return elapsedMs >= 0 && elapsedMs < CLOSING_MS ? CLOSING_MS - elapsedMs : 0;
}

/**
 * Reports whether a sheet's Modal is mounted. It mounts once any other sheet has finished closing, and it stays
 * mounted during its own exit animation.
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void, onDismissed?: () => void): boolean {
  const [phase, setPhase] = useState<'hidden' | 'presented' | 'dismissing'>('hidden');
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => setPhase('presented'), getPresentationDelayMs());
    const closeSheet = () => requestClose();
    openSheetClosers.add(closeSheet);
    return () => {
      clearTimeout(timer);
      openSheetClosers.delete(closeSheet);
      lastCloseStartMs = Date.now();
    };
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || phase === 'hidden') return;
    const timer =
      phase === 'presented'
        ? setTimeout(() => setPhase('dismissing'), durationsMs.short)
        : setTimeout(() => {
            setPhase('hidden');
            notifyDismissed();
          }, NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isOpen, phase]);

  return phase === 'presented';
}
