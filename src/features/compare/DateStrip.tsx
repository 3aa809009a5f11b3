import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeApart, selectFromStrip, type DatedPhoto } from '@/domain/photos/photo-comparison';
import { useFormatter } from '@/shared/format';
import { PhotoThumbnail } from '@/shared/photos';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '@/shared/theme';
import { LiveText, Text, VirtualList } from '@/shared/ui';
import type { PairChoiceProps } from './PairCaptions';

const THUMBNAIL_SIZE = 85;
const CELL_GAP = 6;

/** Opens at its newest end. */
export function DateStrip({ history, pair, onChoose }: PairChoiceProps): ReactElement {
  const styles = useStyles();
  const { formatShortDateWithYear } = useFormatter();

  function renderCell({ item }: { item: DatedPhoto }): ReactElement {
    const isSelected = item === pair.earlier || item === pair.later;
    const dateText = formatShortDateWithYear(item.date);
    return (
      <View style={styles.cell}>
        <PhotoThumbnail
          photo={item.photo}
          size={THUMBNAIL_SIZE}
          label={dateText}
          role="checkbox"
          aria-checked={isSelected}
          hasBadges={false}
          overlay={isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
          onPress={() => onChoose(selectFromStrip(history, pair, item.photo.id))}
        />
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          aria-hidden
          variant={isSelected ? 'captionStrong' : 'caption'}
          tone={isSelected ? 'accent' : 'secondary'}
          align="center"
        >
          {dateText}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.strip}>
      <LiveText role="heading" variant="section">
        {formatTimeApart(pair)}
      </LiveText>
      <View style={styles.list}>
        <VirtualList
          horizontal
          data={history}
          extraData={pair}
          initialScrollIndex={history.length - 1}
          keyExtractor={({ photo }) => photo.id}
          renderItem={renderCell}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  strip: { gap: spacing.sm },
  list: { marginHorizontal: -sizes.screenMargin },
  listContent: { paddingHorizontal: sizes.screenMargin - CELL_GAP / 2 },
  cell: { width: THUMBNAIL_SIZE + CELL_GAP, alignItems: 'center', gap: spacing.xs },
  selection: { borderWidth: 3, borderColor: colours.accent, borderRadius: radius.photo },
}));
