import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportedFile, ExportProgress, ExportTask } from '@/queries/exports';
import { spacing } from '@/shared/theme';
import { Banner, Button, LiveText, ProgressBar, Text } from '@/shared/ui';
import { describeExportError, formatByteCount } from './export-text';

/** The expected size is an estimate, so the bar is never full before the download ends. */
const MAX_PROGRESS = 0.99;

interface ExportFooterProps {
  task: ExportTask;
  onStart(): void;
  onShare(file: ExportedFile): void;
}

export function ExportFooter({ task, onStart, onShare }: ExportFooterProps): ReactElement {
  const { progress, file, error } = task;
  if (progress) {
    return (
      <>
        <ProgressSummary progress={progress} />
        <Button label="Cancel" variant="secondary" onPress={task.reset} />
      </>
    );
  }
  if (file) {
    return (
      <>
        <Banner
          tone="accent"
          icon={CircleCheck}
          message={`${file.name} is ready (${formatByteCount(file.byteCount)})`}
        />
        <Button label="Save or send" icon={Share} onPress={() => onShare(file)} />
      </>
    );
  }
  return (
    <>
      {error && <Banner icon={TriangleAlert} message={describeExportError(error)} />}
      <Button label={error ? 'Retry' : 'Export'} icon={error ? undefined : Share} onPress={onStart} />
    </>
  );
}

function ProgressSummary({ progress }: { progress: ExportProgress }): ReactElement {
  const isDownloading = progress.stage === 'downloading';
  const fraction = isDownloading ? Math.min(MAX_PROGRESS, progress.byteCount / progress.expectedByteCount) : 0;
  return (
    <View style={styles.summary}>
      <View style={styles.labels}>
        <LiveText variant="secondaryStrong">{isDownloading ? 'Downloading…' : 'Syncing first…'}</LiveText>
        {isDownloading && (
          <Text variant="secondary" tone="secondary" isTabular>
            {formatByteCount(progress.byteCount)} of{' '}
            {formatByteCount(Math.max(progress.byteCount, progress.expectedByteCount))}
          </Text>
        )}
      </View>
      <ProgressBar label="Export" progress={fraction} />
      <Text variant="caption" tone="secondary">
        Keep Pritchel open until it finishes.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
