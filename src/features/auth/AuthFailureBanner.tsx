import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ApiError, ConnectionError } from '@/api/errors';
import { Banner } from '@/shared/ui';

const MESSAGES_BY_CODE: Record<string, string> = {
  rate_limited: 'Too many tries. Wait a while, then try again.',
  invalid_request: "Those details weren't accepted. Check the email address.",
  wrong_password: "It's been too long since your code. Choose Not now, then ask for a new code when you next sign in.",
};

interface AuthFailureBannerProps {
  error: Error | null;
  /** The error code that the screen shows beside a field instead. */
  fieldErrorCode?: string;
}

export function AuthFailureBanner({ error, fieldErrorCode }: AuthFailureBannerProps): ReactElement | null {
  if (error instanceof ConnectionError) {
    return <Banner icon={CloudOff} message="Needs connection. Find some signal, then try again." />;
  }
  const code = error instanceof ApiError ? error.code : '';
  if (!error || code === fieldErrorCode) return null;
  return (
    <Banner tone="danger" icon={TriangleAlert} message={MESSAGES_BY_CODE[code] ?? 'Something went wrong. Try again.'} />
  );
}
