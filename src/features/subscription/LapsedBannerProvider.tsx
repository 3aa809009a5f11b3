import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount, usePlan } from '@/queries/account-context';
import { usePlanStatus } from '@/queries/billing';
import { useFormatter } from '@/shared/format';
import { Banner, ScreenBannerContext } from '@/shared/ui';
import { describePlan } from './plan-text';

function LapsedBanner(): ReactElement {
  const navigation = useNavigation();
  const status = usePlanStatus();
  const { title } = describePlan(status, useFormatter());
  const actionLabel = status.stage === 'allowanceEnded' ? 'Details' : 'Subscribe';
  return (
    <Banner
      icon={Lock}
      isSilent
      message={`${title}. View\u00a0only.`}
      action={{ label: actionLabel, onPress: () => navigation.navigate('Subscription') }}
    />
  );
}

const lapsedBanner = <LapsedBanner />;

/** Puts the banner on every screen below it while the farrier is lapsed. */
export function LapsedBannerProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useAccount();
  const isLapsed = usePlan() === 'lapsed';

  useEffect(() => {
    // Every commit stores the time, so restarting the app with the clock set back cannot undo the lapse.
    if (isLapsed) store.write(() => Promise.resolve()).catch(() => undefined);
  }, [isLapsed, store]);

  return <ScreenBannerContext value={isLapsed ? lapsedBanner : null}>{children}</ScreenBannerContext>;
}
