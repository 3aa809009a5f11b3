import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, spacing, useTheme } from '@/shared/theme';
import { Text, type Icon } from '@/shared/ui';

interface PhotoBadgeProps {
  label?: string;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

/** A small label that stays legible on any photo. Its text does not scale, since the photo under it does not. */
export function PhotoBadge({ label, icon: BadgeIcon, style }: PhotoBadgeProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.badge, style]}>
      {BadgeIcon && <BadgeIcon size={12} color={colours.onMedia} />}
      {label && (
        <Text variant="captionStrong" tone="onMedia" allowFontScaling={false} isTabular style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  badge: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs + 1,
    borderRadius: 6,
    backgroundColor: colours.mediaScrim,
  },
  label: { fontSize: 11, lineHeight: 14 },
}));
