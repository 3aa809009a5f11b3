import type { DocumentPicker } from '@/platform/document-picker';
import { openFileDialog } from './file-dialog';

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result).split(',')[1] ?? ''));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(file);
  });
}

export function createPreviewDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await openFileDialog();
      return file ? { name: file.name, byteCount: file.size, readBase64: () => readBase64(file) } : null;
    },
  };
}
