import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createThemedStyles,
  durationsMs,
  MAX_FOOTER_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/shared/theme';
import { SheetScrollView } from './SheetScrollView';
import { MaxFontScaleContext, Text } from './Text';

const SHEET_MARGIN = 20;
const DISMISS_DISTANCE = 80;

export interface SheetPanelProps {
  isOpen: boolean;
  title: string;
  /** Runs on a press outside the sheet, a downward drag, or the system's back action. */
  onClose(): void;
  /** Holds the sheet's buttons, below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when `children` has its own list. The sheet then takes its full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  isOpen,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.value = isOpen
      ? withTiming(1, { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) })
      : withTiming(0, { duration: durationsMs.short, easing: Easing.in(Easing.quad) });
  }, [isOpen, progress]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragDistance.value = Math.max(0, event.translationY);
    },
    onDeactivate: () => {
      'worklet';
      if (dragDistance.value > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragDistance.value = withTiming(0, { duration: durationsMs.medium });
    },
  });

  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.value }));
  const panelPosition = useAnimatedStyle(() => ({
    // keyboardOffset is negative while the keyboard is open.
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value) + spacing.md,
    transform: [{ translateY: (1 - progress.value) * windowHeight + dragDistance.value }],
  }));

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.container, { paddingTop: topInset + sizes.touchTarget }, !isOpen && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimOpacity]}>
        <Pressable role="button" aria-label="Dismiss" onPress={() => onClose()} style={styles.dismissTarget} />
      </Animated.View>
      <Animated.View style={[styles.panel, !isScrollable && styles.fill, panelPosition]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  fill: { flex: 1 },
  scrim: { backgroundColor: colours.scrim },
  dismissTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.background,
  },
  header: { gap: 14, paddingHorizontal: SHEET_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius.round, backgroundColor: colours.divider },
  content: { gap: spacing.md, paddingHorizontal: SHEET_MARGIN, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: SHEET_MARGIN, paddingTop: spacing.md },
}));
