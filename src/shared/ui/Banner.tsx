import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneColours, radius, sizes, spacing, useIsLargeText, useTheme, type Tone } from '@/shared/theme';
import type { Action } from './action';
import { useAnnouncement } from './announcements';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
  /** Stops a screen reader announcing the message, for a banner that every screen repeats. */
  isSilent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon: LeadingIcon,
  action,
  isSilent = false,
  style,
}: BannerProps): ReactElement {
  const { foreground, background } = getToneColours(useTheme().colours, tone);
  const isLargeText = useIsLargeText();
  useAnnouncement(isSilent ? undefined : message);
  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      <View style={[styles.content, isLargeText && styles.fullWidth]}>
        {LeadingIcon && <LeadingIcon size={18} color={foreground} />}
        <Text variant="secondary" style={[styles.message, { color: foreground }]}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong" style={{ color: foreground }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
