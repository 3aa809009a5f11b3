import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { ListRow, SectionHeader } from '@/shared/ui';
import type { Hub } from '@/storage/planning/planning';
import { summarizeLoadout, summarizeReminders } from './summaries';

export function LookAheadSection({ hub, hasHeading }: { hub: Hub; hasHeading: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {hasHeading && <SectionHeader title="Looking ahead" />}
      <ListRow
        icon={MessageSquareText}
        title="Tomorrow's reminders"
        subtitle={summarizeReminders(hub.reminderCounts)}
        onPress={() => navigation.navigate('Reminders')}
      />
      <ListRow
        icon={Truck}
        title="Next week's loadout"
        subtitle={summarizeLoadout(hub.nextWeeksLoadout)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Loadout', params: { range: 'nextWeek' } })}
      />
    </>
  );
}
