import { useMemo } from 'react';
import type { Links } from '@/platform/links';
import { useDevice } from '@/queries/device-context';
import { toaster } from '@/shared/ui';

type ContactLinkName = 'openDialer' | 'openTextMessage' | 'openEmail' | 'openDirections';
type ContactLinks = { [Name in ContactLinkName]: (...args: Parameters<Links[Name]>) => void };

function reportFailure(request: Promise<void>, appName: string): void {
  request.catch(() => toaster.show({ message: `This phone has no ${appName} app to open that with.` }));
}

/** Opens other apps, and shows a toast when none is installed for the request. */
export function useLinks(): ContactLinks {
  const { links } = useDevice();
  return useMemo(
    () => ({
      openDialer: (phone) => reportFailure(links.openDialer(phone), 'calling'),
      openTextMessage: (phone, body) => reportFailure(links.openTextMessage(phone, body), 'messages'),
      openEmail: (address) => reportFailure(links.openEmail(address), 'email'),
      openDirections: (address) => reportFailure(links.openDirections(address), 'maps'),
    }),
    [links],
  );
}
