import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Text, Touchable, type Action, type Icon } from '@/shared/ui';
import type { Zoom } from './use-zoom';

/** The pill is smaller than its touch target, so that it covers less of the photo. */
const PILL_SIZE = 36;

interface OverlayButtonProps extends Action {
  icon?: Icon;
  isLabelHidden?: boolean;
  /** Makes the button a toggle, filled with the accent while true. */
  isSelected?: boolean;
  'aria-label'?: string;
  /** Positions the button, which is absolute. */
  style: StyleProp<ViewStyle>;
}

/** A button that stays legible over any photo. */
export function OverlayButton({
  label,
  icon: ButtonIcon,
  isLabelHidden,
  isSelected,
  style,
  ...touchableProps
}: OverlayButtonProps): ReactElement {
  const { colours } = useTheme();
  const tone = isSelected ? 'onAccent' : 'onMedia';
  const backgroundColor = isSelected ? colours.accent : colours.mediaScrim;
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, !isLabelHidden && styles.labelled, { backgroundColor }]}>
        {ButtonIcon && <ButtonIcon size={18} color={colours[tone]} />}
        {!isLabelHidden && (
          <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ZoomButton({ zoom, style }: { zoom: Zoom } & Pick<OverlayButtonProps, 'style'>): ReactElement {
  const [label, icon] = zoom.isZoomed ? ['Zoom out', ZoomOut] : ['Zoom in', ZoomIn];
  return <OverlayButton label={label} icon={icon} isLabelHidden onPress={zoom.toggle} style={style} />;
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: (sizes.touchTarget - PILL_SIZE) / 2 },
  pill: {
    minWidth: PILL_SIZE,
    minHeight: PILL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    // The border keeps the button's shape visible on the black beside a photo.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.24)',
  },
  labelled: { paddingHorizontal: spacing.md },
});
