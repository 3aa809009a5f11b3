import type { ReactElement } from 'react';
import { horseEditingQueries } from '@/queries/horse-editing';
import { useStoreQuery } from '@/queries/store-query';
import { EditedRecordView } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { HorseForm } from './HorseForm';

export function HorseFormScreen({ route }: ScreenProps<'HorseForm'>): ReactElement {
  const { clientId, horseId } = route.params;
  return horseId ? <StoredHorseForm horseId={horseId} /> : <HorseForm clientId={clientId} stored={null} />;
}

function StoredHorseForm({ horseId }: { horseId: string }): ReactElement {
  const query = useStoreQuery(horseEditingQueries.byId(horseId));
  return (
    <EditedRecordView query={query} recordName="horse">
      {(stored, isDeleted) => <HorseForm clientId={stored.horse.clientId} stored={stored} isDeleted={isDeleted} />}
    </EditedRecordView>
  );
}
