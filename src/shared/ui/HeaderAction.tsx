import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';
import type { Action } from './action';
import { Button } from './Button';
import type { Icon } from './icon';
import { IconButton } from './IconButton';

export interface HeaderActionProps extends Action {
  /** Shown in place of `label`, which screen readers still announce. */
  icon?: Icon;
  isDisabled?: boolean;
}

/** A text or icon button whose content aligns with the screen margin. */
export function HeaderAction({ icon, ...buttonProps }: HeaderActionProps): ReactElement {
  if (icon) return <IconButton {...buttonProps} icon={icon} style={styles.icon} />;
  return <Button {...buttonProps} variant="text" isCompact />;
}

const styles = StyleSheet.create({ icon: { marginRight: -spacing.md } });
