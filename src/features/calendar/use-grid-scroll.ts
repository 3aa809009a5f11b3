import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/ui';
import { toGridMinute, toGridY, type GridMetrics } from './grid-geometry';

export interface GridScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  maxOffset: number;
  viewportHeight: number;
  onScroll: ScrollHandlerProcessed;
  onLayout(event: LayoutChangeEvent): void;
  onContentSizeChange(): void;
}

interface GridScrollOptions {
  metrics: GridMetrics;
  /** The time to show at the top on opening, and when `resetKey` changes. Null while the period loads. */
  getInitialMinute: ((visibleMinuteCount: number) => number) | null;
  resetKey: number;
}

/** Scrolls the grid to its initial time, and keeps the same time at the top when the hour range stretches. */
export function useGridScroll({ metrics, getInitialMinute, resetKey }: GridScrollOptions): GridScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const applied = useRef<{ metrics: GridMetrics; resetKey: number } | null>(null);
  const requestedMinute = useRef(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.y));
  const maxOffset = Math.max(toGridY(metrics.endHour * 60, metrics) + FLOATING_BUTTON_CLEARANCE - viewportHeight, 0);

  function scrollToMinute(minute: number): void {
    const y = Math.min(Math.max(toGridY(minute, metrics), 0), maxOffset);
    requestedMinute.current = minute;
    offset.set(y);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const updateScroll = useEffectEvent(() => {
    if (!getInitialMinute) return;
    const initialMinute = getInitialMinute((viewportHeight / metrics.hourHeight) * 60);
    const previous = applied.current;
    applied.current = { metrics, resetKey };
    if (previous?.resetKey !== resetKey) return scrollToMinute(initialMinute);
    if (previous.metrics === metrics) return;
    const topMinute = toGridMinute(offset.get(), previous.metrics);
    // A grid that was at its top reveals the earlier appointment that stretched it.
    scrollToMinute(offset.get() < 1 ? Math.min(topMinute, initialMinute) : topMinute);
  });
  const isReady = getInitialMinute !== null && viewportHeight > 0;
  useEffect(() => {
    if (isReady) updateScroll();
  }, [isReady, metrics, resetKey]);

  return {
    scrollRef,
    offset,
    maxOffset,
    viewportHeight,
    onScroll,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    // A scroll that reaches the native view before its new content size is clamped, so it is repeated here.
    onContentSizeChange: () => scrollToMinute(requestedMinute.current),
  };
}
