import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/queries/account-context';
import { spacing } from '@/shared/theme';
import { EmptyState, ProgressBar } from '@/shared/ui';

/** Stands in for an empty state until this device's first sync has completed. */
export function FirstSyncProgress(): ReactElement {
  const { sync } = useAccount();
  const { outcome, isRunning, pullProgress } = useStore(sync.activity);
  const isPaused = !isRunning && (outcome === 'unreachable' || outcome === 'failed');
  return (
    <View style={styles.container}>
      <View>
        {isPaused ? (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            title="Needs connection"
            message="Your book hasn't finished downloading. It carries on from here as soon as there is signal."
            action={{ label: 'Try again', onPress: sync.scheduleSync }}
          />
        ) : (
          <EmptyState
            icon={CloudDownload}
            title="Fetching your book"
            message="This happens once. After that, everything works without signal."
          />
        )}
      </View>
      {(!isPaused || pullProgress > 0) && (
        <View style={styles.progress}>
          <ProgressBar label="Download progress" progress={pullProgress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  progress: { paddingHorizontal: spacing.xxl },
});
