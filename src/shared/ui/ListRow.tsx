import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { ClampedText } from './ClampedText';
import type { Icon } from './icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'isDisabled'> {
  /** A string, or nested Text elements. */
  title: ReactNode;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  tone?: 'primary' | 'secondary' | 'accent' | 'danger';
  icon?: Icon;
  /** Content before the text, such as an Avatar. */
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as a setting's value. */
  value?: string;
  /** Non-interactive content at the end of the row, such as a Badge. */
  trailing?: ReactNode;
  /** An icon at the end of the row. Unlike `trailing`, it stays there at large text sizes. */
  indicator?: ReactNode;
  /** A control at the end of the row. It sits outside the row's own target, so screen readers reach both. */
  action?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  onPress?(): void;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  tone = 'primary',
  icon: LeadingIcon,
  leading,
  value,
  trailing,
  indicator,
  action,
  hasChevron = false,
  hasDivider = true,
  onPress,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {LeadingIcon && <LeadingIcon size={sizes.icon} color={tone === 'danger' ? colours.danger : colours.accent} />}
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={isLargeText ? styles.stackedLines : styles.lines}>
          <ClampedText variant="bodyStrong" tone={tone} numberOfLines={3}>
            {title}
          </ClampedText>
          {!!subtitle && (
            <ClampedText variant="secondary" tone="secondary" numberOfLines={4}>
              {subtitle}
            </ClampedText>
          )}
          {children}
        </View>
        {!!value && (
          <ClampedText tone="secondary" numberOfLines={2} style={!isLargeText && styles.value}>
            {value}
          </ClampedText>
        )}
        {trailing && <View>{trailing}</View>}
      </View>
      {indicator}
      {hasChevron && <ChevronRight size={20} color={colours.textSecondary} />}
    </>
  );
  const canActionWrap = isLargeText && !!action;
  const contentStyle = [styles.content, canActionWrap && styles.wideContent];
  return (
    <View style={[styles.row, canActionWrap && styles.wrappingRow, hasDivider && styles.divider]}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0, paddingBottom: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  content: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  // Leaves room for an icon button only, so that a button with a label wraps below the text.
  wideContent: { minWidth: '78%' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  lines: { flex: 1 },
  stackedLines: { alignSelf: 'stretch' },
  value: { maxWidth: '55%', textAlign: 'right' },
}));
