import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PHOTO_TAG_NAMES } from '@/domain/photo-tags';
import { describeSection } from '@/domain/photos';
import { useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Badge, Text } from '@/shared/ui';
import type { PhotoDetails } from '@/storage/photo-viewer';

interface PhotoCaptionProps {
  details: PhotoDetails;
  index: number;
  photoCount: number;
}

/** Has the same height for every photo, so that the pager's frame does not change during a swipe. */
export function PhotoCaption({ details: { photo, visitDate }, index, photoCount }: PhotoCaptionProps): ReactElement {
  const { formatDateTime, formatLongDateWithYear } = useFormatter();
  return (
    <View>
      <View style={styles.row}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.date}>
          {visitDate ? formatLongDateWithYear(visitDate) : formatDateTime(photo.takenAt)}
        </Text>
        {photoCount > 1 && (
          <Text variant="secondary" tone="secondary" isTabular aria-live="polite">
            {`${index + 1} of ${photoCount}`}
          </Text>
        )}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        <Text variant="secondary" tone="secondary" style={styles.section}>
          {describeSection(photo) ?? 'No hoof section'}
        </Text>
        {photo.tags.map((tag) => (
          <Badge key={tag} label={PHOTO_TAG_NAMES[tag]} tone="warning" style={styles.tag} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  section: { paddingVertical: spacing.xs },
  tag: { alignSelf: 'center' },
});
