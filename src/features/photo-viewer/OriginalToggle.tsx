import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';
import { OverlayButton } from '@/shared/zoom';

interface OriginalToggleProps {
  hasMarkup: boolean;
  onChange(hasMarkup: boolean): void;
}

export function OriginalToggle({ hasMarkup, onChange }: OriginalToggleProps): ReactElement {
  const [label, icon] = hasMarkup ? ['Show original', Eye] : ['Show markup', PenLine];
  return <OverlayButton label={label} icon={icon} onPress={() => onChange(!hasMarkup)} style={styles.toggle} />;
}

const styles = StyleSheet.create({ toggle: { top: spacing.lg, left: spacing.sm } });
