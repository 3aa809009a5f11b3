import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState, Screen } from '@/shared/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
