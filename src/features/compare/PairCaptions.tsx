import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOF_VIEW_NAMES } from '@/domain/horses/hooves';
import type { DatedPhoto, PhotoPair } from '@/domain/photos/photo-comparison';
import { formatTagNames } from '@/domain/photos/photo-tags';
import { joinDetails, useFormatter } from '@/shared/format';
import { PhotoThumbnail } from '@/shared/photos';
import { sizes, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { ClampedText, OptionSheet, Text, Touchable } from '@/shared/ui';
import { PANE_GAP } from './pair-layout';

const MAX_NOTE_LINE_COUNT = 4;
const MIN_SEARCHABLE_COUNT = 12;

export interface PairChoiceProps {
  /** Oldest first. */
  history: DatedPhoto[];
  pair: PhotoPair;
  onChoose(photoIds: string[]): void;
}

interface CaptionProps extends Omit<PairChoiceProps, 'pair'> {
  sideName: string;
  shown: DatedPhoto;
  /** The photo on the other side, which stays. */
  kept: DatedPhoto;
}

function Caption({ sideName, shown, kept, history, onChoose }: CaptionProps): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const { formatShortDateWithYear, formatLongDateWithYear, formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const dateText = formatShortDateWithYear(shown.date);
  const { visitId } = shown.photo;
  const choices = history.filter((entry) => entry !== kept).reverse();
  return (
    <View style={!isLargeText && styles.halfWidth}>
      <Touchable aria-label={`${sideName}, ${dateText}`} onPress={() => setSheetOpen(true)} style={styles.date}>
        <Text variant="bodyStrong" style={styles.dateText}>
          {dateText}
        </Text>
        <ChevronDown size={18} color={colours.textPrimary} />
      </Touchable>
      <Touchable
        role="link"
        accessibilityHint="Opens the visit"
        onPress={() => visitId && navigation.navigate('VisitDetail', { visitId })}
        style={styles.notes}
      >
        <ClampedText variant="secondary" tone="secondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
          {shown.notes.trim() || 'No notes'}
        </ClampedText>
      </Touchable>
      <OptionSheet
        isOpen={isSheetOpen}
        title={sideName}
        searchPlaceholder={choices.length >= MIN_SEARCHABLE_COUNT ? 'Search dates and tags' : undefined}
        options={choices.map(({ photo, date }) => ({
          value: photo.id,
          label: formatLongDateWithYear(date),
          description: joinDetails([
            formatTime(photo.takenAt),
            photo.hoofView && HOOF_VIEW_NAMES[photo.hoofView],
            formatTagNames(photo.tags),
          ]),
          leading: (
            <View aria-hidden>
              <PhotoThumbnail photo={photo} size={sizes.touchTarget} hasBadges={false} />
            </View>
          ),
        }))}
        value={shown.photo.id}
        onSelect={(photoId) => onChoose([photoId, kept.photo.id])}
        onClose={() => setSheetOpen(false)}
      />
    </View>
  );
}

export function PairCaptions({ pair: { earlier, later }, ...choiceProps }: PairChoiceProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Caption {...choiceProps} sideName="Earlier date" shown={earlier} kept={later} />
      <Caption {...choiceProps} sideName="Later date" shown={later} kept={earlier} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: PANE_GAP },
  column: { gap: spacing.md },
  halfWidth: { flex: 1, paddingRight: spacing.sm },
  date: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    paddingTop: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  notes: { minHeight: sizes.touchTarget },
  dateText: { flexShrink: 1 },
});
