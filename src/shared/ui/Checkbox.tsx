import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '@/shared/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxProps extends Pick<
  ListRowProps,
  'subtitle' | 'tone' | 'trailing' | 'action' | 'hasDivider' | 'isDisabled'
> {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A list row that toggles when any part of it is pressed. */
export function Checkbox({ label, isChecked, onChange, ...rowProps }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      title={label}
      leading={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Check size={18} strokeWidth={3} color={colours.onAccent} />}
        </View>
      }
      onPress={() => onChange(!isChecked)}
    />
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
