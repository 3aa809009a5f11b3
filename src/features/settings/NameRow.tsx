import Pencil from 'lucide-react-native/icons/pencil';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useSettings } from '@/queries/account-context';
import { createRequiredTextSchema, FormTextField, useJoiForm } from '@/shared/forms';
import { useTheme } from '@/shared/theme';
import { Avatar, Button, ClampedText, ListRow, Sheet } from '@/shared/ui';
import { useSettingSheet } from './setting-sheet';

const nameSchema = Joi.object<{ displayName: string }>({ displayName: createRequiredTextSchema('Enter your name.') });

export function NameRow(): ReactElement {
  const { id, displayName, email } = useSettings();
  const { colours } = useTheme();
  const { sheetProps, openSheet, saveChanges } = useSettingSheet();
  const { control, handleSubmit, reset } = useJoiForm(nameSchema, { displayName });
  const submitForm = handleSubmit((changes) => saveChanges(changes, 'Name saved'));

  function editName(): void {
    reset({ displayName });
    openSheet();
  }

  return (
    <>
      <ListRow
        aria-label={`Edit your name, ${displayName}, ${email}`}
        leading={<Avatar name={displayName || email} clientId={id} />}
        title={displayName || 'Add your name'}
        indicator={<Pencil size={20} color={colours.textSecondary} />}
        hasDivider={false}
        onPress={editName}
      >
        <ClampedText variant="secondary" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </ClampedText>
      </ListRow>
      <Sheet {...sheetProps} title="Your name" footer={<Button label="Save" onPress={submitForm} />}>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </Sheet>
    </>
  );
}
