import { ConnectionError, hasErrorCode } from '@/api/errors';

/** Words the failure of a request that confirms the farrier's password. */
export function describeAccountError(error: Error): string {
  if (error instanceof ConnectionError) return 'Needs connection. Find some signal, then try again.';
  if (hasErrorCode(error, 'wrong_password')) return "That password isn't right.";
  if (hasErrorCode(error, 'rate_limited')) return 'Too many tries. Wait a few minutes, then try again.';
  return 'Something went wrong at our end. Try again in a moment.';
}
