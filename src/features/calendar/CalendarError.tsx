import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '@/shared/theme';
import { ErrorState, FLOATING_BUTTON_CLEARANCE } from '@/shared/ui';

/** Replaces a whole view. It adds the margins that the calendar's Screen omits. */
export function CalendarError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ErrorState onRetry={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
