import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { HeaderAction, type HeaderActionProps } from './HeaderAction';
import { MaxFontScaleContext, Text } from './Text';

export interface TabHeaderProps {
  title: string;
  /** A line above the title, such as today's date. */
  overline?: string;
  action?: HeaderActionProps;
  /** Custom content, before `action`. */
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, action, trailing }: TabHeaderProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {!!overline && (
            <Text variant="secondary" tone="secondary">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        <View style={styles.trailing}>
          {trailing}
          {action && <HeaderAction {...action} />}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 6,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
