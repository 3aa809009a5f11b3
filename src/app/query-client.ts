import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/errors';
import { SubscriptionRequiredError } from '@/domain/entitlement';
import { openSubscribePrompt } from '@/shared/navigation/subscribe-prompt';
import { toaster } from '@/shared/ui';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Local reads and writes must run offline, and a request reports "Needs connection" instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation's variables may hold a password, so it is dropped as soon as nothing observes it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (error instanceof SubscriptionRequiredError || hasErrorCode(error, 'subscription_required')) {
          openSubscribePrompt();
        } else if (mutation.meta?.isStoreWrite) {
          toaster.show({ message: "That didn't save. Check that your phone has free space, then try again." });
        }
      },
    }),
  });
}
