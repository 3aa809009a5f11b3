import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, useTheme } from '@/shared/theme';
import type { Action } from './action';
import { useControlSurface } from './control-surface';
import type { Icon } from './icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Action {
  icon: Icon;
  /** `plain` has no fill. */
  variant?: 'plain' | 'filled';
  tone?: 'accent' | 'textPrimary' | 'textSecondary' | 'danger';
  /** Makes the button a toggle, filled with the accent while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  variant = 'plain',
  tone = 'accent',
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colours } = useTheme();
  const controlSurface = useControlSurface();
  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: controlSurface },
        isSelected && { backgroundColor: colours.accent },
        style,
      ]}
    >
      <ButtonIcon size={variant === 'plain' ? 24 : sizes.icon} color={isSelected ? colours.onAccent : colours[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
