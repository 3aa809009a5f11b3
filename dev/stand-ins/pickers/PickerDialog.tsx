import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface PickerDialogProps {
  label: string;
  isValid: boolean;
  children: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

/** React Native's Modal stacks the dialog, and its focus trap, above any sheet that is already open. */
export function PickerDialog({ label, isValid, children, onConfirm, onCancel }: PickerDialogProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onCancel}>
      <div className="picker-backdrop" onClick={(event) => event.target === event.currentTarget && onCancel()}>
        <div className="picker">
          <h2>{label}</h2>
          {children}
          <div className="picker-bar">
            <button onClick={onCancel}>Cancel</button>
            <button disabled={!isValid} onClick={onConfirm}>
              OK
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}
