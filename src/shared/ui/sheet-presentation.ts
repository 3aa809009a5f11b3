import { useEffect, useEffectEvent, useState } from 'react';
import { durationsMs } from '@/shared/theme';

/** Time for iOS to remove a Modal's view controller. Until then it refuses to present another. */
const NATIVE_DISMISSAL_MS = 80;
const CLOSING_MS = durationsMs.short + NATIVE_DISMISSAL_MS;

let lastCloseStartMs = -Infinity;

function getPresentationDelayMs(): number {
  const elapsedMs = Date.now() - lastCloseStartMs;
  return elapsedMs >= 0 && elapsedMs < CLOSING_MS ? CLOSING_MS - elapsedMs : 0;
}

/**
 * Reports whether a sheet's Modal is mounted. It mounts once any other sheet has finished closing, and it stays
 * mounted during its own exit animation.
 */
export function useSheetPresentation(isOpen: boolean, onDismissed?: () => void): boolean {
  const [phase, setPhase] = useState<'hidden' | 'presented' | 'dismissing'>('hidden');
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => setPhase('presented'), getPresentationDelayMs());
    return () => {
      clearTimeout(timer);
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
