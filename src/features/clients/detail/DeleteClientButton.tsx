import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { formatCount } from '@/shared/format';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { spacing } from '@/shared/theme';
import { Button, ConfirmSheet } from '@/shared/ui';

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
    <>
      <Button
        label="Delete client"
        variant="dangerText"
        icon={Trash2}
        isDisabled={isDeleting}
        onPress={guardWrite(() => setIsConfirming(true))}
        style={styles.button}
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
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.xl } });
