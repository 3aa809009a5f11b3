import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { CalendarDate } from '@/domain/dates';
import type { Horse } from '@/domain/records';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { DeletedRecordBanner } from '@/shared/forms';
import { Banner } from '@/shared/ui';

interface VisitNoticesProps {
  horse: Horse;
  editedVisitId: string | null;
  /** The date of the draft that the form opened with. */
  restoredDraftDate: CalendarDate | null;
  isAlreadyLogged: boolean;
}

export function VisitNotices({
  horse,
  editedVisitId,
  restoredDraftDate,
  isAlreadyLogged,
}: VisitNoticesProps): ReactElement {
  const { today, formatLongDate } = useFormatter();
  const isTodaysDraft = restoredDraftDate === today;
  const recordName = editedVisitId ? 'visit' : 'horse';
  const { data: record } = useStoreQuery(recordQueries.byId(recordName, editedVisitId ?? horse.id));
  return (
    <>
      {record === null && <DeletedRecordBanner recordName={recordName} />}
      {!!horse.handlingWarning && <Banner icon={TriangleAlert} message={horse.handlingWarning} />}
      {restoredDraftDate && (
        <Banner
          tone={isTodaysDraft ? 'accent' : 'warning'}
          icon={History}
          message={
            isTodaysDraft
              ? 'Your draft, not saved yet.'
              : `Your draft for ${formatLongDate(restoredDraftDate)}, not saved yet.`
          }
        />
      )}
      {isAlreadyLogged && (
        <Banner tone="neutral" icon={Info} message={`${horse.name} already has a visit on this date.`} />
      )}
    </>
  );
}
