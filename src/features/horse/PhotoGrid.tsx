import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Photo } from '@/domain/records';
import { PhotoThumbnail, type PhotoThumbnailProps } from '@/shared/photos';
import { createThemedStyles, radius, sizes } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

const GAP = 6;

interface PhotoGridProps extends Pick<PhotoThumbnailProps, 'isHoofKnown'> {
  photos: readonly Photo[];
  /** The photos that the viewer swipes through. Defaults to `photos`. */
  viewerPhotos?: readonly Photo[];
  columnCount: number;
  /** Width taken from the row in addition to the screen margins. */
  indent?: number;
  /** Keeps to one row, whose last cell counts the photos that do not fit. */
  isSingleRow?: boolean;
}

export function PhotoGrid({
  photos,
  viewerPhotos = photos,
  columnCount,
  indent = 0,
  isSingleRow = false,
  isHoofKnown,
}: PhotoGridProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const rowWidth = useWindowDimensions().width - 2 * sizes.screenMargin - indent;
  const size = Math.floor((rowWidth - GAP * (columnCount - 1)) / columnCount);
  if (photos.length === 0) return null;

  const shownPhotos = isSingleRow && photos.length > columnCount ? photos.slice(0, columnCount - 1) : photos;
  const [firstHiddenPhoto] = photos.slice(shownPhotos.length);
  const hiddenCount = photos.length - shownPhotos.length;
  const openViewer = ({ id }: Photo) =>
    navigation.navigate('PhotoViewer', { photoIds: viewerPhotos.map((photo) => photo.id), initialPhotoId: id });

  return (
    <View style={styles.grid}>
      {shownPhotos.map((photo, index) => (
        // Index keys let a recycled list row reuse its thumbnails.
        <PhotoThumbnail
          key={index}
          photo={photo}
          size={size}
          isHoofKnown={isHoofKnown}
          onPress={() => openViewer(photo)}
        />
      ))}
      {firstHiddenPhoto && (
        <Touchable
          aria-label={`${hiddenCount} more photos`}
          onPress={() => openViewer(firstHiddenPhoto)}
          style={[styles.overflow, { width: size, height: size }]}
        >
          <Text variant="section" tone="secondary">
            +{hiddenCount}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: colours.surface,
  },
}));
