import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ConnectionError } from '@/api/errors';
import { useAccount } from '@/queries/account-context';
import { useStoreQuery } from '@/queries/store-query';
import { syncReportQueries } from '@/queries/sync-report';
import { Button, Header, QueryView, Screen, toaster } from '@/shared/ui';
import { CardSection } from './CardSection';
import { NoticeCard } from './NoticeCard';
import { PhotoUploads } from './PhotoUploads';
import { RejectedChangeCard } from './RejectedChangeCard';
import { RejectedPhotoCard } from './RejectedPhotoCard';
import { ReplacedEditCard } from './ReplacedEditCard';
import { SyncStatusCard } from './SyncStatusCard';
import { WaitingChanges } from './WaitingChanges';

export function SyncScreen(): ReactElement {
  const account = useAccount();
  const query = useStoreQuery(syncReportQueries.report());
  const syncNow = useMutation({
    mutationFn() {
      account.photos.resume();
      return account.sync.syncNow();
    },
    onError: (error) =>
      toaster.show({
        message:
          error instanceof ConnectionError ? 'Needs connection' : "That didn't finish. It tries again by itself.",
      }),
  });

  return (
    <Screen
      header={<Header title="Sync" />}
      footer={<Button label="Sync now" icon={RefreshCw} isLoading={syncNow.isPending} onPress={syncNow.mutate} />}
    >
      <SyncStatusCard />
      <QueryView query={query}>
        {(report) => (
          <>
            <CardSection
              title="Not accepted"
              explanation="These changes are still on this phone only."
              items={report.rejectedChanges}
            >
              {(change) => <RejectedChangeCard key={change.entityId} change={change} />}
            </CardSection>
            <CardSection
              title="Photos not sent"
              explanation="These are on this phone only. Save a copy of any you want to keep."
              items={report.rejectedUploads}
            >
              {(upload) => <RejectedPhotoCard key={upload.entityId} upload={upload} />}
            </CardSection>
            <CardSection
              title="Replaced edits"
              explanation="Two devices changed the same thing, and the later change was kept."
              items={report.replacedEdits}
            >
              {(edit) => <ReplacedEditCard key={edit.id} edit={edit} />}
            </CardSection>
            <CardSection title="Moved while syncing" explanation="Nothing was lost." items={report.notices}>
              {(notice) => <NoticeCard key={notice.entityId} notice={notice} />}
            </CardSection>
            <WaitingChanges report={report} />
            <PhotoUploads />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
