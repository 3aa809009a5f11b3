import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HOOF_NAMES, type Hoof } from '@/domain/horses/hooves';
import { findShoe, isShod } from '@/domain/horses/shoes';
import type { Photo, Visit } from '@/domain/records';
import { joinCountsToNouns } from '@/shared/format';
import { createThemedStyles, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { Button, Horseshoe, Text } from '@/shared/ui';
import { PhotoGrid } from './PhotoGrid';
import { describeHoofWork } from './visit-text';

interface VisitHoofSectionProps {
  visit: Visit;
  hoof: Hoof;
  /** Every photo of the visit. */
  photos: readonly Photo[];
}

/** Renders nothing when the visit has no work, shoe or photo for `hoof`. */
export function VisitHoofSection({ visit, hoof, photos }: VisitHoofSectionProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const hoofPhotos = photos.filter(({ section }) => section === hoof);
  const workText = describeHoofWork(visit, hoof);
  const shoe = findShoe(visit.shoesUsed, hoof);
  if (!workText && hoofPhotos.length === 0) return null;
  return (
    <View role="group" aria-label={HOOF_NAMES[hoof]} style={styles.section}>
      <View style={[styles.titleRow, isLargeText && styles.wrappingRow]}>
        <Horseshoe color={shoe && isShod(shoe.type) ? colours.accent : colours.border} />
        <View style={[styles.lines, isLargeText && styles.wideLines]}>
          <Text role="heading" variant="bodyStrong">
            {HOOF_NAMES[hoof]}
          </Text>
          {!!workText && (
            <Text variant="secondary" tone="secondary">
              {joinCountsToNouns(workText)}
            </Text>
          )}
          {!!shoe?.notes && <Text variant="secondary">{shoe.notes}</Text>}
        </View>
        {hoofPhotos.length > 0 && (
          <Button
            label="Over time"
            aria-label={`${HOOF_NAMES[hoof]} over time`}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('HoofGallery', { horseId: visit.horseId, hoof })}
          />
        )}
      </View>
      <PhotoGrid photos={hoofPhotos} viewerPhotos={photos} columnCount={3} isHoofKnown />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  section: { gap: spacing.sm, paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colours.divider },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  lines: { flex: 1 },
  wideLines: { minWidth: '70%' },
}));
