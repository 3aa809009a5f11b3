import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PHOTO_TAG_NAMES, PHOTO_TAGS } from '@/domain/photos/photo-tags';
import type { PhotoTag } from '@/domain/records';
import { sizes, spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

interface PhotoTagChipsProps {
  /** The role of each chip. */
  role: 'radio' | 'checkbox';
  selectedTags: readonly PhotoTag[];
  onPress(tag: PhotoTag): void;
}

/** One row of every tag. It extends over the parent's screen margins, and scrolls when it does not fit. */
export function PhotoTagChips({ role, selectedTags, onPress }: PhotoTagChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label="Tags"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {PHOTO_TAGS.map((tag) => (
        <Chip
          key={tag}
          label={PHOTO_TAG_NAMES[tag]}
          role={role}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onPress(tag)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -sizes.screenMargin },
  row: { flexGrow: 1, gap: 6, paddingHorizontal: sizes.screenMargin },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
