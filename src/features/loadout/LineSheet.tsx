import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Loadout } from '@/domain/loadout/loadout';
import { formatLineLabel, type LineShare } from '@/domain/loadout/loadout-lines';
import { joinDetails, useFormatter } from '@/shared/format';
import { Avatar, ListRow, Sheet, Text } from '@/shared/ui';

export interface LineSelection {
  group: 'checklist' | 'likelyLines';
  name: string;
}

interface LineSheetProps {
  loadout: Loadout;
  selection: LineSelection | null;
  onClose(): void;
}

/** Lists the horses that the selected line is for. It closes when a change removes that line. */
export function LineSheet({ loadout, selection, onClose }: LineSheetProps): ReactElement {
  const navigation = useNavigation();
  const line = selection && loadout[selection.group].find(({ name }) => name === selection.name);

  function openHorse(horseId: string): void {
    onClose();
    navigation.navigate('HorseDetail', { horseId });
  }

  return (
    <Sheet isOpen={!!line} title={line ? formatLineLabel(line) : ''} onClose={onClose} onDismissed={onClose}>
      <View>
        {line?.shares.map((share) => (
          <ShareRow
            key={share.horse.id}
            share={share}
            isBooked={selection?.group === 'checklist'}
            onPress={() => openHorse(share.horse.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ShareRowProps {
  share: LineShare;
  isBooked: boolean;
  onPress(): void;
}

function ShareRow({ share: { horse, hooves, quantity }, isBooked, onPress }: ShareRowProps): ReactElement {
  const { formatShortWeekdayDate } = useFormatter();
  const date = formatShortWeekdayDate(horse.date);
  return (
    <ListRow
      leading={<Avatar name={horse.name} clientId={horse.clientId} kind="horse" />}
      title={horse.name}
      subtitle={horse.clientName}
      trailing={
        <Text variant="bodyStrong" isTabular>
          × {quantity}
        </Text>
      }
      onPress={onPress}
    >
      <Text variant="secondary" tone="secondary">
        {joinDetails([isBooked ? date : `Due ${date}`, hooves.length === 4 ? 'All four' : hooves.join(', ')])}
      </Text>
    </ListRow>
  );
}
