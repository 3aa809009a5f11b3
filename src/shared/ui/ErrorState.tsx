import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from './announcements';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({
  title = "That didn't load",
  message = 'Nothing has been lost. Try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
