import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, spacing } from '@/shared/theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Text } from './Text';

export interface FieldProps extends FieldMessageProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The control overlaps its label by this much, which makes a 48 pt target of a compact field. */
export const FIELD_LABEL_OVERLAP = 12;

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** Draws the label, the underline and the message around a control, which must carry its own `aria-label`. */
export function FieldFrame({ label, error, hint, isFocused = false, style, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <View>
        <Text aria-hidden variant="caption" tone={isFocused && !error ? 'accent' : 'secondary'}>
          {label}
        </Text>
        <View style={styles.control}>{children}</View>
        <View style={[styles.underline, isFocused && styles.focused, !!error && styles.invalid]} />
      </View>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  field: { gap: 6, paddingVertical: spacing.sm },
  control: { flexDirection: 'row', alignItems: 'center', marginTop: -FIELD_LABEL_OVERLAP },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, backgroundColor: colours.border },
  focused: { height: 2, backgroundColor: colours.accent },
  invalid: { backgroundColor: colours.danger },
}));
