import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '@/platform/document-picker';
import { nativeFileSystem } from './file-system';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Android gives a `content://` URI, and a Google Sheet is a virtual file that its provider must convert. */
async function readDocument({ uri, isVirtual }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document', ...(isVirtual && { convertVirtualFileToType: XLSX_MIME_TYPE }) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  return nativeFileSystem.readBase64(path).finally(() => nativeFileSystem.remove(path));
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // There is no type filter, because Android's providers report many different MIME types for CSV.
      const [document] = await pick({ allowVirtualFiles: true });
      return {
        name: document.name ?? 'Spreadsheet',
        byteCount: document.size,
        readBase64: () => readDocument(document),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
