import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { formatCount } from '@/shared/format';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { spacing } from '@/shared/theme';
import { ConfirmSheet, ListRow } from '@/shared/ui';

interface DeleteClientButtonProps {
  name: string;
  horseCount: number;
  isDeleting: boolean;
  onConfirm(): void;
}

export function DeleteClientButton({ name, horseCount, isDeleting, onConfirm }: DeleteClientButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const guardWrite = useWriteGuard();
  const dependants =
    horseCount === 0 ? 'appointments' : `${formatCount(horseCount, 'horse')}, with every visit, photo and appointment`;
  return (
    <View style={styles.section}>
      <ListRow
        title="Delete client"
        icon={Trash2}
        tone="danger"
        hasDivider={false}
        isDisabled={isDeleting}
        onPress={guardWrite(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${name}?`}
        message={`This also deletes their ${dependants}. You can restore them for ${TOMBSTONE_RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        confirmationText="DELETE"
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
