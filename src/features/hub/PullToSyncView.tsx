import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '@/queries/account-context';
import { sizes, useTheme } from '@/shared/theme';
import { FLOATING_BUTTON_CLEARANCE, toaster } from '@/shared/ui';

/** A tab's scrolling content, which syncs when it is pulled down. */
export function PullToSyncView({ children }: { children: ReactNode }): ReactElement {
  const { sync } = useAccount();
  const { colours } = useTheme();
  const syncMutation = useMutation({
    mutationFn: () => sync.syncNow(),
    onError: () => toaster.show({ message: "Couldn't sync. Your work is safe on this phone." }),
  });
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={syncMutation.isPending}
          onRefresh={() => syncMutation.mutate()}
          tintColor={colours.accent}
          colors={[colours.accent]}
          progressBackgroundColor={colours.surface}
        />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
