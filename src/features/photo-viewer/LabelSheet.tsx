import { useState, type ReactElement } from 'react';
import { MAX_LABEL_LENGTH } from '@/domain/photos/markup-strokes';
import { Button, Sheet, TextField } from '@/shared/ui';

interface LabelSheetProps {
  isOpen: boolean;
  onSubmit(text: string): void;
  onClose(): void;
}

/** Keeps its text when it is dismissed, so that a label can be placed elsewhere without typing it again. */
export function LabelSheet({ isOpen, onSubmit, onClose }: LabelSheetProps): ReactElement {
  const [text, setText] = useState('');
  const labelText = text.replace(/\s+/g, ' ').trim();

  function submitLabel(): void {
    if (labelText === '') return;
    onSubmit(labelText);
    setText('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Add a label"
      onClose={onClose}
      footer={<Button label="Add label" isDisabled={labelText === ''} onPress={submitLabel} />}
    >
      <TextField
        label="Label"
        placeholder="Toe crack"
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
    </Sheet>
  );
}
