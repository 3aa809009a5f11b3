import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { ConfirmSheet, ListRow } from '@/shared/ui';

interface DeleteRecordRowProps {
  label: string;
  /** The confirmation's title. */
  question: string;
  message: string;
  /** Text that must be typed before confirming. */
  confirmationText?: string;
  isDisabled?: boolean;
  onConfirm(): void;
}

/** A row that asks before deleting. A lapsed farrier gets the subscribe prompt instead. */
export function DeleteRecordRow(props: DeleteRecordRowProps): ReactElement {
  const { label, question, message, confirmationText, isDisabled, onConfirm } = props;
  const [isConfirming, setIsConfirming] = useState(false);
  const guardWrite = useWriteGuard();

  function confirmDeletion(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        title={label}
        icon={Trash2}
        tone="danger"
        hasDivider={false}
        isDisabled={isDisabled}
        onPress={guardWrite(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={question}
        message={message}
        confirmLabel="Delete"
        confirmationText={confirmationText}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
