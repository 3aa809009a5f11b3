import type { DocumentPicker, PickedDocument } from '@/platform/document-picker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks. Null cancels. */
  selection: PickedDocument | null;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = { selection: null, pickDocument: async () => picker.selection };
  return picker;
}
