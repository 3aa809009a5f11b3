import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { fitRectangle, getUprightSize } from '@/domain/photos/photo-geometry';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { photoViewerQueries } from '@/queries/photo-viewer';
import { useStoreQuery } from '@/queries/store-query';
import { useDisplaySource } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import { useZoom, useZoomDoubleTap, useZoomPinch, ZoomButton, ZoomedPhoto, type Zoom } from '@/shared/zoom';
import { usePagerPan } from './use-pager-pan';

interface PageProps {
  photoId: string;
  pageIndex: number;
  position: SharedValue<number>;
  pageWidth: number;
  frame: ImageSize;
  zoom: Zoom;
  hasMarkup: boolean;
  isActive: boolean;
}

function Page({ photoId, pageIndex, position, pageWidth, ...photoProps }: PageProps): ReactElement {
  const details = useStoreQuery(photoViewerQueries.details(photoId)).data;
  const offset = useAnimatedStyle(() => ({ transform: [{ translateX: (pageIndex - position.value) * pageWidth }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, offset]}>
      {details && <ZoomedPhoto {...photoProps} photo={details.photo} label="Full photo" />}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  /** The photo at `index`. */
  photo: Photo;
  frame: ImageSize;
  hasMarkup: boolean;
  onIndexChange(index: number): void;
}

/** Mounts only the current photo and its two neighbours. */
export function PhotoPager({ photoIds, index, photo, frame, hasMarkup, onIndexChange }: PhotoPagerProps): ReactElement {
  const pageWidth = frame.width + spacing.lg;
  const zoom = useZoom({ frame, content: fitRectangle(getUprightSize(photo), frame, 'contain') }, photoIds[index]);
  const { position, panGesture } = usePagerPan({ index, pageCount: photoIds.length, pageWidth, zoom, onIndexChange });
  const gesture = useSimultaneousGestures(panGesture, useZoomPinch(zoom), useZoomDoubleTap(zoom));
  const { source } = useDisplaySource(photo);
  const firstIndex = Math.max(0, index - 1);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={frame}>
          {photoIds.slice(firstIndex, index + 2).map((photoId, offset) => (
            <Page
              key={photoId}
              photoId={photoId}
              pageIndex={firstIndex + offset}
              position={position}
              pageWidth={pageWidth}
              frame={frame}
              zoom={zoom}
              hasMarkup={hasMarkup}
              isActive={firstIndex + offset === index}
            />
          ))}
        </View>
      </GestureDetector>
      {source.status === 'ready' && <ZoomButton zoom={zoom} style={styles.zoom} />}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { top: spacing.lg, right: spacing.sm },
});
