import { useEffect, useState } from 'react';
import { usePinchGesture, useTapGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Point } from '@/domain/photos/photo-geometry';
import { clampZoom, zoomAround, type ZoomBounds, type ZoomTransform } from '@/domain/photos/zoom';
import { durationsMs } from '@/shared/theme';

const TOGGLED_SCALE = 2.5;
/** A pinch rarely ends at exactly 1, so a scale up to this one counts as not zoomed. */
const MAX_UNZOOMED_SCALE = 1.02;
const MAX_TAP_DISTANCE = 16;

/** Worklets must capture single members of a Zoom, never the whole object. */
export interface Zoom {
  scale: SharedValue<number>;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
  isZoomed: boolean;
  /** A worklet, like the next three members. */
  getTransform(): ZoomTransform;
  scaleBy(factor: number, focus: Point): void;
  panBy(deltaX: number, deltaY: number): void;
  toggleAt(focus: Point): void;
  /** Zooms in on the centre, or out again. */
  toggle(): void;
}

/** Holds a zoom on the UI thread. It resets when `resetKey` or the size of `bounds` changes. */
export function useZoom(bounds: ZoomBounds, resetKey?: string): Zoom {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const [isZoomed, setZoomed] = useState(false);
  const { frame, content } = bounds;

  useAnimatedReaction(
    () => scale.value > MAX_UNZOOMED_SCALE,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== (wasZoomed ?? false)) scheduleOnRN(setZoomed, isZoomedNow);
    },
  );

  useEffect(() => {
    scale.value = 1;
    translateX.value = 0;
    translateY.value = 0;
  }, [scale, translateX, translateY, resetKey, content.width, content.height]);

  const getTransform = (): ZoomTransform => {
    'worklet';
    return { scale: scale.value, x: translateX.value, y: translateY.value };
  };
  const setTransform = (transform: ZoomTransform): void => {
    'worklet';
    scale.value = transform.scale;
    translateX.value = transform.x;
    translateY.value = transform.y;
  };
  const scaleBy = (factor: number, focus: Point): void => {
    'worklet';
    setTransform(zoomAround(getTransform(), focus, scale.value * factor, bounds));
  };
  const panBy = (deltaX: number, deltaY: number): void => {
    'worklet';
    setTransform(clampZoom({ scale: scale.value, x: translateX.value + deltaX, y: translateY.value + deltaY }, bounds));
  };
  const toggleAt = (focus: Point): void => {
    'worklet';
    const target = zoomAround(getTransform(), focus, scale.value > MAX_UNZOOMED_SCALE ? 1 : TOGGLED_SCALE, bounds);
    const timing = { duration: durationsMs.medium };
    scale.value = withTiming(target.scale, timing);
    translateX.value = withTiming(target.x, timing);
    translateY.value = withTiming(target.y, timing);
  };
  const toggle = () => scheduleOnUI(toggleAt, { x: frame.width / 2, y: frame.height / 2 });

  return { scale, translateX, translateY, isZoomed, getTransform, scaleBy, panBy, toggleAt, toggle };
}

/** Attach the gesture to a view that has the frame's size and is not itself transformed. */
export function useZoomPinch({ scaleBy }: Zoom): PinchGesture {
  return usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      scaleBy(scaleChange, { x: focalX, y: focalY });
    },
  });
}

export function useZoomDoubleTap({ toggleAt }: Zoom): TapGesture {
  return useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleAt({ x, y });
    },
  });
}
