import type { ReactElement } from 'react';
import type { ImportColumn, ImportField } from '@/queries/imports';
import { OptionSheet, type SheetOption } from '@/shared/ui';
import { FIELD_HINTS, FIELD_NAMES } from './field-names';

const OPTIONS: SheetOption<ImportField | 'none'>[] = [
  { value: 'none', label: 'Leave out' },
  ...(Object.keys(FIELD_NAMES) as ImportField[]).map((field) => ({
    value: field,
    label: FIELD_NAMES[field],
    description: FIELD_HINTS[field],
  })),
];

interface FieldSheetProps {
  column: ImportColumn | undefined;
  isOpen: boolean;
  onSelect(field: ImportField | null): void;
  onClose(): void;
}

export function FieldSheet({ column, onSelect, ...sheetProps }: FieldSheetProps): ReactElement {
  return (
    <OptionSheet
      {...sheetProps}
      title={`What is in “${column?.header ?? ''}”?`}
      options={OPTIONS}
      value={column?.field ?? 'none'}
      onSelect={(value) => onSelect(value === 'none' ? null : value)}
    />
  );
}
