import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { Stop } from '@/domain/appointments/stops';
import { getInitials, useFormatter } from '@/shared/format';
import { getClientColour, spacing, useTheme } from '@/shared/theme';
import { Text, type Icon } from '@/shared/ui';
import { BLOCK_RADIUS, getBlockColours } from './block-appearance';
import { listNarrowLines, listWideLines, type BlockLines } from './block-text';

const STATUS_ICONS = { done: Check, cancelled: Ban, noShow: UserX };
const MIN_WIDE_WIDTH = 100;
/** A narrower block shows only an initial. */
const MIN_NAME_WIDTH = 22;
/** A narrower block marks a pending change with the clock icon alone. */
const MIN_PENDING_LABEL_WIDTH = 240;
const MIN_FONT_SIZE = 10;
/** The average for Inter in a capitalised name. */
const CHARACTER_WIDTH_EM = 0.61;
const LAYOUTS = {
  narrow: { fontSize: 11, titleFontSize: 11.5, lineHeight: 13, paddingLeft: 2, paddingTop: 2, iconSize: 11 },
  wide: { fontSize: 13, titleFontSize: 14, lineHeight: 17, paddingLeft: 8, paddingTop: 3, iconSize: 14 },
};

interface BlockFaceProps {
  stop: Stop;
  width: number;
  height: number;
  fontScale: number;
  /** Puts the start time above the name in a narrow block, as a wide one always shows it. */
  hasStartTime?: boolean;
  isPending?: boolean;
}

function getIcon({ appointment: { status }, horses }: Stop): Icon | null {
  if (status !== 'booked') return STATUS_ICONS[status];
  return horses.some(({ handlingWarning }) => handlingWarning) ? TriangleAlert : null;
}

/** Shrinks a long name a little before it is truncated. `width` is in unscaled points. */
function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return clamp(width / (text.length * CHARACTER_WIDTH_EM), MIN_FONT_SIZE, maxFontSize);
}

/** Draws an appointment with as much text as fits in `width` and `height`. */
export function BlockFace({
  stop,
  width,
  height,
  fontScale,
  hasStartTime,
  isPending = false,
}: BlockFaceProps): ReactElement {
  const formatter = useFormatter();
  const { status } = stop.appointment;
  const colours = getBlockColours(status, getClientColour(stop.client.id), useTheme().colours);
  const isInitialOnly = width < MIN_NAME_WIDTH;
  const isWide = width >= MIN_WIDE_WIDTH;
  const { fontSize, titleFontSize, lineHeight, paddingLeft, paddingTop, iconSize } =
    LAYOUTS[isWide ? 'wide' : 'narrow'];
  const lineCount = Math.max(Math.floor((height - paddingTop - 2) / (lineHeight * fontScale)), 1);
  const BlockIcon = getIcon(stop);
  const iconProps = { size: iconSize * fontScale, color: colours.text, strokeWidth: 2.5 };
  const icon = BlockIcon && <BlockIcon {...iconProps} />;
  const pendingIcon = isPending && <Clock {...iconProps} />;
  const hasIconLine = (!!icon || isPending) && !isWide && lineCount > 1;
  const inlineIconStyle = [styles.inlineIcon, { height: lineHeight * fontScale }];
  const isIconOnly = !!icon && isInitialOnly && lineCount === 1;

  function listLines(): BlockLines {
    if (isWide) return listWideLines(stop, lineCount, formatter);
    const lines = listNarrowLines(stop, lineCount - Number(hasIconLine));
    if (hasStartTime) {
      const time = formatter.formatTime(stop.appointment.start);
      return lineCount === 1 ? [time] : [time, lines[0]];
    }
    return isInitialOnly ? [getInitials(lines[0], 1)] : lines;
  }

  const [title, ...details] = listLines();
  const linesPerText = isWide ? Math.floor(lineCount / (details.length + 1)) : 1;
  const textProps = { numberOfLines: linesPerText, maxFontSizeMultiplier: fontScale };
  const textWidth = (width - paddingLeft - 2) / fontScale;
  const getFontSize = (text: string, maxFontSize: number) =>
    isWide ? maxFontSize : fitFontSize(text, textWidth, maxFontSize);
  const textStyle = [{ color: colours.text, lineHeight }, !isWide && styles.narrowText];
  return (
    <View
      style={[
        styles.face,
        { width, height, paddingLeft, backgroundColor: colours.background, borderColor: colours.border },
        isWide && styles.wideFace,
        isInitialOnly && styles.initialFace,
        status === 'noShow' && styles.noShowFace,
        lineCount === 1 ? styles.singleLine : { paddingTop },
      ]}
    >
      <View style={styles.titleRow}>
        {!hasIconLine && icon && <View style={inlineIconStyle}>{icon}</View>}
        {!isIconOnly && (
          <Text
            {...textProps}
            weight="semibold"
            style={[
              styles.title,
              textStyle,
              { fontSize: getFontSize(title, titleFontSize) },
              status === 'cancelled' && styles.cancelled,
            ]}
          >
            {title}
          </Text>
        )}
        {isWide && isPending && (
          <View style={[inlineIconStyle, styles.pendingMark]}>
            {pendingIcon}
            {width >= MIN_PENDING_LABEL_WIDTH * fontScale && (
              <Text {...textProps} style={[textStyle, { fontSize }]}>
                Pending
              </Text>
            )}
          </View>
        )}
      </View>
      {details.map((detail, index) => (
        <Text {...textProps} key={index} style={[textStyle, { fontSize: getFontSize(detail, fontSize) }]}>
          {detail}
        </Text>
      ))}
      {hasIconLine && (
        <View style={styles.iconLine}>
          {icon}
          {pendingIcon}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: BLOCK_RADIUS, borderWidth: 1, overflow: 'hidden' },
  wideFace: { paddingRight: spacing.sm },
  initialFace: { alignItems: 'center', paddingLeft: 0 },
  noShowFace: { borderStyle: 'dashed' },
  singleLine: { justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 3 },
  inlineIcon: { flexDirection: 'row', alignItems: 'center' },
  pendingMark: { marginLeft: 'auto', gap: 3 },
  title: { flexShrink: 1 },
  narrowText: { letterSpacing: -0.25 },
  cancelled: { textDecorationLine: 'line-through' },
  iconLine: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, marginTop: 'auto', paddingBottom: spacing.xxs },
});
