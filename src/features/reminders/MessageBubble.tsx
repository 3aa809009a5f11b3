import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function MessageBubble({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="secondary">{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colours.surface,
  },
}));
