import { useState, type ReactElement, type ReactNode } from 'react';
import { normalizeForSearch } from '@/domain/search';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

export interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose' | 'onDismissed'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Text that the user must type before confirming. Case, accents and spacing are ignored. */
  confirmationText?: string;
  /** The sheet stays open until the caller sets `isOpen` to false. */
  onConfirm(): void;
  /** Extra content under the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  confirmationText,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  if (!sheetProps.isOpen && typedText !== '') setTypedText('');
  const isConfirmable =
    confirmationText === undefined || normalizeForSearch(typedText) === normalizeForSearch(confirmationText);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={!isConfirmable}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
      {children}
      {confirmationText !== undefined && (
        <TextField
          label={`Type ${confirmationText} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </Sheet>
  );
}
