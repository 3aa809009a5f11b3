import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '@/domain/photos/photo-geometry';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, durationsMs, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { OverlayButton, useZoom, ZoomButton, ZoomedPhoto } from '@/shared/zoom';
import { useHasVisiblePhoto, usePaneBounds, usePaneGesture, type PairViewProps } from './pair-layout';

const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MIN_DRAG_DISTANCE = 3;

/** Lays the earlier photo over the later one, up to a divider. Each date is a button that shows all of its photo. */
export function SliderView({ pair, hasMarkup }: PairViewProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { formatShortDate } = useFormatter();
  const bounds = usePaneBounds(pair, 1);
  const { width } = bounds.frame;
  const zoom = useZoom(bounds);
  const hasVisiblePhoto = useHasVisiblePhoto(pair);
  const paneGesture = usePaneGesture(zoom);
  const dividerFraction = useSharedValue(0.5);
  const dragStartFraction = useSharedValue(0.5);
  const [settledFraction, setSettledFraction] = useState(0.5);

  function moveDivider(requestedFraction: number): void {
    const fraction = clampNumber(requestedFraction, 0, 1);
    dividerFraction.value = withTiming(fraction, { duration: durationsMs.medium });
    setSettledFraction(fraction);
  }

  const dragGesture = usePanGesture({
    activeOffsetX: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: () => {
      'worklet';
      dragStartFraction.value = dividerFraction.value;
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      dividerFraction.value = clampNumber(dragStartFraction.value + translationX / width, 0, 1);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledFraction, dividerFraction.value);
    },
  });

  // The clip and its content move by opposite amounts, which reveals the photo without a layout pass.
  const clipOffset = useAnimatedStyle(() => ({ transform: [{ translateX: (dividerFraction.value - 1) * width }] }));
  const contentOffset = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - dividerFraction.value) * width }] }));
  const handleOffset = useAnimatedStyle(() => ({ transform: [{ translateX: dividerFraction.value * width }] }));
  const photoProps = { frame: bounds.frame, zoom, hasMarkup };
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={paneGesture}>
        <View collapsable={false}>
          <ZoomedPhoto {...photoProps} photo={pair.later.photo} label="Later photo" />
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipOffset]}>
            <Animated.View style={contentOffset}>
              <ZoomedPhoto {...photoProps} photo={pair.earlier.photo} label="Earlier photo" />
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.handle, handleOffset]}>
        <GestureDetector gesture={dragGesture}>
          <View
            accessible
            collapsable={false}
            role="slider"
            aria-label="Divider"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(settledFraction * 100)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveDivider(settledFraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
            }
            style={[styles.dragTarget, { height: bounds.frame.height }]}
          >
            <View style={styles.line} />
            <View style={styles.knob}>
              <ChevronsLeftRight size={sizes.icon} color={colours.media} />
            </View>
            <View style={styles.line} />
          </View>
        </GestureDetector>
      </Animated.View>
      <OverlayButton
        label={formatShortDate(pair.earlier.date)}
        onPress={() => moveDivider(settledFraction === 1 ? 0.5 : 1)}
        style={styles.earlierDate}
      />
      <OverlayButton
        label={formatShortDate(pair.later.date)}
        onPress={() => moveDivider(settledFraction === 0 ? 0.5 : 0)}
        style={styles.laterDate}
      />
      {hasVisiblePhoto && <ZoomButton zoom={zoom} style={styles.zoom} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.photo, backgroundColor: colours.surface },
  clip: { overflow: 'hidden', backgroundColor: colours.surface },
  handle: { position: 'absolute', left: -sizes.touchTarget / 2 },
  dragTarget: { width: sizes.touchTarget, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colours.onMedia },
  knob: { padding: 9, borderRadius: radius.round, backgroundColor: colours.onMedia },
  earlierDate: { top: spacing.xxs, left: spacing.xxs },
  laterDate: { top: spacing.xxs, right: spacing.xxs },
  zoom: { bottom: spacing.xxs, right: spacing.xxs },
}));
