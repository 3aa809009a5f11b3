import { Canvas, createPicture, Group, Path, Picture, useImage, useTypeface } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { buildMarkupShapes, buildPathData, getMarkupSize, LINE_WIDTH } from '@/domain/photos/markup-shapes';
import { fitRectangle, type Point } from '@/domain/photos/photo-geometry';
import type { ImageSize } from '@/domain/photos/photos';
import type { Photo, Stroke } from '@/domain/records';
import { useDevice } from '@/queries/device-context';
import { formatCount } from '@/shared/format';
import { drawMarkup, drawUprightImage } from '@/shared/photo-drawing';
import { markupColours, spacing } from '@/shared/theme';
import { useZoom, ZoomButton } from '@/shared/zoom';
import { useDrawGestures } from './use-draw-gestures';

interface MarkupCanvasProps {
  photo: Photo;
  uri: string;
  frame: ImageSize;
  strokes: Stroke[];
  tool: Stroke['tool'];
  colour: Stroke['colour'];
  /** Receives points in markup units. */
  onDraw(points: Point[]): void;
}

export function MarkupCanvas({ photo, uri, frame, strokes, tool, colour, onDraw }: MarkupCanvasProps): ReactElement {
  const image = useImage(uri);
  const typeface = useTypeface(useDevice().fonts.getSemiboldUri());
  const markupSize = getMarkupSize(photo);
  const bounds = { frame, content: fitRectangle(markupSize, frame, 'contain') };
  const zoom = useZoom(bounds);
  const { gesture, livePoints } = useDrawGestures({ tool, zoom, bounds, markupSize, onDraw });

  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        if (image) drawUprightImage(canvas, image, photo);
        drawMarkup(canvas, buildMarkupShapes({ ...photo, markup: strokes }), typeface);
      }),
    [image, photo, strokes, typeface],
  );

  const { scale, translateX, translateY } = zoom;
  const pointsPerUnit = bounds.content.width / markupSize.width;
  const transform = useDerivedValue(() => [
    { translateX: frame.width / 2 + translateX.value },
    { translateY: frame.height / 2 + translateY.value },
    { scale: scale.value * pointsPerUnit },
    { translateX: -markupSize.width / 2 },
    { translateY: -markupSize.height / 2 },
  ]);
  const livePathData = useDerivedValue(() => buildPathData(tool, livePoints.value));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Drawing area, ${formatCount(strokes.length, 'mark')}`}
          collapsable={false}
          style={frame}
        >
          <Canvas style={frame}>
            <Group transform={transform}>
              <Picture picture={picture} />
              <Path
                path={livePathData}
                color={markupColours[colour]}
                style="stroke"
                strokeWidth={LINE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
              />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      <ZoomButton zoom={zoom} style={styles.zoom} />
    </>
  );
}

const styles = StyleSheet.create({ zoom: { top: spacing.lg, right: spacing.sm } });
