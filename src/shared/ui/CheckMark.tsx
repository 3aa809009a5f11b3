import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '@/shared/theme';

/** Draws a checkbox's box. The control around it supplies the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Check size={18} strokeWidth={3} color={colours.onAccent} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colours.border,
  },
  checked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
