import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TRIAL_NOTICE_DAY_COUNT } from '@/domain/entitlement';
import { usePlanStatus } from '@/queries/billing';
import { useFormatter } from '@/shared/format';
import { Banner } from '@/shared/ui';
import { describePlan } from './plan-text';

/** Renders only in the last days of a trial. */
export function TrialNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const status = usePlanStatus();
  if (status.stage !== 'trial' || status.remainingDayCount > TRIAL_NOTICE_DAY_COUNT) return null;
  return (
    <Banner
      tone="accent"
      icon={Hourglass}
      message={describePlan(status, formatter).title}
      action={{ label: 'Subscribe', onPress: () => navigation.navigate('Subscription') }}
      style={style}
    />
  );
}
