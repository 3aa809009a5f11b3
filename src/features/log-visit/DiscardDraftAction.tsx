import { useState, type ReactElement } from 'react';
import { formatCount } from '@/shared/format';
import { Button, ConfirmSheet } from '@/shared/ui';

interface DiscardDraftActionProps {
  isVisible: boolean;
  photoCount: number;
  onDiscard(): void;
}

export function DiscardDraftAction({ isVisible, photoCount, onDiscard }: DiscardDraftActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const photosText = photoCount > 0 ? ` Its ${formatCount(photoCount, 'photo')} will stay in Unassigned photos.` : '';
  return (
    <>
      {isVisible && (
        <Button
          label="Discard"
          aria-label="Discard draft"
          variant="dangerText"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Discard this draft?"
        message={`What you've entered here will be cleared.${photosText}`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
