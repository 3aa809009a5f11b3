import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StopHorse } from '@/domain/appointments/stops';
import { spacing } from '@/shared/theme';
import { Badge } from '@/shared/ui';

/** A badge for each of `horses` that has a handling warning. The text is never truncated. */
export function HandlingWarnings({ horses }: { horses: readonly StopHorse[] }): ReactElement[] {
  return horses
    .filter(({ handlingWarning }) => handlingWarning !== '')
    .map(({ id, name, handlingWarning }) => (
      <Badge key={id} tone="warning" icon={TriangleAlert} label={`${name}: ${handlingWarning}`} style={styles.badge} />
    ));
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
