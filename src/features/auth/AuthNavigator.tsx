import type { ReactElement } from 'react';
import { Screen, Text } from '@/shared/ui';

export function AuthNavigator({ expiredEmail }: { expiredEmail: string | null }): ReactElement {
  return (
    <Screen>
      <Text variant="display">Pritchel</Text>
      <Text>{expiredEmail}</Text>
    </Screen>
  );
}
