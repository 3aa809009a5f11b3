import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme } from '@/shared/theme';

/** The `overlay` of a selectable thumbnail. The thumbnail supplies the role and the state. */
export function PhotoSelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Check size={16} strokeWidth={3} color={colours.onAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  mark: {
    position: 'absolute',
    top: spacing.xs + 1,
    right: spacing.xs + 1,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.onMedia,
    backgroundColor: colours.scrim,
  },
  selectedMark: { backgroundColor: colours.accent },
}));
