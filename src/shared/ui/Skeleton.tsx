import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radius, spacing, useTheme } from '@/shared/theme';

const PULSE_MS = 800;

interface SkeletonProps {
  rowCount?: number;
  /** SkeletonBlocks in the shape of the content, in place of the default list rows. */
  children?: ReactNode;
}

export function Skeleton({ rowCount = 6, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true);
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
      {children ?? Array.from({ length: rowCount }, (_, index) => <SkeletonRow key={index} />)}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width, height, borderRadius = radius.control }: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: useTheme().colours.divider }} />;
}

interface GridSkeletonProps {
  /** A row is `columnCount` equal blocks, which fill `width` or else the parent. */
  rows: readonly { height: number; width?: number; columnCount?: number }[];
}

export function GridSkeleton({ rows }: GridSkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <View style={styles.grid}>
        {rows.map(({ height, width, columnCount = 1 }, rowIndex) => (
          <View key={rowIndex} style={[styles.gridRow, { width }]}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <View key={columnIndex} style={styles.lines}>
                <SkeletonBlock height={height} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

/** The shape of a client's or a horse's screen: an avatar and a name above cards. */
export function ProfileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <View style={styles.profile}>
        <View style={styles.identity}>
          <SkeletonBlock width={56} height={56} borderRadius={radius.round} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={24} />
            <SkeletonBlock width="80%" height={14} />
          </View>
        </View>
        <SkeletonBlock height={68} borderRadius={radius.card} />
        <SkeletonBlock height={68} borderRadius={radius.card} />
        <SkeletonBlock width="35%" height={18} />
        <SkeletonBlock height={140} borderRadius={radius.card} />
      </View>
    </Skeleton>
  );
}

function SkeletonRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} borderRadius={radius.round} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  grid: { gap: spacing.md, paddingTop: spacing.sm },
  gridRow: { flexDirection: 'row', gap: spacing.sm },
  profile: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
