import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { getPlaceholderMessage, PhotoBadge, PhotoImage, PhotoPlaceholder, useDisplaySource } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import type { Zoom } from './use-zoom';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 240;

interface ZoomedPhotoProps {
  photo: Photo;
  /** Starts the accessible name. */
  label: string;
  frame: ImageSize;
  zoom: Zoom;
  hasMarkup: boolean;
  /** False for a neighbouring page, which ignores `zoom` and is hidden from screen readers. */
  isActive?: boolean;
}

/** Shows the whole photo in `frame`, under `zoom`, or a placeholder when its file is not available. */
export function ZoomedPhoto({ photo, label, frame, zoom, hasMarkup, isActive = true }: ZoomedPhotoProps): ReactElement {
  const { source, isPreviewOnly } = useDisplaySource(photo);
  const { scale, translateX, translateY } = zoom;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isActive ? translateX.value : 0 },
      { translateY: isActive ? translateY.value : 0 },
      { scale: isActive ? scale.value : 1 },
    ],
  }));
  const markupState = hasMarkup && photo.markup.length > 0 && 'with markup';
  return (
    <View
      accessible
      role="img"
      aria-label={[label, getPlaceholderMessage(source.status) ?? markupState].filter(Boolean).join(', ')}
      aria-hidden={!isActive}
      aria-busy={source.status === 'loading'}
      style={[styles.frame, frame]}
    >
      {source.status === 'ready' ? (
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage photo={photo} uri={source.uri} frame={frame} fit="contain" hasMarkup={hasMarkup} />
        </Animated.View>
      ) : (
        <PhotoPlaceholder
          status={source.status}
          layout={frame.width < MIN_WIDTH_FOR_FULL_PLACEHOLDER ? 'pane' : 'full'}
        />
      )}
      {isPreviewOnly && <PhotoBadge label="Preview only" style={styles.previewBadge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  previewBadge: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
