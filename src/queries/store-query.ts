import {
  keepPreviousData,
  useMutation,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '@/storage/database';
import type { Store, TrackedResult, Transaction } from '@/storage/store';
import { isReadAffected } from '@/storage/table-tracker';
import { useAccount } from './account-context';

/** A read of the local store. `key` must contain every argument that `read` uses. */
export interface StoreQuery<Value> {
  key: QueryKey;
  read(db: Database): PromiseLike<Value>;
}

interface StoreQueryOptions {
  enabled?: boolean;
  /** Keeps showing the previous key's value while a new key loads, as for search text or paging. */
  keepsPreviousValue?: boolean;
}

const STORE_KEY_PREFIX = 'store';

function selectValue<Value>(result: TrackedResult<Value>): Value {
  return result.value;
}

export function createStoreQueryOptions<Value>(
  store: Store,
  query: StoreQuery<Value>,
): UseQueryOptions<TrackedResult<Value>, Error, Value> {
  return {
    queryKey: [STORE_KEY_PREFIX, ...query.key],
    queryFn: () => store.readTracked(query.read),
    select: selectValue<Value>,
    staleTime: Infinity,
  };
}

/** Runs `query`, and runs it again after any commit to a table, or partition of one, that it read. */
export function useStoreQuery<Value>(query: StoreQuery<Value>, options: StoreQueryOptions = {}): UseQueryResult<Value> {
  const { store } = useAccount();
  return useQuery({
    ...createStoreQueryOptions(store, query),
    enabled: options.enabled,
    placeholderData: options.keepsPreviousValue ? keepPreviousData : undefined,
  });
}

/** Runs `write` in one transaction. The app reports a failure, so callers handle only success. */
export function useStoreWrite<Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => PromiseLike<Result>,
  options: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onSettled'> = {},
): UseMutationResult<Result, Error, Input> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (input) => store.write((transaction) => write(transaction, input)),
    meta: { isStoreWrite: true },
    ...options,
  });
}

/** Refreshes store queries after each commit. Returns a function that stops doing so. */
export function refreshQueriesOnCommit(queryClient: QueryClient, store: Store): () => void {
  return store.subscribe((tableNames, partitionKeys) => {
    function isAffected(query: Query): boolean {
      const result = query.state.data as TrackedResult<unknown> | undefined;
      return result !== undefined && isReadAffected(result, { tableNames, partitionKeys });
    }
    const filters = { queryKey: [STORE_KEY_PREFIX], predicate: isAffected };
    // An unobserved result is dropped, so that a screen never opens on an outdated value.
    queryClient.removeQueries({
      ...filters,
      predicate: (query) => query.getObserversCount() === 0 && isAffected(query),
    });
    void queryClient.invalidateQueries(filters);
  });
}
