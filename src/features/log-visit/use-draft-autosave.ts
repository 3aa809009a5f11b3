import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { VisitFormValues } from '@/domain/visits/visit-form';
import { useStoreWrite } from '@/queries/store-query';
import { saveDraftValues } from '@/storage/visits/visit-drafts';

const DEBOUNCE_MS = 300;

interface DraftAutosave {
  /** Writes any change that is waiting. Call it before a write that deletes the draft, so that none follows it. */
  flush(): void;
}

/**
 * Stores `values` after each change, and at once when the screen unmounts or the app leaves the foreground. Null
 * `values` deletes the stored ones.
 */
export function useDraftAutosave(draftKey: string, values: VisitFormValues | null): DraftAutosave {
  const { mutate } = useStoreWrite((transaction, json: string) =>
    saveDraftValues(transaction, draftKey, JSON.parse(json) as VisitFormValues | null),
  );
  const valuesJson = JSON.stringify(values);
  const latestJson = useRef(valuesJson);
  /** Null after a failed write, so that the next flush repeats it. */
  const storedJson = useRef<string | null>(valuesJson);

  const flush = useCallback(() => {
    if (latestJson.current === storedJson.current) return;
    storedJson.current = latestJson.current;
    mutate(latestJson.current, { onError: () => (storedJson.current = null) });
  }, [mutate]);

  useEffect(() => {
    latestJson.current = valuesJson;
    const timer = setTimeout(flush, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [valuesJson, flush]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [flush]);

  return { flush };
}
