import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '@/shared/theme';
import { FIELD_LABEL_OVERLAP, FieldFrame, type FieldProps } from './FieldFrame';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  /** The chosen value as text, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: Icon;
  /** Secondary text at the end of the field, such as a consequence of the choice. */
  detail?: string;
  isDisabled?: boolean;
  onPress(): void;
  /** Adds a button named "Clear {label}" while there is a value. */
  onClear?(): void;
}

/** An underlined field that opens a picker. Its accessible name is "{label}, {text}". */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon: LeadingIcon,
  detail,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colours } = useTheme();
  const isClearable = onClear !== undefined && text !== null;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        accessibilityHint={detail}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.control}
      >
        {LeadingIcon && (
          <View>
            <LeadingIcon size={20} color={colours.textSecondary} />
          </View>
        )}
        <Text tone={text === null ? 'secondary' : 'primary'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        {!!detail && (
          <Text variant="secondary" tone="secondary" align="right" style={styles.detail}>
            {detail}
          </Text>
        )}
        {!LeadingIcon && !isClearable && (
          <View>
            <ChevronDown size={20} color={colours.textSecondary} />
          </View>
        )}
      </Touchable>
      {isClearable && (
        <IconButton
          label={`Clear ${fieldProps.label}`}
          icon={X}
          tone="textSecondary"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: FIELD_LABEL_OVERLAP + spacing.xs,
    paddingBottom: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  clearButton: { marginRight: -spacing.md, paddingTop: 6 },
});
