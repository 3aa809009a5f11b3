import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '@/queries/device-context';
import { MAX_IMPORT_BYTE_COUNT, usePreviewImport, type ImportPreview, type ImportRequest } from '@/queries/imports';
import { toaster } from '@/shared/ui';
import { describeFailure, FileTooLargeError, UnreadableFileError } from './failure-text';

export type PreviewChange = Omit<ImportRequest, 'content'>;

export interface ImportFile {
  name: string;
  preview: ImportPreview | null;
  /** Why the file has no preview. */
  error: Error | null;
  isLoading: boolean;
  choose(): void;
  retry(): void;
  /** Reads the file again with other options. A failure keeps the current preview. */
  change(change: PreviewChange): void;
}

function rejectAsUnreadable(cause: unknown): Promise<never> {
  return Promise.reject(new UnreadableFileError('document picker could not provide the file', { cause }));
}

export function useImportFile(): ImportFile {
  const { documentPicker } = useDevice();
  const previewImport = usePreviewImport();
  const [name, setName] = useState('');
  const [isReading, setIsReading] = useState(false);
  const [parsed, setParsed] = useState<{ request: ImportRequest; preview: ImportPreview } | null>(null);

  function requestPreview(request: ImportRequest, onError?: (error: Error) => void): void {
    previewImport.mutate(request, { onSuccess: (preview) => setParsed({ request, preview }), onError });
  }

  const pickFile = useMutation({
    async mutationFn() {
      const document = await documentPicker.pickDocument().catch(rejectAsUnreadable);
      if (!document) return;
      setName(document.name);
      setParsed(null);
      previewImport.reset();
      if ((document.byteCount ?? 0) > MAX_IMPORT_BYTE_COUNT) {
        throw new FileTooLargeError(`file has ${document.byteCount} bytes, over ${MAX_IMPORT_BYTE_COUNT}`);
      }
      setIsReading(true);
      requestPreview({ content: await document.readBase64().catch(rejectAsUnreadable) });
    },
    onSettled: () => setIsReading(false),
  });

  return {
    name,
    preview: parsed?.preview ?? null,
    error: pickFile.error ?? previewImport.error,
    isLoading: isReading || previewImport.isPending,
    choose: () => pickFile.mutate(),
    retry: () => previewImport.variables && requestPreview(previewImport.variables),
    change: (change) =>
      parsed &&
      requestPreview({ ...parsed.request, ...change }, (error) =>
        toaster.show({ message: describeFailure(error).title }),
      ),
  };
}
