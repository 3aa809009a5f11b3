import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getToneColours, radius, spacing, useTheme, type Tone } from '@/shared/theme';
import type { Action } from './action';
import { Button } from './Button';
import { Horseshoe } from './Horseshoe';
import type { Icon } from './icon';
import { Text } from './Text';

/** In a shorter window the illustration shrinks, so that the actions stay clear of the floating button. */
const MIN_TALL_WINDOW_HEIGHT = 640;

export interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Defaults to the horseshoe. */
  icon?: Icon;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Uses a smaller illustration, for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  icon: Illustration = Horseshoe,
  tone = 'accent',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = getToneColours(useTheme().colours, tone);
  const isShortWindow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const diameter = isCompact || isShortWindow ? 72 : 132;
  return (
    <View style={[styles.container, !isCompact && styles.fill, isShortWindow && styles.tight]}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}>
        <Illustration size={diameter * (Illustration === Horseshoe ? 0.55 : 0.42)} color={foreground} />
      </View>
      <Text role="heading" variant={isCompact ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      <Text variant={isCompact ? 'secondary' : 'body'} tone="secondary" align="center">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: 20, paddingVertical: spacing.xl },
  tight: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  fill: { flexGrow: 1 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.round,
  },
  actions: { marginTop: spacing.lg },
});
