import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { ImageSize } from '@/domain/photos/photos';

/** Fills the free space of a column, and renders `children` once it knows its size. */
export function MeasuredFrame({ children }: { children(frame: ImageSize): ReactNode }): ReactElement {
  const [frame, setFrame] = useState<ImageSize | null>(null);

  function updateFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setFrame({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="measured-frame" onLayout={updateFrame} style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>{frame && children(frame)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
