import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, sizes, spacing, useIsLargeText } from '@/shared/theme';
import { HeaderAction, type HeaderActionProps } from './HeaderAction';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';

const SIDE_WIDTHS = { text: 72, icon: 36 };
const LEADING_BUTTONS = { back: { label: 'Back', icon: ChevronLeft }, close: { label: 'Close', icon: X } };

export interface HeaderProps {
  title?: string;
  /** Use `close` for a form or a task, and `back` for everything else. */
  leading?: 'back' | 'close';
  /** Defaults to going back one screen. */
  onLeave?(): void;
  action?: HeaderActionProps;
  /** Custom content, before `action`. */
  trailing?: ReactNode;
}

export function Header({ title, leading = 'back', onLeave, action, trailing }: HeaderProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const hasTrailingText = !!trailing || (!!action && !action.icon);
  // At large text sizes the title needs the width more than it needs centring.
  const sideWidth = SIDE_WIDTHS[useIsLargeText() || !hasTrailingText ? 'icon' : 'text'];
  // Both sides grow from sideWidth, which centres the title unless the trailing content is wider than that.
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.header}>
        <View style={[styles.side, { flexBasis: sideWidth }]}>
          <IconButton
            {...LEADING_BUTTONS[leading]}
            tone="textPrimary"
            onPress={onLeave ?? (() => navigation?.goBack())}
            style={styles.leadingButton}
          />
        </View>
        {!!title && (
          <Text role="heading" variant="section" align="center" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={styles.side}>
          <View style={[styles.trailing, { minWidth: sideWidth }]}>
            {trailing}
            {action && <HeaderAction {...action} />}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: sizes.screenMargin },
  side: { flexGrow: 1 },
  leadingButton: { marginLeft: -spacing.md },
  title: { flexShrink: 1, marginHorizontal: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
});
