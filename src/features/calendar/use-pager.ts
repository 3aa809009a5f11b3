import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '@/shared/theme';

const ACTIVATION_DISTANCE = 16;
/** Vertical travel that gives the touch to the scroll view instead. */
const FAILURE_DISTANCE = 12;
/** A swipe ends on the page nearest to where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.25;
const PAGE_TIMING = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

export interface PagingProps {
  periodIndex: number;
  onPeriodChange(periodIndex: number): void;
}

export interface Pager {
  periodIndex: number;
  pageWidth: number;
  /** The period index at the viewport. It is fractional while the pages move. */
  position: SharedValue<number>;
  swipeGesture: PanGesture;
  /** A touch that moved the pages is not a press. */
  isMoving(): boolean;
}

/** Pages horizontally through an unbounded sequence of periods, following a swipe or a change of `periodIndex`. */
export function usePager({ periodIndex, onPeriodChange }: PagingProps, pageWidth: number): Pager {
  const position = useSharedValue(periodIndex);
  const targetIndex = useSharedValue(periodIndex);

  useEffect(() => {
    const distance = periodIndex - targetIndex.get();
    if (distance === 0) return;
    targetIndex.set(periodIndex);
    // Only adjacent pages are mounted, so a longer jump slides in from the adjacent one.
    if (Math.abs(distance) > 1) position.set(periodIndex - Math.sign(distance));
    position.set(withTiming(periodIndex, PAGE_TIMING));
  }, [periodIndex, position, targetIndex]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-FAILURE_DISTANCE, FAILURE_DISTANCE],
    onUpdate: ({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / pageWidth, targetIndex.get() - 1, targetIndex.get() + 1));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const startIndex = targetIndex.get();
      const projectedIndex = Math.round(position.get() - (velocityX * PROJECTION_SECONDS) / pageWidth);
      const endIndex = canceled ? startIndex : clamp(projectedIndex, startIndex - 1, startIndex + 1);
      targetIndex.set(endIndex);
      position.set(withTiming(endIndex, PAGE_TIMING));
      if (endIndex !== startIndex) scheduleOnRN(onPeriodChange, endIndex);
    },
  });

  return { periodIndex, pageWidth, position, swipeGesture, isMoving: () => !Number.isInteger(position.get()) };
}
