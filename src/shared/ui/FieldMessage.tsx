import type { ReactElement } from 'react';
import { useAnnouncement } from './announcements';
import { Text } from './Text';

export interface FieldMessageProps {
  /** Names the field in the announcement of `error`. */
  label?: string;
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ label, error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error && (label ? `${label}: ${error}` : error), { isFieldError: true });
  if (error) {
    return (
      <Text role="alert" variant="secondary" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" tone="secondary">
      {hint}
    </Text>
  ) : null;
}
