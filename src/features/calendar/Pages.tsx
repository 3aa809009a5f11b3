import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Pager } from './use-pager';

interface PagesProps {
  pager: Pager;
  /** Must give the container a height, which every page fills. */
  style: StyleProp<ViewStyle>;
  renderPage(periodIndex: number): ReactNode;
}

/** Renders the current period and, once that is on screen, the two beside it. */
export function Pages({ pager, style, renderPage }: PagesProps): ReactElement {
  const { periodIndex, pageWidth } = pager;
  const deferredIndex = useDeferredValue<number | null>(periodIndex, null);
  const indexes = [periodIndex - 1, periodIndex, periodIndex + 1].filter(
    (index) => index === periodIndex || (deferredIndex !== null && Math.abs(index - deferredIndex) <= 1),
  );
  return (
    <View style={[styles.viewport, { width: pageWidth }, style]}>
      {indexes.map((index) => (
        <Page key={index} pager={pager} index={index}>
          {renderPage(index)}
        </Page>
      ))}
    </View>
  );
}

function Page({ pager, index, children }: { pager: Pager; index: number; children: ReactNode }): ReactElement {
  const { position, pageWidth, periodIndex } = pager;
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * pageWidth }] }));
  return (
    <Animated.View aria-hidden={index !== periodIndex} style={[StyleSheet.absoluteFill, translation]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
