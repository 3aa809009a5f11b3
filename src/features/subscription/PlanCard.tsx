import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRIAL_DAY_COUNT, type Plan } from '@/domain/entitlement';
import { usePlan } from '@/queries/account-context';
import { usePlanStatus } from '@/queries/billing';
import { useFormatter } from '@/shared/format';
import { getToneColours, spacing, useTheme } from '@/shared/theme';
import { Card, ProgressBar, Text, type Icon } from '@/shared/ui';
import { describePlan } from './plan-text';

const PLAN_ICONS: Record<Plan, Icon> = { trial: Hourglass, active: BadgeCheck, lapsed: Lock };

export function PlanCard({ onPress }: { onPress?(): void }): ReactElement {
  const plan = usePlan();
  const status = usePlanStatus();
  const { title, detail } = describePlan(status, useFormatter());
  const tone = plan === 'lapsed' ? 'warning' : 'accent';
  const { foreground } = getToneColours(useTheme().colours, tone);
  const PlanIcon = PLAN_ICONS[plan];
  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <PlanIcon size={26} color={foreground} />
        <View style={styles.lines}>
          <Text variant="section" tone={tone}>
            {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
        </View>
        {onPress && <ChevronRight size={20} color={foreground} />}
      </View>
      {status.stage === 'trial' && !onPress && (
        <ProgressBar label="Trial left" progress={Math.min(1, status.remainingDayCount / TRIAL_DAY_COUNT)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
});
