import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stop } from '@/domain/stops';
import { getInitials, useFormatter } from '@/shared/format';
import { getClientColour, spacing, useTheme } from '@/shared/theme';
import { Text, type Icon } from '@/shared/ui';
import { BLOCK_RADIUS, getBlockColours } from './block-appearance';
import { listNarrowLines, listWideLines, type BlockLines } from './block-text';

const STATUS_ICONS = { done: Check, cancelled: Ban, noShow: UserX };
const MIN_WIDE_WIDTH = 100;
/** A narrower block shows only an initial. */
const MIN_NAME_WIDTH = 22;
const LAYOUTS = {
  narrow: { fontSize: 11, titleFontSize: 11.5, lineHeight: 13, paddingLeft: 2, paddingVertical: 2, iconSize: 11 },
  wide: { fontSize: 13, titleFontSize: 14, lineHeight: 17, paddingLeft: 8, paddingVertical: 1.5, iconSize: 14 },
};

interface BlockFaceProps {
  stop: Stop;
  width: number;
  height: number;
  fontScale: number;
}

function getIcon({ appointment: { status }, horses }: Stop): Icon | null {
  if (status !== 'booked') return STATUS_ICONS[status];
  return horses.some(({ handlingWarning }) => handlingWarning) ? TriangleAlert : null;
}

/** Draws an appointment with as much text as fits in `width` and `height`. */
export function BlockFace({ stop, width, height, fontScale }: BlockFaceProps): ReactElement {
  const formatter = useFormatter();
  const { status } = stop.appointment;
  const colours = getBlockColours(status, getClientColour(stop.client.id), useTheme().colours);
  const isWide = width >= MIN_WIDE_WIDTH;
  const { fontSize, titleFontSize, lineHeight, paddingLeft, paddingVertical, iconSize } =
    LAYOUTS[isWide ? 'wide' : 'narrow'];
  const lineCount = Math.max(Math.floor((height - 2 * paddingVertical - 2) / (lineHeight * fontScale)), 1);
  const BlockIcon = getIcon(stop);
  const icon = BlockIcon && <BlockIcon size={iconSize * fontScale} color={colours.text} strokeWidth={2.5} />;
  const hasIconLine = !!icon && !isWide && lineCount > 1;

  function listLines(): BlockLines {
    if (isWide) return listWideLines(stop, lineCount, formatter);
    const lines = listNarrowLines(stop, lineCount - Number(hasIconLine));
    return width < MIN_NAME_WIDTH ? [getInitials(lines[0], 1)] : lines;
  }

  const [title, ...details] = listLines();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: fontScale };
  const textStyle = [{ color: colours.text, lineHeight }, !isWide && styles.clippedText];
  return (
    <View
      style={[
        styles.face,
        { width, height, paddingLeft, backgroundColor: colours.background, borderColor: colours.border },
        isWide && styles.wideFace,
        lineCount === 1 ? styles.singleLine : { paddingVertical },
      ]}
    >
      <View style={styles.titleRow}>
        {!hasIconLine && icon && <View>{icon}</View>}
        <Text
          {...textProps}
          weight="semibold"
          style={[styles.title, textStyle, { fontSize: titleFontSize }, status === 'cancelled' && styles.cancelled]}
        >
          {title}
        </Text>
      </View>
      {details.map((detail, index) => (
        <Text {...textProps} key={index} style={[textStyle, { fontSize }]}>
          {detail}
        </Text>
      ))}
      {hasIconLine && <View style={styles.iconLine}>{icon}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: BLOCK_RADIUS, borderWidth: 1, overflow: 'hidden' },
  wideFace: { paddingRight: spacing.sm },
  singleLine: { justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { flexShrink: 1 },
  // An ellipsis would take a third of a week's column, so the text overflows and the face clips it.
  clippedText: { minWidth: 2 * MIN_WIDE_WIDTH, letterSpacing: -0.2 },
  cancelled: { textDecorationLine: 'line-through' },
  iconLine: { marginTop: 'auto' },
});
