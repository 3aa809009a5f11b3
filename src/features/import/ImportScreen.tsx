import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { ConnectionError } from '@/api/errors';
import { importQueries } from '@/queries/imports';
import { useStoreQuery } from '@/queries/store-query';
import { EmptyState, GridSkeleton, Header, QueryView, Screen } from '@/shared/ui';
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
      <GridSkeleton
        rows={[{ height: 96, columnCount: 2 }, { height: 48 }, { height: 56 }, { height: 56 }, { height: 56 }]}
      />
    </Screen>
  );
}

function ImportFailure({ file, error }: { file: ImportFile; error: Error }): ReactElement {
  const { title, message, isRetryable } = describeFailure(error);
  const chooseAction = { label: 'Choose another file', onPress: file.choose };
  return (
    <Screen header={header}>
      <EmptyState
        icon={error instanceof ConnectionError ? CloudOff : FileX}
        tone="warning"
        title={title}
        message={message}
        action={isRetryable ? { label: 'Retry', onPress: file.retry } : chooseAction}
        secondaryAction={isRetryable ? chooseAction : undefined}
      />
    </Screen>
  );
}
