import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MAX_FOOTER_FONT_SCALE,
  sizes,
  spacing,
  useTheme,
} from '@/shared/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { useIsScreenFocused } from './screen-focus';
import { MaxFontScaleContext } from './Text';
import { setToastClearance } from './toast-store';

/** Holds the banner that every Screen shows under its header, or null for none. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  header?: ReactNode;
  /** Holds the primary action, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when `children` has its own list. The content then fills the screen and has no margins. */
  isScrollable?: boolean;
  /** Draws a black background, for the camera and photos. Use it under a dark ThemeProvider. */
  isImmersive?: boolean;
  isBannerHidden?: boolean;
  /** Space to keep between the focused input and the keyboard or footer. */
  inputClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isImmersive = false,
  isBannerHidden = false,
  inputClearance = sizes.touchTarget,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isFocused = useIsScreenFocused();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const toastClearance = isTab ? tabBarHeight + FLOATING_BUTTON_CLEARANCE : bottomInset + footerHeight + spacing.md;

  useEffect(() => {
    if (isFocused) setToastClearance(toastClearance);
  }, [isFocused, toastClearance]);

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, isImmersive && styles.immersive, safeArea]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {header}
      {banner && !isBannerHidden && (
        <View style={styles.banner}>
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{banner}</MaxFontScaleContext>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          enabled={isFocused}
          bottomOffset={footerHeight + inputClearance}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, isTab && styles.tabContent, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isImmersive && styles.immersive]}
        >
          <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  immersive: { backgroundColor: colours.media, borderTopWidth: 0 },
  fill: { flex: 1 },
  banner: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xl },
  tabContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.background,
  },
}));
