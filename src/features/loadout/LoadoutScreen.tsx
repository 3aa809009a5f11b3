import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loadout } from '@/domain/loadout/loadout';
import { getLoadoutRange, type LoadoutRangeName } from '@/domain/loadout/loadout-ranges';
import { useLocalDay } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { planningQueries } from '@/queries/planning';
import { useStoreQuery } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import type { TabParams } from '@/shared/navigation/routes';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { MaxFontScaleContext, QueryView, Screen, SegmentedControl, TabHeader, toaster, type Option } from '@/shared/ui';
import { formatLoadoutText } from './loadout-text';
import { LoadoutList } from './LoadoutList';

const RANGE_OPTIONS: Option<LoadoutRangeName>[] = [
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'restOfWeek', label: 'Rest of week' },
  { value: 'nextWeek', label: 'Next week' },
];

export function LoadoutScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Loadout'>): ReactElement {
  const day = useLocalDay();
  const { formatRange } = useFormatter();
  const { share } = useDevice();
  const rangeName = route.params?.range ?? 'tomorrow';
  const loadoutQuery = useStoreQuery(planningQueries.loadout(day, getLoadoutRange(rangeName, day.today)), {
    keepsPreviousValue: true,
  });
  const loadout = loadoutQuery.data;

  function shareLoadout(sharedLoadout: Loadout): void {
    const title = `Loadout for ${formatRange(sharedLoadout.range)}`;
    share
      .shareText({ title, text: formatLoadoutText(title, sharedLoadout) })
      .catch(() => toaster.show({ message: "Couldn't share the list. Try again." }));
  }

  const shareAction = {
    label: 'Share list',
    icon: Share,
    isDisabled: !loadout || loadout.checklist.length + loadout.likelyLines.length === 0,
    onPress: () => loadout && shareLoadout(loadout),
  };
  const header = (
    <>
      <TabHeader title="Loadout" action={shareAction} />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.ranges}>
          <SegmentedControl
            label="Range"
            options={RANGE_OPTIONS}
            value={rangeName}
            onChange={(range) => navigation.setParams({ range })}
          />
        </View>
      </MaxFontScaleContext>
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={loadoutQuery}>{(value) => <LoadoutList loadout={value} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ ranges: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm } });
