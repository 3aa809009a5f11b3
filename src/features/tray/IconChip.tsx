import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '@/shared/theme';
import { IconButton, type IconButtonProps } from '@/shared/ui';

/** An icon button as tall as the chips beside it. */
export function IconChip(props: Pick<IconButtonProps, 'label' | 'icon' | 'onPress'>): ReactElement {
  return <IconButton {...props} variant="filled" tone="textPrimary" style={styles.chip} />;
}

const styles = StyleSheet.create({ chip: { height: sizes.touchTarget, minHeight: sizes.touchTarget } });
