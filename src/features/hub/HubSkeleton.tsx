import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/shared/theme';
import { Skeleton, SkeletonBlock } from '@/shared/ui';

export function HubSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.blocks}>
        <View style={styles.tiles}>
          <SkeletonBlock width="31.5%" height={68} borderRadius={radius.card} />
          <SkeletonBlock width="31.5%" height={68} borderRadius={radius.card} />
          <SkeletonBlock width="31.5%" height={68} borderRadius={radius.card} />
        </View>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock height={120} />
        <SkeletonBlock height={64} />
        <SkeletonBlock height={64} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 20, paddingTop: spacing.xs },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
