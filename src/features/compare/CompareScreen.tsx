import type { ReactElement } from 'react';
import { comparisonQueries } from '@/queries/photo-comparison';
import { useStoreQuery } from '@/queries/store-query';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Header, QueryView, Screen } from '@/shared/ui';
import { Comparison } from './Comparison';
import { ComparisonSkeleton } from './ComparisonSkeleton';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const { horseId, section } = route.params;
  return (
    <QueryView
      query={useStoreQuery(comparisonQueries.horse(horseId))}
      recordName="horse"
      skeleton={<ComparisonSkeleton hasChooser />}
      renderFallback={(state) => <Screen header={<Header title="Compare" />}>{state}</Screen>}
    >
      {(horse) => <Comparison horse={horse} requestedSection={section} />}
    </QueryView>
  );
}
