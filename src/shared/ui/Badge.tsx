import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneColours, radius, sizes, useTheme, type Tone } from '@/shared/theme';
import { useControlSurface } from './control-surface';
import type { Icon } from './icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon: LeadingIcon, style }: BadgeProps): ReactElement {
  const { foreground, background } = getToneColours(useTheme().colours, tone);
  const controlSurface = useControlSurface();
  return (
    <View style={[styles.badge, { backgroundColor: tone === 'neutral' ? controlSurface : background }, style]}>
      {LeadingIcon && (
        <View>
          <LeadingIcon size={sizes.smallIcon} color={foreground} />
        </View>
      )}
      <Text variant="captionStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a record that has a queued SyncOp. */
export function PendingBadge({ style }: Pick<BadgeProps, 'style'>): ReactElement {
  return <Badge label="Pending" icon={Clock} style={style} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
