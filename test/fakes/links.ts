import type { Links } from '@/platform/links';

export type OpenedLink =
  | { type: 'dialer'; phone: string }
  | { type: 'textMessage'; phone: string | null; body?: string }
  | { type: 'email'; address: string }
  | { type: 'directions'; address: string }
  | { type: 'url'; url: string }
  | { type: 'systemSettings' };

export interface FakeLinks extends Links {
  openedLinks: OpenedLink[];
}

export function createFakeLinks(onOpen?: (link: OpenedLink) => void): FakeLinks {
  const openedLinks: OpenedLink[] = [];

  async function recordLink(link: OpenedLink): Promise<void> {
    openedLinks.push(link);
    onOpen?.(link);
  }

  return {
    openedLinks,
    openDialer: (phone) => recordLink({ type: 'dialer', phone }),
    openTextMessage: (phone, body) => recordLink({ type: 'textMessage', phone, body }),
    openEmail: (address) => recordLink({ type: 'email', address }),
    openDirections: (address) => recordLink({ type: 'directions', address }),
    openUrl: (url) => recordLink({ type: 'url', url }),
    openSystemSettings: () => recordLink({ type: 'systemSettings' }),
  };
}
