import { useState, type ReactElement, type ReactNode } from 'react';
import type { VisitTarget } from '@/domain/visits/visit-target';
import { useLocalDay } from '@/queries/account-context';
import { useStoreSnapshot } from '@/queries/store-snapshot';
import { visitQueries } from '@/queries/visits';
import type { ScreenProps } from '@/shared/navigation/routes';
import { GridSkeleton, Header, QueryView, Screen } from '@/shared/ui';
import type { SavedVisit } from '@/storage/visits/visit-log';
import { VisitForm, type VisitFormProps } from './VisitForm';

const skeleton = (
  <GridSkeleton
    rows={[
      { height: 48 },
      { height: 20, width: 110 },
      { height: 132, columnCount: 2 },
      { height: 132, columnCount: 2 },
      { height: 48 },
    ]}
  />
);

function renderFallback(state: ReactNode): ReactElement {
  return <Screen header={<Header leading="close" title="Log visit" />}>{state}</Screen>;
}

export function LogVisitScreen({ route, navigation }: ScreenProps<'LogVisit'>): ReactElement {
  const { params } = route;
  const initialTargetQuery = useStoreSnapshot(visitQueries.target(params));
  const [selectedTarget, setSelectedTarget] = useState<VisitTarget | null>(null);
  const recordName = params.visitId ? 'visit' : params.horseId ? 'horse' : 'appointment';

  function finishLogging({ editedVisitId }: VisitTarget, { stop }: SavedVisit): void {
    const hasCompletedStop = stop !== null && editedVisitId === null && stop.horses.every(({ visitId }) => visitId);
    if (hasCompletedStop) navigation.replace('NextAppointment', { appointmentId: stop.appointment.id });
    else navigation.goBack();
  }

  return (
    <QueryView query={initialTargetQuery} recordName={recordName} skeleton={skeleton} renderFallback={renderFallback}>
      {(initialTarget) => {
        const target = selectedTarget ?? initialTarget;
        return (
          <VisitFormLoader
            key={target.horseId}
            target={target}
            onSelectTarget={setSelectedTarget}
            onFinish={(savedVisit) => finishLogging(target, savedVisit)}
          />
        );
      }}
    </QueryView>
  );
}

function VisitFormLoader(props: Omit<VisitFormProps, 'context'>): ReactElement {
  const query = useStoreSnapshot(visitQueries.formContext(props.target, useLocalDay()));
  return (
    <QueryView query={query} recordName="horse" skeleton={skeleton} renderFallback={renderFallback}>
      {(context) => <VisitForm {...props} context={context} />}
    </QueryView>
  );
}
