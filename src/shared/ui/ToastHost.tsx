import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  durationsMs,
  MAX_FOOTER_FONT_SCALE,
  radius,
  sizes,
  spacing,
  ThemeProvider,
  useTheme,
} from '@/shared/theme';
import { announce } from './announcements';
import { Button } from './Button';
import { ClampedText } from './ClampedText';
import { MaxFontScaleContext } from './Text';
import { registerToastHost, toaster, useToastStore, type Toast } from './toast-store';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

interface ToastHostProps {
  placement?: 'top' | 'bottom';
}

/** Mount one after the navigator, so that toasts overlay every screen. Each Sheet mounts its own. */
export function ToastHost({ placement = 'bottom' }: ToastHostProps): ReactElement | null {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  // Only the oldest host announces, so a toast is not repeated when a sheet opens or closes.
  const announcedToast = useToastStore((state) => (state.hostIds[0] === hostId ? state.toast : null));
  const { isDark } = useTheme();

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!announcedToast) return;
    const { message, action } = announcedToast;
    return announce(action ? `${message}\n${action.label} is available.` : message);
  }, [announcedToast]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toaster.dismiss, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <ThemeProvider appearance={isDark ? 'light' : 'dark'}>
      <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
        <ToastBar key={toast.message} toast={toast} placement={placement} />
      </MaxFontScaleContext>
    </ThemeProvider>
  );
}

function ToastBar({
  toast: { message, action },
  placement,
}: Required<ToastHostProps> & { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useToastStore((state) => state.clearance);
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.value = withTiming(1, { duration: durationsMs.short });
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ translateY: placement === 'bottom' ? keyboardOffset.value : 0 }],
  }));
  const position = placement === 'bottom' ? { bottom: clearance } : { top: insets.top + spacing.sm };

  return (
    <Animated.View pointerEvents="box-none" style={[styles.bar, position, animatedStyle]}>
      <View role="status" style={styles.message}>
        <ClampedText variant="secondary" weight="medium" numberOfLines={4}>
          {message}
        </ClampedText>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            toaster.dismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  bar: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 15, pointerEvents: 'none' },
}));
