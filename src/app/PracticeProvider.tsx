import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { getPlan } from '@/domain/entitlement';
import type { Settings } from '@/domain/records';
import { toLocalDate } from '@/domain/time-zones';
import { FirstSyncProgress } from '@/features/sync';
import { LocalDayContext, PlanContext, SettingsContext, useAccount } from '@/queries/account-context';
import { appearanceQuery } from '@/queries/appearance';
import { useDevice } from '@/queries/device-context';
import { recordQueries } from '@/queries/records';
import { useStoreQuery } from '@/queries/store-query';
import { useNow } from '@/queries/use-now';
import { createFormatter, FormatterContext } from '@/shared/format';
import { ThemeProvider } from '@/shared/theme';
import { Screen } from '@/shared/ui';
import { LaunchScreen } from './LaunchScreen';

/** Loads the settings, and provides them with everything that follows from them: today, the plan and formats. */
export function PracticeProvider({ children }: { children: ReactNode }): ReactElement {
  const settings = useStoreQuery(recordQueries.settings());
  const appearance = useStoreQuery(appearanceQuery);
  const { systemAppearance } = useDevice();
  const chosenAppearance = appearance.data ?? 'system';

  useEffect(() => {
    systemAppearance.setAppearance(chosenAppearance);
    return () => systemAppearance.setAppearance('system');
  }, [systemAppearance, chosenAppearance]);

  if (settings.isLoadingError) throw settings.error;
  if (settings.data === undefined || appearance.isPending) return <LaunchScreen />;
  if (settings.data === null)
    return (
      <Screen>
        <FirstSyncProgress />
      </Screen>
    );
  return (
    <ThemeProvider appearance={chosenAppearance}>
      <SettingsProvider settings={settings.data}>{children}</SettingsProvider>
    </ThemeProvider>
  );
}

function SettingsProvider({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  const { store } = useAccount();
  const { timeZone, regionCode } = settings;
  const today = toLocalDate(useNow(), timeZone);
  const localDay = useMemo(() => ({ today, timeZone }), [today, timeZone]);
  const formatter = useMemo(() => createFormatter({ ...localDay, regionCode }), [localDay, regionCode]);
  return (
    <SettingsContext value={settings}>
      <LocalDayContext value={localDay}>
        <PlanContext value={getPlan(settings, store.clock.now())}>
          <FormatterContext value={formatter}>{children}</FormatterContext>
        </PlanContext>
      </LocalDayContext>
    </SettingsContext>
  );
}
