import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/records';
import { getWorkAfterLostShoeSwitch, previewNextDueDate, shouldUpdateUsualShoes } from '@/domain/visits/visit-form';
import { findNextUnloggedHorse, toStopTarget, type VisitTarget } from '@/domain/visits/visit-target';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { visitQueries } from '@/queries/visits';
import { useFormatter } from '@/shared/format';
import { FormDateField, FormTextField } from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { Button, Header, Screen, SwitchRow, toaster } from '@/shared/ui';
import { deleteDraft } from '@/storage/visits/visit-drafts';
import type { VisitFormContext } from '@/storage/visits/visit-form-context';
import type { SavedVisit } from '@/storage/visits/visit-log';
import { AttachPhotosSheet } from './AttachPhotosSheet';
import { DiscardDraftAction } from './DiscardDraftAction';
import { HorseTabs } from './HorseTabs';
import { useVisitForm } from './use-visit-form';
import { useVisitThumbnails } from './use-visit-thumbnails';
import { VisitNotices } from './VisitNotices';
import { WorkSection, type WorkValues } from './WorkSection';

const MIN_WIDTH_FOR_INLINE_DUE_DATE = 360;

export interface VisitFormProps {
  target: VisitTarget;
  context: VisitFormContext;
  onSelectTarget(target: VisitTarget): void;
  /** Runs after a save that leads to no other horse. */
  onFinish(savedVisit: SavedVisit): void;
}

export function VisitForm({ target, context, onSelectTarget, onFinish }: VisitFormProps): ReactElement {
  const { horse, otherLastVisitDate, initialValues } = context;
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_INLINE_DUE_DATE;
  const { today, formatShortDate } = useFormatter();
  const { form, values, draftKey, draftPhotos, hasDraft, hasUnusualShoes, isSaving, submit } = useVisitForm(
    target,
    context,
  );
  const { data: existing } = useStoreQuery(visitQueries.existingVisit(target, values.date), { enabled: !isSaving });
  const { renderThumbnails, menu } = useVisitThumbnails(draftKey, existing?.photos ?? [], draftPhotos);
  const [restoredDraftDate, setRestoredDraftDate] = useState(context.draftValues?.date ?? null);
  const [isAttaching, setIsAttaching] = useState(false);
  const discardDraft = useStoreWrite(deleteDraft, {
    onSuccess: () => {
      form.reset(initialValues);
      setRestoredDraftDate(null);
    },
  });

  // A visit opened from the horse belongs to today's appointment only while it is dated today.
  const stop = target.appointmentId || values.date === today ? context.stop : null;
  const tabbedStop = stop && stop.horses.length > 1 ? stop : null;
  const nextHorse = stop && findNextUnloggedHorse(stop, horse.id);
  const nextDueDate = horse.archived ? null : previewNextDueDate(values, otherLastVisitDate, horse.intervalWeeks);
  const dueText = nextDueDate ? `Next due ${formatShortDate(nextDueDate)}` : 'No due date';

  function changeWork({ workPerHoof, shoesUsed }: WorkValues): void {
    form.setValue('workPerHoof', workPerHoof);
    form.setValue('shoesUsed', shoesUsed);
  }

  function switchLostShoe(isLostShoe: boolean): void {
    form.setValue('keepsDueDate', isLostShoe);
    if (target.editedVisitId) return;
    form.setValue('workPerHoof', getWorkAfterLostShoeSwitch(isLostShoe, values.workPerHoof, initialValues.workPerHoof));
  }

  function continueAfterSave(savedVisit: SavedVisit): void {
    const savedStop = nextHorse && savedVisit.stop;
    const unloggedHorse = savedStop && findNextUnloggedHorse(savedStop, horse.id);
    if (savedStop && unloggedHorse) onSelectTarget(toStopTarget(savedStop, unloggedHorse));
    else onFinish(savedVisit);
  }

  function closeForm(): void {
    if (hasDraft) toaster.show({ message: `Draft kept for ${horse.name}` });
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <>
          <Header
            leading="close"
            title={
              isNarrow ? `${horse.name}'s visit` : `${target.editedVisitId ? 'Edit visit' : 'Log visit'}: ${horse.name}`
            }
            onLeave={closeForm}
            trailing={
              <DiscardDraftAction
                isVisible={hasDraft}
                photoCount={draftPhotos.length}
                onDiscard={() => discardDraft.mutate(draftKey)}
              />
            }
          />
          {tabbedStop && (
            <HorseTabs
              horses={tabbedStop.horses}
              selectedHorseId={horse.id}
              onSelect={(stopHorse) => onSelectTarget(toStopTarget(tabbedStop, stopHorse))}
            />
          )}
        </>
      }
      footer={
        <Button
          label={nextHorse ? `Save and go to ${nextHorse.name}` : 'Save visit'}
          isLoading={isSaving}
          onPress={() => submit(continueAfterSave)}
        />
      }
    >
      <View style={styles.notices}>
        <VisitNotices
          horse={horse}
          editedVisitId={target.editedVisitId}
          restoredDraftDate={restoredDraftDate}
          isAlreadyLogged={!!existing?.otherLoggedVisit}
        />
      </View>
      <FormDateField
        control={form.control}
        name="date"
        label="Date"
        maximumDate={today}
        {...(isNarrow ? { hint: dueText } : { detail: dueText })}
      />
      <SwitchRow label="Lost shoe: keep the due date" value={values.keepsDueDate} onChange={switchLostShoe} />
      <WorkSection
        horseId={horse.id}
        draftKey={draftKey}
        values={values}
        onChange={changeWork}
        renderThumbnails={renderThumbnails}
      />
      <View style={styles.otherPhotos}>
        {renderThumbnails(null)}
        <Button label="Attach photos" variant="text" icon={Paperclip} isCompact onPress={() => setIsAttaching(true)} />
      </View>
      {hasUnusualShoes && (
        <SwitchRow
          label={`Save as ${horse.name}'s usual shoes`}
          value={shouldUpdateUsualShoes(values, otherLastVisitDate)}
          onChange={(isUpdated) => form.setValue('updatesUsualShoes', isUpdated)}
        />
      )}
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="What you saw, and what to watch next time"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="chargeNote"
        label="Charge note"
        placeholder="The amount, and whether it is paid"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        enterKeyHint="done"
      />
      <AttachPhotosSheet
        isOpen={isAttaching}
        draftKey={draftKey}
        draftPhotos={draftPhotos}
        onClose={() => setIsAttaching(false)}
      />
      {menu}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.xs },
  otherPhotos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
