import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '@/shared/theme';

/** Lays buttons side by side at equal widths, or stacks them when text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
