import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStoreQuery, type StoreQuery } from './store-query';

type SnapshotResult<Value> = Pick<UseQueryResult<Value>, 'data' | 'isError' | 'refetch'>;

/**
 * Reads `query` once for the lifetime of the component, so that a form stays on screen when its record is changed or
 * deleted. Remount the component to read another key.
 */
export function useStoreSnapshot<Value>(query: StoreQuery<Value>): SnapshotResult<Value> {
  const [snapshot, setSnapshot] = useState<Value>();
  const { data, isFetching, isError, refetch } = useStoreQuery(query, { enabled: snapshot === undefined });
  // While `isFetching`, `data` is a cached value from before the latest commit.
  if (snapshot === undefined && data !== undefined && !isFetching) setSnapshot(data);
  return { data: snapshot, isError, refetch };
}
