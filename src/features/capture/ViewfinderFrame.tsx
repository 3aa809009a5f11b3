import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { createThemedStyles, durationsMs, radius, spacing } from '@/shared/theme';
import { OverlayButton } from '@/shared/zoom';
import { GuideOverlay } from './GuideOverlay';

const FOCUS_RING_SIZE = 72;
const FOCUS_RING_VISIBLE_MS = 700;
const MAX_ZOOM = 8;
const BUTTON_ZOOM = 2;

interface ViewfinderFrameProps {
  zoom: number;
  maxZoom: number;
  guidePhoto: Photo | null;
  /** Shown along the bottom edge. */
  notice: ReactNode;
  onZoomChange(zoom: number): void;
  onFocus(point: { x: number; y: number }): void;
  /** The device's viewfinder. */
  children: ReactNode;
}

export function ViewfinderFrame({
  zoom,
  maxZoom,
  guidePhoto,
  notice,
  onZoomChange,
  onFocus,
  children,
}: ViewfinderFrameProps): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<ImageSize>({ width: 0, height: 0 });
  const [focusPoint, setFocusPoint] = useState({ x: 0, y: 0 });
  const pinchStartZoom = useRef(1);
  const ringOpacity = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({ opacity: ringOpacity.value }));

  function changeZoom(requestedZoom: number): void {
    onZoomChange(Math.max(1, Math.min(Math.round(requestedZoom * 10) / 10, maxZoom, MAX_ZOOM)));
  }

  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate({ x, y }) {
      setFocusPoint({ x, y });
      ringOpacity.value = withSequence(
        withTiming(1, { duration: durationsMs.short }),
        withDelay(FOCUS_RING_VISIBLE_MS, withTiming(0, { duration: durationsMs.medium })),
      );
      onFocus({ x, y });
    },
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onActivate: () => void (pinchStartZoom.current = zoom),
    onUpdate: ({ scale }) => changeZoom(pinchStartZoom.current * scale),
  });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={useSimultaneousGestures(tapGesture, pinchGesture)}>
        <View accessible role="img" aria-label="Viewfinder" collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
      {guidePhoto && <GuideOverlay photo={guidePhoto} frame={frame} />}
      <Animated.View style={[styles.focusRing, { left: focusPoint.x, top: focusPoint.y }, ringStyle]} />
      {maxZoom > 1 && (
        <OverlayButton
          label={`${zoom}×`}
          aria-label={`Zoom, ${zoom}×`}
          onPress={() => changeZoom(zoom === 1 ? BUTTON_ZOOM : 1)}
          style={styles.zoomButton}
        />
      )}
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colours.background },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    marginLeft: -FOCUS_RING_SIZE / 2,
    marginTop: -FOCUS_RING_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colours.onMedia,
    pointerEvents: 'none',
  },
  zoomButton: { top: spacing.sm, right: spacing.sm },
  notice: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'none',
  },
}));
