import type { ReactElement } from 'react';
import { Text } from './Text';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" aria-live="assertive" variant="secondary" tone="danger">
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
