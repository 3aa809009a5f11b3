import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@/platform/permissions';
import { useDevice } from '@/queries/device-context';
import { useIsForeground } from './use-is-foreground';

export type CameraAccess = 'checking' | 'granted' | 'notAsked' | 'denied' | 'blocked' | 'missing';

function getCameraAccess(status: PermissionStatus | null, lastAnswer: PermissionStatus | null): CameraAccess {
  if (status === null) return 'checking';
  if (status === 'unavailable') return 'missing';
  if (status !== 'requestable') return status;
  // Android reports a blocked permission only in its answer to a request.
  if (lastAnswer === 'blocked') return 'blocked';
  return lastAnswer === null ? 'notAsked' : 'denied';
}

/** Checks again on each return to the foreground, since the farrier may have been in system settings. */
export function useCameraPermission(): { access: CameraAccess; requestAccess(): Promise<void> } {
  const { permissions } = useDevice();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [lastAnswer, setLastAnswer] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) void permissions.checkCamera().then(setStatus);
  }, [isForeground, permissions]);

  async function requestAccess(): Promise<void> {
    const answer = await permissions.requestCamera();
    setLastAnswer(answer);
    setStatus(answer);
  }

  return { access: getCameraAccess(status, lastAnswer), requestAccess };
}
