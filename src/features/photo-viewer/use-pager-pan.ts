import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '@/domain/photos/photo-geometry';
import { durationsMs } from '@/shared/theme';
import type { Zoom } from '@/shared/zoom';

/** A swipe turns the page when its velocity would carry it past half a page in this time. */
const PROJECTION_SECONDS = 0.25;
const OVERSCROLL_RATIO = 0.3;

interface PagerPanOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  zoom: Zoom;
  onIndexChange(index: number): void;
}

interface PagerPan {
  /** The index of the page in the frame, fractional during a swipe. */
  position: SharedValue<number>;
  panGesture: PanGesture;
}

function animateToPage(position: SharedValue<number>, index: number): void {
  'worklet';
  position.value = withTiming(index, { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) });
}

/** One pan both swipes and moves the photo, so the two never compete: it swipes only with one finger and no zoom. */
export function usePagerPan({ index, pageCount, pageWidth, zoom, onIndexChange }: PagerPanOptions): PagerPan {
  const { isZoomed, panBy } = zoom;
  const position = useSharedValue(index);
  const isSwiping = useSharedValue(false);

  useEffect(() => animateToPage(position, index), [position, index]);

  const panGesture = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      isSwiping.value = numberOfPointers === 1 && !isZoomed;
    },
    onUpdate: ({ numberOfPointers, changeX, changeY, translationX }) => {
      'worklet';
      if (isSwiping.value && numberOfPointers > 1) {
        isSwiping.value = false;
        animateToPage(position, index);
      }
      if (!isSwiping.value) return panBy(changeX, changeY);
      const draggedPosition = index - translationX / pageWidth;
      const boundedPosition = clampNumber(draggedPosition, 0, pageCount - 1);
      position.value = boundedPosition + (draggedPosition - boundedPosition) * OVERSCROLL_RATIO;
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      if (!isSwiping.value) return;
      const pageOffset = canceled ? 0 : Math.round(-(translationX + velocityX * PROJECTION_SECONDS) / pageWidth);
      const newIndex = clampNumber(index + Math.sign(pageOffset), 0, pageCount - 1);
      animateToPage(position, newIndex);
      if (newIndex !== index) scheduleOnRN(onIndexChange, newIndex);
    },
  });

  return { position, panGesture };
}
