import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionError } from '@/api/errors';
import { useDevice } from '@/queries/device-context';
import { useExportSummary, useExportTask, type ExportedFile } from '@/queries/exports';
import { useStoreQuery } from '@/queries/store-query';
import { syncQueries } from '@/queries/sync';
import { spacing } from '@/shared/theme';
import { Banner, EmptyState, ErrorState, Header, Screen, Skeleton, Text, toaster } from '@/shared/ui';
import { describeWaitingWork } from './export-text';
import { ExportContents } from './ExportContents';
import { ExportFooter } from './ExportFooter';

const header = <Header title="Export" />;

export function ExportScreen(): ReactElement {
  const navigation = useNavigation();
  const { share } = useDevice();
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const waitingCount = useStoreQuery(syncQueries.summary()).data?.pendingCount ?? 0;
  const { data: summary, error, isFetching, refetch } = useExportSummary(waitingCount === 0);
  const task = useExportTask(shareFile);

  function shareFile({ path }: ExportedFile): void {
    share
      .shareFile({ path, mimeType: 'application/zip' })
      .catch(() => toaster.show({ message: "Couldn't open sharing" }));
  }

  function changeIncludesPhotos(value: boolean): void {
    setIncludesPhotos(value);
    task.reset();
  }

  if (!summary && error && !isFetching) {
    const reloadSummary = () => void refetch();
    return (
      <Screen header={header}>
        {error instanceof ConnectionError ? (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            title="Needs connection"
            message="An export syncs first, so that it has your latest work. Try again when you have signal."
            action={{ label: 'Retry', onPress: reloadSummary }}
          />
        ) : (
          <ErrorState message="Your records are safe. Try again in a moment." onRetry={reloadSummary} />
        )}
      </Screen>
    );
  }

  const waitingMessage = summary && describeWaitingWork(waitingCount, isFetching ? 0 : summary.missingPhotoCount);
  return (
    <Screen
      header={header}
      footer={summary && <ExportFooter task={task} onStart={() => task.start(includesPhotos)} onShare={shareFile} />}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Take everything out
        </Text>
        <Text tone="secondary">One zip file of spreadsheets that open in Excel, Numbers or Google Sheets.</Text>
      </View>
      {waitingMessage && (
        <Banner
          icon={Clock}
          message={waitingMessage}
          action={waitingCount ? { label: 'View', onPress: () => navigation.navigate('Sync') } : undefined}
          style={styles.banner}
        />
      )}
      {summary ? (
        <ExportContents
          summary={summary}
          includesPhotos={includesPhotos}
          isDisabled={task.progress !== null}
          onChangeIncludesPhotos={changeIncludesPhotos}
        />
      ) : (
        <Skeleton rowCount={4} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  banner: { marginBottom: spacing.xs },
});
