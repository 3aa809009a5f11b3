import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_BAR_FONT_SCALE, radius, spacing, useTheme } from '@/shared/theme';
import { BareInput } from './BareInput';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Names the field for screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Search size={20} color={isFocused ? colours.accent : colours.textSecondary} />
      <BareInput
        {...inputProps}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton label="Clear search" icon={X} tone="textSecondary" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
}));
