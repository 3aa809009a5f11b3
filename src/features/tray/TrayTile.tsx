import Check from 'lucide-react-native/icons/check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Photo } from '@/domain/records';
import { useFormatter } from '@/shared/format';
import { PhotoBadge, PhotoThumbnail } from '@/shared/photos';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Touchable } from '@/shared/ui';

interface TrayTileProps {
  photo: Photo;
  size: number;
  isSelected: boolean;
  onToggle(): void;
  onPreview(): void;
}

export function TrayTile({ photo, size, isSelected, onToggle, onPreview }: TrayTileProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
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
        overlay={
          <View style={[styles.mark, isSelected && styles.selectedMark]}>
            {isSelected && <Check size={16} color={colours.onAccent} />}
          </View>
        }
      />
      <Touchable aria-label={`Preview photo ${takenText}`} onPress={onPreview} style={styles.preview}>
        <PhotoBadge icon={Maximize2} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  mark: {
    position: 'absolute',
    top: spacing.xs + 1,
    right: spacing.xs + 1,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.onMedia,
    backgroundColor: colours.scrim,
  },
  selectedMark: { backgroundColor: colours.accent },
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
}));
