import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VisitSummary } from '@/domain/visits/visit-timeline';
import { useFormatter } from '@/shared/format';
import { sizes, spacing, useTheme } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

interface VisitLinksProps {
  earlierVisit: VisitSummary | null;
  laterVisit: VisitSummary | null;
  onSelect(visitId: string): void;
}

export function VisitLinks({ earlierVisit, laterVisit, onSelect }: VisitLinksProps): ReactElement {
  return (
    <View style={styles.row}>
      {earlierVisit && <VisitLinkButton visit={earlierVisit} isLater={false} onSelect={onSelect} />}
      {laterVisit && <VisitLinkButton visit={laterVisit} isLater onSelect={onSelect} />}
    </View>
  );
}

interface VisitLinkButtonProps extends Pick<VisitLinksProps, 'onSelect'> {
  visit: VisitSummary;
  isLater: boolean;
}

function VisitLinkButton({ visit, isLater, onSelect }: VisitLinkButtonProps): ReactElement {
  const { colours } = useTheme();
  const dateText = useFormatter().formatShortDate(visit.date);
  const label = isLater ? 'Visit after' : 'Visit before';
  const Chevron = isLater ? ChevronRight : ChevronLeft;
  const align = isLater ? 'right' : undefined;
  return (
    <Touchable
      aria-label={`${label}, ${dateText}`}
      onPress={() => onSelect(visit.id)}
      style={[styles.link, isLater && styles.laterLink]}
    >
      <Chevron size={sizes.icon} color={colours.accent} />
      <View style={styles.lines}>
        <Text variant="caption" tone="secondary" align={align}>
          {label}
        </Text>
        <Text variant="bodyStrong" tone="accent" align={align}>
          {dateText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  link: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  laterLink: { flexDirection: 'row-reverse' },
  lines: { flexShrink: 1 },
});
