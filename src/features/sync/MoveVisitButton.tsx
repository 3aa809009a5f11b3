import { useState, type ReactElement } from 'react';
import { sortByName } from '@/domain/search';
import { useLocalDay } from '@/queries/account-context';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { syncReportQueries } from '@/queries/sync-report';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { Button, OptionSheet, toaster } from '@/shared/ui';
import { moveOrphanedVisit } from '@/storage/sync-reports/sync-report';

export function MoveVisitButton({ visitId }: { visitId: string }): ReactElement {
  const guardWrite = useWriteGuard();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: horses = [] } = useStoreQuery(syncReportQueries.horses(useLocalDay()));
  const move = useStoreWrite(moveOrphanedVisit, { onSuccess: () => toaster.show({ message: 'Visit moved' }) });
  const options = sortByName(horses).map(({ id, name, clientName }) => ({
    value: id,
    label: name,
    description: clientName,
  }));
  return (
    <>
      <Button
        label="Move to another horse"
        variant="secondary"
        isCompact
        onPress={guardWrite(() => setIsChoosing(true))}
      />
      <OptionSheet
        isOpen={isChoosing}
        title="Move visit to"
        searchPlaceholder="Horse or client"
        options={options}
        onClose={() => setIsChoosing(false)}
        onSelect={(horseId) => move.mutate({ visitId, horseId })}
      />
    </>
  );
}
