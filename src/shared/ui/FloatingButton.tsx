import type { ReactElement } from 'react';
import { createThemedStyles, floatingShadow, radius, sizes, spacing, useTheme } from '@/shared/theme';
import type { Action } from './action';
import type { Icon } from './icon';
import { Touchable } from './Touchable';

const DIAMETER = 64;

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.lg;

interface FloatingButtonProps extends Action {
  icon: Icon;
  /** Height of whatever lies below the button inside its parent, such as the tab bar. */
  bottomOffset?: number;
}

export function FloatingButton({
  label,
  icon: ButtonIcon,
  onPress,
  bottomOffset = 0,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom: bottomOffset + spacing.lg }]}>
      <ButtonIcon size={28} color={colours.onAccent} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  button: {
    position: 'absolute',
    right: sizes.screenMargin,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.accent,
    boxShadow: floatingShadow,
  },
}));
