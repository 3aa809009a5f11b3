import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { Fragment, useState, type ReactElement } from 'react';
import { groupBy } from '@/domain/collections';
import type { ChecklistLine, Loadout } from '@/domain/loadout/loadout';
import { useDevice } from '@/queries/device-context';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { EmptyState, SectionHeader } from '@/shared/ui';
import { saveLoadoutTick } from '@/storage/planning/loadout';
import { ChecklistRow } from './ChecklistRow';
import { LikelySection } from './LikelySection';
import { LineSheet, type LineSelection } from './LineSheet';
import { LINE_KIND_TITLES } from './loadout-text';
import { LoadoutProgress } from './LoadoutProgress';
import { UnconfiguredSection } from './UnconfiguredSection';

export function LoadoutList({ loadout }: { loadout: Loadout }): ReactElement {
  const navigation = useNavigation();
  const { formatRange } = useFormatter();
  const { haptics } = useDevice();
  const guardWrite = useWriteGuard();
  const saveTick = useStoreWrite(saveLoadoutTick);
  const [selection, setSelection] = useState<LineSelection | null>(null);
  const { range, checklist, bookedHorses, likelyHorses, unconfiguredHorses } = loadout;

  const setTick = guardWrite((line: ChecklistLine, isTicked: boolean) => {
    haptics.trigger('selection');
    saveTick.mutate({ range, line, isTicked });
  });

  return (
    <>
      {(checklist.length > 0 || bookedHorses.length > 0) && <LoadoutProgress loadout={loadout} />}
      {bookedHorses.length === 0 && (
        <EmptyState
          icon={Truck}
          isCompact={checklist.length + likelyHorses.length > 0}
          title="No horses booked"
          message={`Book a horse for ${formatRange(range)} and its shoes are counted here.`}
          action={{
            label: 'Book an appointment',
            onPress: () => navigation.navigate('AppointmentForm', { date: range.firstDate }),
          }}
        />
      )}
      <NoShoesNote loadout={loadout} />
      {[...groupBy(checklist, (line) => line.kind)].map(([kind, lines]) => (
        <Fragment key={kind}>
          <SectionHeader title={LINE_KIND_TITLES[kind]} />
          {lines.map((line) => (
            <ChecklistRow
              key={line.name}
              line={line}
              onChange={(isTicked) => setTick(line, isTicked)}
              onOpen={() => setSelection({ group: 'checklist', name: line.name })}
            />
          ))}
        </Fragment>
      ))}
      {unconfiguredHorses.length > 0 && <UnconfiguredSection horses={unconfiguredHorses} />}
      {likelyHorses.length > 0 && (
        <LikelySection loadout={loadout} onOpen={({ name }) => setSelection({ group: 'likelyLines', name })} />
      )}
      <LineSheet loadout={loadout} selection={selection} onClose={() => setSelection(null)} />
    </>
  );
}

/** Explains a list that has horses and no shoes. */
function NoShoesNote({ loadout: { bookedHorses, checklist } }: { loadout: Loadout }): ReactElement | null {
  const areAllConfigured = bookedHorses.length > 0 && bookedHorses.every(({ shoes }) => shoes.length > 0);
  if (!areAllConfigured || checklist.some(({ kind }) => kind === 'shoe')) return null;
  return <EmptyState isCompact title="No shoes needed" message="Every horse booked is barefoot or a trim only." />;
}
