import type { ReactElement } from 'react';
import { useIsLargeText } from '@/shared/theme';
import { Text, type TextProps } from './Text';

/** A Text whose `numberOfLines` is ignored at large text sizes, where that many lines hold only a few words. */
export function ClampedText({ numberOfLines, ...textProps }: TextProps & { numberOfLines: number }): ReactElement {
  return <Text {...textProps} numberOfLines={useIsLargeText() ? undefined : numberOfLines} />;
}
