import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ImageSize } from '@/domain/photos';
import type { Photo } from '@/domain/records';

interface PhotoImageProps {
  photo: Pick<Photo, 'width' | 'height' | 'rotationDegrees'>;
  uri: string;
  /** The size of the parent, which must clip its content. */
  frame: ImageSize;
  /** Drawn over the image, in its unrotated coordinates. */
  children?: ReactNode;
}

/** Covers `frame` with the photo, centred and turned by `rotationDegrees`. */
export function PhotoImage({ photo, uri, frame, children }: PhotoImageProps): ReactElement {
  const [uprightWidth, uprightHeight] =
    photo.rotationDegrees % 180 === 0 ? [photo.width, photo.height] : [photo.height, photo.width];
  const scale = Math.max(frame.width / uprightWidth, frame.height / uprightHeight);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const layout = {
    width,
    height,
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    transform: [{ rotate: `${photo.rotationDegrees}deg` }],
  };
  return (
    <View aria-hidden style={[styles.layer, layout]}>
      {/* `resize` makes Android decode a raw photo at the size shown, not at the camera's resolution. */}
      <Image source={{ uri }} resizeMethod="resize" fadeDuration={0} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
