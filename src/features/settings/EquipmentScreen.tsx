import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasEquipmentItem, MAX_EQUIPMENT_COUNT, SUGGESTED_EQUIPMENT } from '@/domain/loadout/equipment';
import { useSettings } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { spacing } from '@/shared/theme';
import {
  Button,
  Chip,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  toaster,
} from '@/shared/ui';
import { addEquipmentItem, removeEquipmentItem } from '@/storage/account/equipment';
import { AddEquipmentSheet } from './AddEquipmentSheet';

export function EquipmentScreen(): ReactElement {
  const { equipment } = useSettings();
  const guardWrite = useWriteGuard();
  const [isAdding, setIsAdding] = useState(false);
  const addItem = useStoreWrite(addEquipmentItem);
  const removeItem = useStoreWrite(removeEquipmentItem, {
    onSuccess: (index, name) => toaster.showUndoable(`${name} removed`, () => addItem.mutate({ name, index })),
  });
  const isFull = equipment.length >= MAX_EQUIPMENT_COUNT;
  const suggestions = isFull ? [] : SUGGESTED_EQUIPMENT.filter((name) => !hasEquipmentItem(equipment, name));

  return (
    <Screen
      header={<Header title="Equipment" />}
      footer={<Button label="Add equipment" icon={Plus} onPress={guardWrite(() => setIsAdding(true))} />}
    >
      {equipment.length === 0 ? (
        <EmptyState
          icon={Hammer}
          title="Nothing listed yet"
          message="Add what always goes in the van, and it will be on every loadout to tick off."
          isCompact
        />
      ) : (
        <Text tone="secondary" style={styles.introduction}>
          Every loadout lists these to tick off.
        </Text>
      )}
      {equipment.map((name) => (
        <ListRow
          key={name}
          icon={Hammer}
          title={name}
          action={
            <IconButton
              label={`Remove ${name}`}
              icon={X}
              tone="textSecondary"
              onPress={guardWrite(() => removeItem.mutate(name))}
              style={styles.removeButton}
            />
          }
        />
      ))}
      {suggestions.length > 0 && <SectionHeader title="Suggestions" />}
      <View style={styles.suggestions}>
        {suggestions.map((name) => (
          <Chip
            key={name}
            role="button"
            label={name}
            aria-label={`Add ${name}`}
            icon={Plus}
            onPress={guardWrite(() => addItem.mutate({ name }))}
          />
        ))}
      </View>
      <AddEquipmentSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
  introduction: { paddingVertical: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
