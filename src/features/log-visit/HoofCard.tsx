import Camera from 'lucide-react-native/icons/camera';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HOOF_NAMES, type Hoof } from '@/domain/horses/hooves';
import { formatShoe } from '@/domain/horses/shoes';
import type { HoofWork, Shoe } from '@/domain/records';
import { HOOF_WORK_NAMES } from '@/domain/visits/visit-work';
import { joinCountsToNouns } from '@/shared/format';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Card, Text, Touchable } from '@/shared/ui';

export const HOOF_THUMBNAIL_SIZE = sizes.touchTarget;

interface HoofCardProps {
  hoof: Hoof;
  work: HoofWork;
  shoe: Shoe | null;
  onChooseWork(): void;
  onTakePhoto(): void;
  /** The hoof's thumbnails. */
  children: ReactNode;
}

export function HoofCard({ hoof, work, shoe, onChooseWork, onTakePhoto, children }: HoofCardProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const hoofName = HOOF_NAMES[hoof];
  return (
    <Card aria-label={hoofName} style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">{hoof}</Text>
        <Touchable
          aria-label={`${hoofName} work, ${HOOF_WORK_NAMES[work]}`}
          onPress={onChooseWork}
          style={styles.workTarget}
        >
          <View style={styles.work}>
            <Text variant="captionStrong" tone={work === 'none' ? 'secondary' : 'primary'}>
              {HOOF_WORK_NAMES[work]}
            </Text>
            <ChevronDown size={sizes.smallIcon} color={colours.textPrimary} />
          </View>
        </Touchable>
      </View>
      <Text variant="secondary" tone="secondary" style={styles.shoe}>
        {shoe ? joinCountsToNouns(formatShoe(shoe)) : 'No shoe set'}
      </Text>
      <View style={styles.photos}>
        {children}
        <Touchable
          aria-label={`Take a photo of the ${hoofName.toLowerCase()}`}
          onPress={onTakePhoto}
          style={styles.camera}
        >
          <Camera size={20} color={colours.accent} />
        </Touchable>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: { flexGrow: 1, paddingHorizontal: 10, paddingTop: spacing.xxs, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  workTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  work: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colours.background,
  },
  shoe: { paddingBottom: spacing.sm },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  camera: {
    width: HOOF_THUMBNAIL_SIZE,
    height: HOOF_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.border,
  },
}));
