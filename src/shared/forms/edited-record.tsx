import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner, type QueryViewProps } from '@/shared/ui';

type RecordQuery<Data> = QueryViewProps<Data>['query'];

export interface RetainedQuery<Data> extends RecordQuery<Data> {
  /** True while `data` is the last value of a record that has since been deleted. */
  isDeleted: boolean;
}

/** Keeps a query's last non-null data, so that a QueryView leaves a form mounted when its record is deleted. */
export function useRetainedQuery<Data>({ data, isError, refetch }: RecordQuery<Data>): RetainedQuery<Data> {
  const [lastData, setLastData] = useState(data);
  if (data && data !== lastData) setLastData(data);
  return { data: data ?? lastData ?? data, isError, refetch, isDeleted: data === null };
}

export function DeletedRecordBanner({ recordName }: { recordName: string }): ReactElement {
  return <Banner icon={Trash2} message={`This ${recordName} was deleted on another device. Saving undoes that.`} />;
}

/** Returns the top-level `values` that are dirty. Saving only those keeps another device's edits to other fields. */
export function pickDirtyValues<Values extends FieldValues>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])) as Partial<Values>;
}
