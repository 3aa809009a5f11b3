import Joi from 'joi';
import type { ReactElement } from 'react';
import { hasEquipmentItem, MAX_EQUIPMENT_COUNT } from '@/domain/loadout/equipment';
import { useSettings } from '@/queries/account-context';
import { useStoreWrite } from '@/queries/store-query';
import { createRequiredTextSchema, FormTextField, useJoiForm } from '@/shared/forms';
import { Button, Sheet, toaster } from '@/shared/ui';
import { addEquipmentItem } from '@/storage/account/equipment';

function createItemSchema(equipment: string[]): Joi.ObjectSchema<{ name: string }> {
  return Joi.object({
    name: createRequiredTextSchema('Enter what to add.')
      .custom((name: string, helpers) => {
        if (hasEquipmentItem(equipment, name)) return helpers.error('array.unique');
        return equipment.length < MAX_EQUIPMENT_COUNT ? name : helpers.error('array.max');
      })
      .messages({
        'array.unique': "That's already on your list.",
        'array.max': `Your list is full at ${MAX_EQUIPMENT_COUNT} items. Remove one first.`,
      }),
  });
}

export function AddEquipmentSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { control, handleSubmit, reset } = useJoiForm(createItemSchema(useSettings().equipment), { name: '' });
  const addItem = useStoreWrite(addEquipmentItem, {
    onSuccess(_result, { name }) {
      onClose();
      reset();
      toaster.show({ message: `${name} added` });
    },
  });
  const submitForm = handleSubmit((item) => addItem.mutate(item));
  return (
    <Sheet isOpen={isOpen} title="Add equipment" onClose={onClose} footer={<Button label="Add" onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="name"
        label="Item"
        autoFocus
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
