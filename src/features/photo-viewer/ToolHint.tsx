import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Stroke } from '@/domain/records';
import { createThemedStyles, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

const TOOL_HINTS: Record<Stroke['tool'], string> = {
  pen: 'Draw with one finger, zoom with two',
  arrow: 'Drag towards what you want to point at',
  circle: 'Drag across the area to circle it',
  text: 'Tap where the label should go',
};

export function ToolHint({ tool }: { tool: Stroke['tool'] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Text variant="captionStrong" tone="onMedia" align="center" maxFontSizeMultiplier={1.4}>
        {TOOL_HINTS[tool]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    backgroundColor: colours.mediaScrim,
    pointerEvents: 'none',
  },
}));
