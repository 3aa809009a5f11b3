import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stroke } from '@/domain/records';
import { PhotoTagChips } from '@/shared/photos';
import { createThemedStyles, markupColours, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '@/shared/theme';
import { IconButton, MaxFontScaleContext, Touchable, type Icon, type Option } from '@/shared/ui';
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
  /** False while the photo is not shown, which disables the tools and colours. */
  canDraw: boolean;
  tool: Stroke['tool'];
  colour: Stroke['colour'];
  onToolChange(tool: Stroke['tool']): void;
  onColourChange(colour: Stroke['colour']): void;
}

export function MarkupToolbar({
  draft,
  canDraw,
  tool,
  colour,
  onToolChange,
  onColourChange,
}: MarkupToolbarProps): ReactElement {
  const styles = useStyles();
  const buttonProps = { variant: 'filled', tone: 'textPrimary', style: styles.tool } as const;
  return (
    <View style={styles.toolbar}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <PhotoTagChips role="checkbox" selectedTags={draft.tags} onPress={draft.toggleTag} />
      </MaxFontScaleContext>
      <View style={styles.row}>
        {TOOLS.map(({ value, label, icon }) => (
          <IconButton
            {...buttonProps}
            key={value}
            label={label}
            icon={icon}
            isSelected={value === tool}
            isDisabled={!canDraw}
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
            isDisabled={!canDraw}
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
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: { flexDirection: 'row', gap: 6 },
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
