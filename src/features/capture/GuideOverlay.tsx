import Layers2 from 'lucide-react-native/icons/layers-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo } from '@/domain/records';
import { PhotoImage, useDisplaySource } from '@/shared/photos';
import { spacing } from '@/shared/theme';
import { OverlayButton } from '@/shared/zoom';

/** Lays an earlier photo faintly over the viewfinder, so that the new one can match its angle. */
export function GuideOverlay({ photo, frame }: { photo: Photo; frame: ImageSize }): ReactElement | null {
  const [isShown, setShown] = useState(true);
  const { source } = useDisplaySource(photo);
  if (source.status !== 'ready') return null;
  return (
    <>
      {isShown && (
        <View style={[StyleSheet.absoluteFill, styles.guide]}>
          <PhotoImage photo={photo} uri={source.uri} frame={frame} hasMarkup={false} />
        </View>
      )}
      <OverlayButton
        label="Last photo"
        icon={Layers2}
        isSelected={isShown}
        onPress={() => setShown(!isShown)}
        style={styles.toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { opacity: 0.35, pointerEvents: 'none' },
  toggle: { top: spacing.sm, left: spacing.sm },
});
