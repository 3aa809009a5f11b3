import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeSection } from '@/domain/photos/photos';
import { useFormatter } from '@/shared/format';
import { PhotoTagBadge } from '@/shared/photos';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { IconButton, LiveText, Text } from '@/shared/ui';
import type { PhotoDetails } from '@/storage/photos/photo-viewer';

interface PageButtonsProps {
  index: number;
  photoCount: number;
  onIndexChange(index: number): void;
}

function PageButtons({ index, photoCount, onIndexChange }: PageButtonsProps): ReactElement {
  return (
    <View style={styles.pageButtons}>
      <IconButton
        label="Previous photo"
        icon={ChevronLeft}
        tone="textPrimary"
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <LiveText
        variant="secondary"
        tone="secondary"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {`${index + 1} of ${photoCount}`}
      </LiveText>
      <IconButton
        label="Next photo"
        icon={ChevronRight}
        tone="textPrimary"
        isDisabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

/** Has the same height for every photo, so that the pager's frame does not change during a swipe. */
export function PhotoCaption({ details, ...pageProps }: PageButtonsProps & { details: PhotoDetails }): ReactElement {
  const { photo, visitDate } = details;
  const { formatDateTime, formatShortDateWithYear } = useFormatter();
  return (
    <View style={styles.caption}>
      <View style={styles.dateRow}>
        <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.date}>
          {visitDate ? formatShortDateWithYear(visitDate) : formatDateTime(photo.takenAt)}
        </Text>
        {pageProps.photoCount > 1 && <PageButtons {...pageProps} />}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.detailsScroll}
        contentContainerStyle={styles.details}
      >
        <Text variant="secondary" tone="secondary" style={styles.section}>
          {describeSection(photo) ?? 'No hoof section'}
        </Text>
        {photo.tags.map((tag) => (
          <PhotoTagBadge key={tag} tag={tag} style={styles.tag} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  dateRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
  pageButtons: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  count: { marginHorizontal: -spacing.xs },
  detailsScroll: { marginTop: -spacing.xs, marginHorizontal: -sizes.screenMargin },
  details: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  section: { paddingVertical: spacing.xs },
  tag: { alignSelf: 'center' },
});
