import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from '@/shared/theme';
import type { Action } from './action';
import { useButtonColours } from './button-colours';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps extends Action {
  /** `radio` for one choice of several, `checkbox` for an independent toggle, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: Icon;
  /** Marks a chip that opens a list. */
  hasChevron?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon: LeadingIcon,
  hasChevron = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { foreground, background } = useButtonColours(isSelected ? 'primary' : 'neutral');
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, { backgroundColor: background }, style]}
    >
      {LeadingIcon && (
        <View>
          <LeadingIcon size={18} color={foreground} />
        </View>
      )}
      <Text variant="secondaryStrong" align="center" numberOfLines={2} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
      {hasChevron && <ChevronDown size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
