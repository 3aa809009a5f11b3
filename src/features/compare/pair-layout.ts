import { useWindowDimensions } from 'react-native';
import {
  useCompetingGestures,
  usePanGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { PhotoPair } from '@/domain/photos/photo-comparison';
import { fitRectangle, getUprightSize } from '@/domain/photos/photo-geometry';
import type { ZoomBounds } from '@/domain/photos/zoom';
import { useDisplaySource } from '@/shared/photos';
import { sizes, spacing } from '@/shared/theme';
import { useZoomDoubleTap, useZoomPinch, type Zoom } from '@/shared/zoom';

export const PANE_GAP = spacing.xs;
const MAX_WINDOW_HEIGHT_RATIO = 0.7;
/** Less than a scroll view's touch slop, so that a drag on a zoomed photo moves the photo and not the screen. */
const MIN_PAN_DISTANCE = 4;

export interface PairViewProps {
  pair: PhotoPair;
  hasMarkup: boolean;
}

/** Returns the frame of each of `paneCount` panes across the screen, and the area that the two photos cover in it. */
export function usePaneBounds({ earlier, later }: PhotoPair, paneCount: number): ZoomBounds {
  const windowSize = useWindowDimensions();
  const width = (windowSize.width - 2 * sizes.screenMargin - (paneCount - 1) * PANE_GAP) / paneCount;
  const photoSizes = [earlier, later].map(({ photo }) => getUprightSize(photo));
  const fullHeight = Math.max(...photoSizes.map((size) => (width * size.height) / size.width));
  const frame = { width, height: Math.min(fullHeight, windowSize.height * MAX_WINDOW_HEIGHT_RATIO) };
  const contentWidth = Math.max(...photoSizes.map((size) => fitRectangle(size, frame, 'contain').width));
  return { frame, content: { width: contentWidth, height: frame.height } };
}

/** Returns false while both photos show a placeholder. */
export function useHasVisiblePhoto({ earlier, later }: PhotoPair): boolean {
  const sources = [useDisplaySource(earlier.photo), useDisplaySource(later.photo)];
  return sources.some(({ source }) => source.status === 'ready');
}

/** A drag scrolls the screen until the photos are zoomed, and then moves them. */
export function usePaneGesture(zoom: Zoom): ComposedGesture {
  const { panBy } = zoom;
  const panGesture = usePanGesture({
    averageTouches: true,
    enabled: zoom.isZoomed,
    minDistance: MIN_PAN_DISTANCE,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      panBy(changeX, changeY);
    },
  });
  return useCompetingGestures(useSimultaneousGestures(panGesture, useZoomPinch(zoom)), useZoomDoubleTap(zoom));
}
