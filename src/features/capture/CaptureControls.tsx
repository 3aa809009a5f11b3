import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HOOVES, type Hoof } from '@/domain/horses/hooves';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { PhotoBadge, PhotoThumbnail } from '@/shared/photos';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '@/shared/theme';
import { ChipGroup, IconButton, MaxFontScaleContext, Text, Touchable } from '@/shared/ui';

const SHUTTER_SIZE = 84;
const THUMBNAIL_SIZE = 56;
const HOOF_OPTIONS = (['Any', ...HOOVES] as const).map((hoof) => ({ value: hoof, label: hoof }));

interface CaptureControlsProps {
  hoof: Hoof | null;
  photoIds: readonly string[];
  isReady: boolean;
  onHoofChange(hoof: Hoof | null): void;
  onShutter(): void;
  onReview(): void;
  onAddFromLibrary(): void;
  onDone(): void;
}

function LastPhoto({ photoIds, onReview }: Pick<CaptureControlsProps, 'photoIds' | 'onReview'>): ReactElement | null {
  const styles = useStyles();
  const { data: photo } = useStoreQuery(recordQueries.byId('photo', photoIds.at(-1) ?? ''), {
    keepsPreviousValue: true,
  });
  if (!photo) return null;
  return (
    <PhotoThumbnail
      photo={photo}
      size={THUMBNAIL_SIZE}
      label={`Review ${formatCount(photoIds.length, 'photo')}`}
      hasBadges={false}
      onPress={onReview}
      overlay={<PhotoBadge label={String(photoIds.length)} style={styles.count} />}
    />
  );
}

export function CaptureControls(props: CaptureControlsProps): ReactElement {
  const { hoof, photoIds, isReady, onHoofChange, onShutter, onReview, onAddFromLibrary, onDone } = props;
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.controls}>
        <ChipGroup
          label="Hoof"
          isLabelHidden
          options={HOOF_OPTIONS}
          columnCount={HOOF_OPTIONS.length}
          value={hoof ?? 'Any'}
          onSelect={(value) => onHoofChange(value === 'Any' ? null : value)}
        />
        <View style={styles.row}>
          <View style={styles.side}>
            {photoIds.length > 0 ? (
              <LastPhoto photoIds={photoIds} onReview={onReview} />
            ) : (
              <IconButton
                label="Add from library"
                icon={ImagePlus}
                variant="filled"
                tone="textPrimary"
                onPress={onAddFromLibrary}
                style={styles.libraryButton}
              />
            )}
          </View>
          <Touchable aria-label="Take photo" isDisabled={!isReady} onPress={onShutter} style={styles.shutter}>
            <View style={styles.shutterFace} />
          </Touchable>
          <View style={[styles.side, styles.endSide]}>
            <Touchable onPress={onDone} style={styles.done}>
              <Text variant="section" tone="onMedia">
                Done
              </Text>
            </Touchable>
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  controls: { gap: spacing.xl, paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'flex-start' },
  endSide: { alignItems: 'flex-end' },
  libraryButton: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  count: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colours.onMedia,
  },
  shutterFace: { flex: 1, borderRadius: radius.round, backgroundColor: colours.onMedia },
  done: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
