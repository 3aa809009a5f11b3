import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '@/shared/theme';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action & { 'aria-label'?: string };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flexShrink: 1 },
});
