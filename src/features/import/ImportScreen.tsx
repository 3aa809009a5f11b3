import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionError } from '@/api/errors';
import { importQueries } from '@/queries/imports';
import { useStoreQuery } from '@/queries/store-query';
import { radius, spacing } from '@/shared/theme';
import { EmptyState, Header, QueryView, Screen, Skeleton, SkeletonBlock } from '@/shared/ui';
import type { ImportReceipt } from '@/storage/imports';
import { describeFailure } from './failure-text';
import { FileRow } from './FileRow';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { useImportFile, type ImportFile } from './use-import-file';

const header = <Header title="Import" leading="close" />;

export function ImportScreen(): ReactElement {
  const file = useImportFile();
  const existingClientsQuery = useStoreQuery(importQueries.existingClients());
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);
  const { preview, error } = file;

  if (receipt) {
    const hasOtherSheets = (preview?.sheetNames.length ?? 0) > 1;
    return (
      <ImportResult receipt={receipt} hasOtherSheets={hasOtherSheets} onReturnToPreview={() => setReceipt(null)} />
    );
  }
  if (preview) {
    return (
      <QueryView query={existingClientsQuery} renderFallback={(state) => <Screen header={header}>{state}</Screen>}>
        {(existingClients) => (
          <ImportReview
            header={header}
            file={file}
            preview={preview}
            existingClients={existingClients}
            onSaved={setReceipt}
          />
        )}
      </QueryView>
    );
  }
  if (file.isLoading) return <ReadingFile name={file.name} />;
  if (error) return <ImportFailure file={file} error={error} />;
  return <ImportIntroduction header={header} onChooseFile={file.choose} />;
}

function ReadingFile({ name }: { name: string }): ReactElement {
  return (
    <Screen header={header}>
      <FileRow name={name} detail="Reading…" />
      <Skeleton>
        <View style={styles.skeleton}>
          {[96, 48, 56, 56, 56].map((height, index) => (
            <SkeletonBlock key={index} height={height} borderRadius={radius.card} />
          ))}
        </View>
      </Skeleton>
    </Screen>
  );
}

function ImportFailure({ file, error }: { file: ImportFile; error: Error }): ReactElement {
  const { title, message, isRetryable } = describeFailure(error);
  const chooseAction = { label: 'Choose another file', onPress: file.choose };
  return (
    <Screen header={header}>
      <EmptyState
        icon={error instanceof ConnectionError ? WifiOff : FileX}
        tone="warning"
        title={title}
        message={message}
        action={isRetryable ? { label: 'Retry', onPress: file.retry } : chooseAction}
        secondaryAction={isRetryable ? chooseAction : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
