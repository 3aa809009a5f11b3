import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { buildMarkupShapes, LINE_WIDTH, OUTLINE_WIDTH_RATIO } from '@/domain/photos/markup-shapes';
import type { Photo } from '@/domain/records';
import { fonts, markupColours } from '@/shared/theme';
import { MARKUP_LABEL_BACKGROUND, MARKUP_OUTLINE_COLOUR } from './markup-colours';

/** In points, so that a line is still visible on a thumbnail. */
const MIN_DISPLAYED_LINE_WIDTH = 1.5;

interface MarkupOverlayProps {
  photo: Photo;
  /** The displayed size of the upright photo. */
  width: number;
  height: number;
}

export const MarkupOverlay = memo(function MarkupOverlay({ photo, width, height }: MarkupOverlayProps): ReactElement {
  const { size, lines, labels } = buildMarkupShapes(photo);
  const lineWidth = Math.max(LINE_WIDTH, (MIN_DISPLAYED_LINE_WIDTH * size.width) / width);
  return (
    <Svg
      testID="markup-overlay"
      width={width}
      height={height}
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={styles.overlay}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {lines.map(({ pathData, colour }, index) => (
          <Fragment key={index}>
            <Path d={pathData} stroke={MARKUP_OUTLINE_COLOUR} strokeWidth={lineWidth * OUTLINE_WIDTH_RATIO} />
            <Path d={pathData} stroke={markupColours[colour]} strokeWidth={lineWidth} />
          </Fragment>
        ))}
      </G>
      {labels.map(({ box, cornerRadius, anchor, fontSize, colour, text }, index) => (
        <Fragment key={index}>
          <Rect {...box} rx={cornerRadius} fill={MARKUP_LABEL_BACKGROUND} />
          <Text
            {...anchor}
            fontFamily={fonts.semibold}
            fontSize={fontSize}
            textAnchor="middle"
            fill={markupColours[colour]}
          >
            {text}
          </Text>
        </Fragment>
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
