import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { PHOTO_TAG_NAMES, PHOTO_TAGS } from '@/domain/photos/photo-tags';
import type { Stroke } from '@/domain/records';
import { createThemedStyles, markupColours, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '@/shared/theme';
import { Chip, IconButton, MaxFontScaleContext, Touchable, type Icon, type Option } from '@/shared/ui';
import type { MarkupDraft } from './use-markup-draft';

const TOOLS: (Option<Stroke['tool']> & { icon: Icon })[] = [
  { value: 'pen', label: 'Pen', icon: PenLine },
  { value: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { value: 'circle', label: 'Circle', icon: Circle },
  { value: 'text', label: 'Text label', icon: Type },
];
const COLOURS: Option<Stroke['colour']>[] = [
  { value: 'red', label: 'Red' },
  { value: 'yellow', label: 'Yellow' },
  { value: 'white', label: 'White' },
];

interface MarkupToolbarProps {
  draft: MarkupDraft;
  tool: Stroke['tool'];
  colour: Stroke['colour'];
  onToolChange(tool: Stroke['tool']): void;
  onColourChange(colour: Stroke['colour']): void;
}

export function MarkupToolbar({ draft, tool, colour, onToolChange, onColourChange }: MarkupToolbarProps): ReactElement {
  const styles = useStyles();
  const buttonProps = { variant: 'filled', tone: 'textPrimary', style: styles.tool } as const;
  return (
    <View style={styles.toolbar}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <ScrollView
          horizontal
          role="group"
          aria-label="Tags"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.row, styles.tags]}
        >
          {PHOTO_TAGS.map((tag) => (
            <Chip
              key={tag}
              label={PHOTO_TAG_NAMES[tag]}
              role="checkbox"
              isSelected={draft.tags.includes(tag)}
              onPress={() => draft.toggleTag(tag)}
              style={styles.tag}
            />
          ))}
        </ScrollView>
      </MaxFontScaleContext>
      <View style={styles.row}>
        {TOOLS.map(({ value, label, icon }) => (
          <IconButton
            {...buttonProps}
            key={value}
            label={label}
            icon={icon}
            isSelected={value === tool}
            onPress={() => onToolChange(value)}
          />
        ))}
        <IconButton {...buttonProps} label="Undo" icon={Undo2} isDisabled={!draft.canUndo} onPress={draft.undoChange} />
        <IconButton
          {...buttonProps}
          label="Clear"
          icon={Eraser}
          isDisabled={draft.strokes.length === 0}
          onPress={draft.clearStrokes}
        />
      </View>
      <View role="radiogroup" aria-label="Colour" style={[styles.row, styles.colours]}>
        {COLOURS.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === colour}
            onPress={() => onColourChange(value)}
            style={[styles.swatchRing, value === colour && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: markupColours[value] }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  toolbar: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: sizes.screenMargin },
  tags: { flexGrow: 1 },
  tag: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tool: { flex: 1, width: 'auto' },
  colours: { justifyContent: 'center', gap: spacing.md },
  swatchRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  selectedRing: { borderColor: colours.onMedia },
  swatch: { flex: 1, borderRadius: radius.round },
}));
