import type { Share, SharedFile, SharedText } from '@/platform/share';

export type SharedItem = ({ type: 'text' } & SharedText) | ({ type: 'file' } & SharedFile);

export interface FakeShare extends Share {
  sharedItems: SharedItem[];
}

export function createFakeShare(onShare?: (item: SharedItem) => void | Promise<void>): FakeShare {
  const sharedItems: SharedItem[] = [];

  async function recordItem(item: SharedItem): Promise<void> {
    await onShare?.(item);
    sharedItems.push(item);
  }

  return {
    sharedItems,
    shareText: (content) => recordItem({ type: 'text', ...content }),
    shareFile: (file) => recordItem({ type: 'file', ...file }),
  };
}
