import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { DueLists } from '@/domain/horses/due-lists';
import { useLocalDay } from '@/queries/account-context';
import { planningQueries } from '@/queries/planning';
import { useStoreQuery } from '@/queries/store-query';
import { formatCount } from '@/shared/format';
import { createHorseSection, PlanningList, type PlanningItem } from '@/shared/planning';
import { EmptyState, Header, QueryView, Screen } from '@/shared/ui';
import type { DueHorse } from '@/storage/horses/due-horses';

const NONE_OVERDUE: PlanningItem[] = [
  { type: 'heading', title: 'Nothing overdue' },
  { type: 'note', text: 'Every horse is on time or booked.' },
];

function listItems({ overdue, comingUp, neverVisited }: DueLists<DueHorse>): PlanningItem[] {
  const overdueItems = createHorseSection(formatCount(overdue.length, 'horse'), overdue);
  const otherItems = [
    ...createHorseSection('Coming up', comingUp, 'Next 7 days'),
    ...createHorseSection('Never visited', neverVisited),
  ];
  return [...(overdue.length === 0 && otherItems.length > 0 ? NONE_OVERDUE : overdueItems), ...otherItems];
}

export function OverdueScreen(): ReactElement {
  const navigation = useNavigation();
  const dueLists = useStoreQuery(planningQueries.dueLists(useLocalDay()));
  const header = <Header title="Overdue" />;
  return (
    <QueryView query={dueLists} renderFallback={(state) => <Screen header={header}>{state}</Screen>}>
      {(lists) => {
        const items = listItems(lists);
        return (
          <Screen header={header} isScrollable={items.length === 0}>
            {items.length > 0 ? (
              <PlanningList items={items} />
            ) : (
              <EmptyState
                icon={CircleCheck}
                title="Nothing overdue"
                message="A horse shows here a week before it falls due, so you can book it in good time."
                action={{ label: 'See the rest of the week', onPress: () => navigation.navigate('RestOfWeek') }}
              />
            )}
          </Screen>
        );
      }}
    </QueryView>
  );
}
