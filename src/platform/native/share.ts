import ReactNativeShare, { type ShareOptions } from 'react-native-share';
import type { Share } from '@/platform/share';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await ReactNativeShare.open({ ...options, failOnCancel: false });
}

/** Both platforms parse the value as a URL, so an unescaped `#`, `?` or `%` in a file name would change the path. */
function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const nativeShare: Share = {
  shareText: ({ title, text }) => openShareSheet({ title, subject: title, message: text }),
  shareFile: ({ path, mimeType }) => openShareSheet({ url: toFileUrl(path), type: mimeType }),
};
