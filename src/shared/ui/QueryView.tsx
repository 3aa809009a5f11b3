import type { UseQueryResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data | null>, 'data' | 'isError'> & { refetch(): unknown };
  skeleton?: ReactNode;
  /** Names the record in the deleted state: "This {recordName} has been deleted". */
  recordName?: string;
  /** Wraps the loading, error and deleted states, typically in a Screen when `children` renders its own. */
  renderFallback?(state: ReactNode): ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's states. Null data means that the record was deleted. A failed refetch keeps the last data. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  recordName = 'record',
  renderFallback = (state) => state,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) {
    return renderFallback(query.isError ? <ErrorState onRetry={query.refetch} /> : skeleton);
  }
  if (query.data === null) {
    return renderFallback(
      <EmptyState
        icon={Trash2}
        tone="neutral"
        title={`This ${recordName} has been deleted`}
        message={`It may have been deleted on another device. Recently deleted, in Settings, keeps it for ${TOMBSTONE_RETENTION_DAYS} days.`}
      />,
    );
  }
  return children(query.data);
}
