import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';
import { Button, ConfirmSheet } from '@/shared/ui';

export function DeleteHorseButton({ name, onConfirm }: { name: string; onConfirm(): void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete horse"
        variant="dangerText"
        icon={Trash2}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Delete ${name}?`}
        message="This also deletes every visit and photo, on all your devices. To keep the history, archive the horse instead."
        confirmLabel="Delete"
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

const styles = StyleSheet.create({ button: { marginTop: spacing.lg } });
