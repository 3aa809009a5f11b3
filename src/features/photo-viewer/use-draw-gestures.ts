import { useEffect, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clampNumber, type Point } from '@/domain/photos/photo-geometry';
import type { ImageSize } from '@/domain/photos/photos';
import { toContentFraction, type ZoomBounds } from '@/domain/photos/zoom';
import type { Stroke } from '@/domain/records';
import { useZoomPinch, type Zoom } from '@/shared/zoom';

const MIN_DRAW_DISTANCE = 3;
/** A label is placed by a tap, and a finger rolls further than `MIN_DRAW_DISTANCE` during one. */
const MIN_MOVE_DISTANCE = 12;

interface DrawGestureOptions {
  tool: Stroke['tool'];
  zoom: Zoom;
  bounds: ZoomBounds;
  markupSize: ImageSize;
  /** Receives the points of a finished drag or the point of a tap, in markup units. */
  onDraw(points: Point[]): void;
}

interface DrawGestures {
  gesture: ComposedGesture;
  /** The stroke under the finger, in markup units. */
  livePoints: SharedValue<Point[]>;
}

/** One finger draws. A second finger discards that stroke, and the rest of the gesture zooms and moves the photo. */
export function useDrawGestures({ tool, zoom, bounds, markupSize, onDraw }: DrawGestureOptions): DrawGestures {
  const { getTransform, panBy } = zoom;
  const livePoints = useSharedValue<Point[]>([]);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isDrawing = useSharedValue(false);
  const [finishedCount, setFinishedCount] = useState(0);

  // The live stroke stays until React has rendered its stored copy, so that it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDrawing.value) livePoints.value = [];
    });
  }, [finishedCount, isDrawing, livePoints]);

  function finishStroke(points: Point[]): void {
    onDraw(points);
    setFinishedCount((count) => count + 1);
  }

  const toMarkupPoint = (framePoint: Point): Point => {
    'worklet';
    const { x, y } = toContentFraction(framePoint, getTransform(), bounds);
    return { x: clampNumber(x, 0, 1) * markupSize.width, y: clampNumber(y, 0, 1) * markupSize.height };
  };

  const panGesture = usePanGesture({
    averageTouches: true,
    minDistance: tool === 'text' ? MIN_MOVE_DISTANCE : MIN_DRAW_DISTANCE,
    onBegin: ({ x, y }) => {
      'worklet';
      startPoint.value = toMarkupPoint({ x, y });
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      'worklet';
      isDrawing.value = numberOfPointers === 1 && tool !== 'text';
      if (isDrawing.value) livePoints.value = [startPoint.value, toMarkupPoint({ x, y })];
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (isDrawing.value && numberOfPointers > 1) {
        isDrawing.value = false;
        livePoints.value = [];
      }
      if (isDrawing.value) livePoints.value = [...livePoints.value, toMarkupPoint({ x, y })];
      else panBy(changeX, changeY);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (isDrawing.value && !canceled) scheduleOnRN(finishStroke, livePoints.value);
      else livePoints.value = [];
      isDrawing.value = false;
    },
  });

  const tapGesture = useTapGesture({
    maxDistance: MIN_MOVE_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const fraction = toContentFraction({ x, y }, getTransform(), bounds);
      const isOnPhoto = Math.max(Math.abs(fraction.x - 0.5), Math.abs(fraction.y - 0.5)) <= 0.5;
      if (isOnPhoto) scheduleOnRN(finishStroke, [toMarkupPoint({ x, y })]);
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(panGesture, useZoomPinch(zoom)), tapGesture);
  return { gesture, livePoints };
}
