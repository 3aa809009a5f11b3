import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ConnectionError, hasErrorCode } from '@/api/errors';
import { Banner } from '@/shared/ui';
import { describeAccountError } from './account-errors';

/** Shows every `error` but a wrong password, which its field shows. */
export function AccountErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  if (!error || hasErrorCode(error, 'wrong_password')) return null;
  return (
    <Banner icon={error instanceof ConnectionError ? CloudOff : CircleAlert} message={describeAccountError(error)} />
  );
}
