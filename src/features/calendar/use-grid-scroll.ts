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
  const laidOutMetrics = useRef(metrics);
  const appliedResetKey = useRef<number | null>(null);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offset.set(contentOffset.y));
  const maxOffset = Math.max(toGridY(metrics.endHour * 60, metrics) + FLOATING_BUTTON_CLEARANCE - viewportHeight, 0);

  function scrollToMinute(minute: number): void {
    const y = Math.min(Math.max(toGridY(minute, metrics), 0), maxOffset);
    laidOutMetrics.current = metrics;
    offset.set(y);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const scrollToInitialMinute = useEffectEvent(() => {
    if (getInitialMinute) scrollToMinute(getInitialMinute((viewportHeight / metrics.hourHeight) * 60));
  });
  const isReady = getInitialMinute !== null && viewportHeight > 0;
  useEffect(() => {
    if (!isReady || appliedResetKey.current === resetKey) return;
    appliedResetKey.current = resetKey;
    scrollToInitialMinute();
  }, [isReady, resetKey]);

  return {
    scrollRef,
    offset,
    maxOffset,
    viewportHeight,
    onScroll,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: () => scrollToMinute(toGridMinute(offset.get(), laidOutMetrics.current)),
  };
}
