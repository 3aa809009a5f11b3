import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { Divider, Skeleton, SkeletonBlock } from '@/shared/ui';

const VALUE_WIDTHS = ['55%', '40%', '70%', '45%', '60%'] as const;

/** The shape of a form: labels above underlined inputs. */
export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      {VALUE_WIDTHS.map((valueWidth) => (
        <View key={valueWidth} style={styles.field}>
          <SkeletonBlock width="20%" height={12} />
          <SkeletonBlock width={valueWidth} height={18} />
          <Divider />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, paddingVertical: spacing.md } });
