import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitRectangle, getUprightSize } from '@/domain/photos/photo-geometry';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { MarkupOverlay } from './MarkupOverlay';

interface PhotoImageProps {
  photo: Photo;
  uri: string;
  /** The size of the parent, which must clip its content. */
  frame: ImageSize;
  /** `cover` crops the photo to fill `frame`. `contain` shows all of it, decoded at full resolution for zooming. */
  fit?: 'cover' | 'contain';
  hasMarkup?: boolean;
}

/** Draws the photo centred in `frame` and rotated by `rotationDegrees`, with its markup. */
export function PhotoImage({ photo, uri, frame, fit = 'cover', hasMarkup = true }: PhotoImageProps): ReactElement {
  const { x, y, width, height } = fitRectangle(getUprightSize(photo), frame, fit);
  const imageSize = getUprightSize({ width, height, rotationDegrees: photo.rotationDegrees });
  const imageLayout = {
    ...imageSize,
    left: (width - imageSize.width) / 2,
    top: (height - imageSize.height) / 2,
    transform: [{ rotate: `${photo.rotationDegrees}deg` }],
  };
  return (
    <View aria-hidden style={[styles.layer, { left: x, top: y, width, height }]}>
      {/* `resize` makes Android decode a raw photo at the size shown, not at the camera's resolution. */}
      <Image
        source={{ uri }}
        resizeMethod={fit === 'cover' ? 'resize' : 'scale'}
        fadeDuration={0}
        style={[styles.layer, imageLayout]}
      />
      {hasMarkup && photo.markup.length > 0 && <MarkupOverlay photo={photo} width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
