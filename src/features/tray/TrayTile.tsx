import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '@/domain/records';
import { useFormatter } from '@/shared/format';
import { PhotoBadge, PhotoSelectionMark, PhotoThumbnail } from '@/shared/photos';
import { sizes, spacing } from '@/shared/theme';
import { Touchable } from '@/shared/ui';

interface TrayTileProps {
  photo: Photo;
  size: number;
  isSelected: boolean;
  onToggle(): void;
  onPreview(): void;
}

export function TrayTile({ photo, size, isSelected, onToggle, onPreview }: TrayTileProps): ReactElement {
  const takenText = `taken ${useFormatter().formatDateTime(photo.takenAt)}`;
  return (
    <View>
      <PhotoThumbnail
        photo={photo}
        size={size}
        label={`Photo ${takenText}`}
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        onLongPress={onPreview}
        overlay={<PhotoSelectionMark isSelected={isSelected} />}
      />
      <Touchable aria-label={`Preview photo ${takenText}`} onPress={onPreview} style={styles.preview}>
        <PhotoBadge icon={Maximize2} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
