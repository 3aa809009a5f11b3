import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { spacing } from '@/shared/theme';
import { ConfirmSheet, ListRow } from '@/shared/ui';

export function DeleteHorseButton({ name, onConfirm }: { name: string; onConfirm(): void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.section}>
      <ListRow
        title="Delete horse"
        icon={Trash2}
        tone="danger"
        hasDivider={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${name}?`}
        message={`This also deletes every visit and photo. You can restore them for ${TOMBSTONE_RETENTION_DAYS} days. To keep the history, archive the horse instead.`}
        confirmLabel="Delete"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
