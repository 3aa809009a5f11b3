import type { Client } from '@/domain/records';
import { formatAddress } from '@/domain/stops';
import { useDevice } from '@/queries/device-context';
import { toaster } from '@/shared/ui';

/** Each action is null when the client lacks the detail that it needs. */
export type ContactActions = Record<'call' | 'sendText' | 'sendEmail' | 'openDirections', (() => void) | null>;

function createAction(target: string | null, openApp: (target: string) => Promise<void>, failureMessage: string) {
  return target ? () => void openApp(target).catch(() => toaster.show({ message: failureMessage })) : null;
}

/** Returns handlers that open the phone's other apps, and show a toast when no app handles the request. */
export function useContactActions(client: Client): ContactActions {
  const { links } = useDevice();
  return {
    call: createAction(client.phone, links.openDialer, "This device can't make calls."),
    sendText: createAction(client.phone, links.openTextMessage, "This device can't send texts."),
    sendEmail: createAction(client.email, links.openEmail, 'No email app is set up on this device.'),
    openDirections: createAction(formatAddress(client), links.openDirections, 'No maps app was found on this device.'),
  };
}
