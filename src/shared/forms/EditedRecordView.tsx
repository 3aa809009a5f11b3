import type { ReactNode } from 'react';
import { Header, QueryView, Screen, type QueryViewProps } from '@/shared/ui';
import { useRetainedQuery } from './edited-record';
import { FormSkeleton } from './FormSkeleton';

interface EditedRecordViewProps<Data> {
  query: QueryViewProps<Data>['query'];
  recordName: string;
  /** Renders the form's own Screen. It stays mounted when the record is deleted. */
  children(data: Data, isDeleted: boolean): ReactNode;
}

/** Loads the record of an "Edit {recordName}" screen. */
export function EditedRecordView<Data>({ query, recordName, children }: EditedRecordViewProps<Data>): ReactNode {
  const retainedQuery = useRetainedQuery(query);
  return (
    <QueryView
      query={retainedQuery}
      recordName={recordName}
      skeleton={<FormSkeleton />}
      renderFallback={(state) => (
        <Screen header={<Header title={`Edit ${recordName}`} leading="close" />}>{state}</Screen>
      )}
    >
      {(data) => children(data, retainedQuery.isDeleted)}
    </QueryView>
  );
}
