import { useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { areShoesEqual } from '@/domain/horses/shoes';
import type { Photo } from '@/domain/records';
import { isSameVisitContent, type VisitFormValues } from '@/domain/visits/visit-form';
import type { VisitTarget } from '@/domain/visits/visit-target';
import { getShoesAfterWork } from '@/domain/visits/visit-work';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { visitQueries } from '@/queries/visits';
import { useFormatter } from '@/shared/format';
import { useJoiForm } from '@/shared/forms';
import { toaster } from '@/shared/ui';
import { getVisitDraftKey } from '@/storage/visits/visit-drafts';
import type { VisitFormContext } from '@/storage/visits/visit-form-context';
import { saveVisit, type SavedVisit } from '@/storage/visits/visit-log';
import { useDraftAutosave } from './use-draft-autosave';
import { createVisitSchema } from './visit-schema';

interface VisitFormState {
  form: UseFormReturn<VisitFormValues>;
  values: VisitFormValues;
  draftKey: string;
  draftPhotos: Photo[];
  /** True when there is something that closing keeps as a draft. */
  hasDraft: boolean;
  /** True when the visit leaves the horse in shoes that differ from its configuration. */
  hasUnusualShoes: boolean;
  isSaving: boolean;
  submit(onSaved: (savedVisit: SavedVisit) => void): void;
}

export function useVisitForm(
  target: VisitTarget,
  { horse, usualShoes, initialValues, draftValues }: VisitFormContext,
): VisitFormState {
  const { today, formatLongDate } = useFormatter();
  const schema = useMemo(() => createVisitSchema(today), [today]);
  const form = useJoiForm(schema, draftValues ?? initialValues);
  // Every field has a default value, so none is missing.
  const values = useWatch({ control: form.control }) as VisitFormValues;

  const draftKey = getVisitDraftKey(target.horseId, target.editedVisitId);
  const { data: draftPhotos = [] } = useStoreQuery(visitQueries.draftPhotos(draftKey));
  const hasDraft = draftPhotos.length > 0 || !isSameVisitContent(values, initialValues);
  const autosave = useDraftAutosave(draftKey, hasDraft ? values : null);

  const wornShoes = getShoesAfterWork(values.workPerHoof, values.shoesUsed);
  const hasUnusualShoes = wornShoes.length > 0 && !areShoesEqual(wornShoes, usualShoes);

  const save = useStoreWrite(saveVisit, {
    onSuccess: ({ nextDueDate }) => {
      const outcome = target.editedVisitId ? 'Visit saved' : `${horse.name} logged`;
      toaster.show({ message: nextDueDate ? `${outcome}. Next due ${formatLongDate(nextDueDate)}` : outcome });
    },
  });

  function submit(onSaved: (savedVisit: SavedVisit) => void): void {
    void form.handleSubmit((validValues) => {
      autosave.flush();
      const updatesUsualShoes = hasUnusualShoes && validValues.updatesUsualShoes;
      save.mutate({ ...target, initialValues, values: { ...validValues, updatesUsualShoes } }, { onSuccess: onSaved });
    })();
  }

  const isSaving = save.isPending || save.isSuccess;
  return { form, values, draftKey, draftPhotos, hasDraft, hasUnusualShoes, isSaving, submit };
}
