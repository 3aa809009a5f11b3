import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme } from '@/shared/theme';
import { Text, Touchable, type Action, type Icon } from '@/shared/ui';
import type { Zoom } from './use-zoom';

interface OverlayButtonProps extends Action {
  icon?: Icon;
  isLabelHidden?: boolean;
  /** Positions the button, which is absolute. */
  style: StyleProp<ViewStyle>;
}

/** A button that stays legible over any photo. */
export function OverlayButton({
  label,
  icon: ButtonIcon,
  isLabelHidden,
  style,
  onPress,
}: OverlayButtonProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, !isLabelHidden && styles.labelled, { backgroundColor: colours.mediaScrim }, style]}
    >
      {ButtonIcon && <ButtonIcon size={isLabelHidden ? 22 : 18} color={colours.onMedia} />}
      {!isLabelHidden && (
        <Text variant="captionStrong" tone="onMedia" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function ZoomButton({ zoom, style }: { zoom: Zoom } & Pick<OverlayButtonProps, 'style'>): ReactElement {
  const [label, icon] = zoom.isZoomed ? ['Zoom out', ZoomOut] : ['Zoom in', ZoomIn];
  return <OverlayButton label={label} icon={icon} isLabelHidden onPress={zoom.toggle} style={style} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    // The border keeps the button's shape visible on the black beside a photo.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.24)',
  },
  labelled: { paddingHorizontal: spacing.lg },
});
