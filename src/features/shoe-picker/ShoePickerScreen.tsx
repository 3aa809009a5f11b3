import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { areShoesEqual, completeShoes } from '@/domain/horses/shoes';
import type { Shoe } from '@/domain/records';
import { recordQueries } from '@/queries/records';
import { shoeQueries, type HorseShoes } from '@/queries/shoes';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { useStoreSnapshot } from '@/queries/store-snapshot';
import { DeletedRecordBanner, useDiscardGuard, useJoiForm } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation/routes';
import { spacing } from '@/shared/theme';
import { Button, ClampedText, GridSkeleton, Header, QueryView, Screen, Text, toaster } from '@/shared/ui';
import { saveShoeEdit } from '@/storage/horses/shoe-configs';
import { ShoeEditor } from './ShoeEditor';
import { shoesSchema } from './shoes-schema';

const formSchema = Joi.object<{ shoes: Shoe[] }>({ shoes: shoesSchema });

export function ShoePickerScreen({ route }: ScreenProps<'ShoePicker'>): ReactElement {
  const query = useStoreSnapshot(shoeQueries.byHorse(route.params.horseId));
  return (
    <QueryView
      query={query}
      recordName="horse"
      skeleton={<GridSkeleton rows={[{ height: 280 }, { height: 52 }, { height: 52 }, { height: 52 }]} />}
      renderFallback={(state) => <Screen header={<Header leading="close" />}>{state}</Screen>}
    >
      {(horseShoes) => <ShoePickerForm {...horseShoes} />}
    </QueryView>
  );
}

function ShoePickerForm({ horse, shoes: storedShoes }: HorseShoes): ReactElement {
  const isDeleted = useStoreQuery(recordQueries.byId('horse', horse.id)).data === null;
  const initialShoes = completeShoes(storedShoes);
  const { control, handleSubmit } = useJoiForm(formSchema, { shoes: initialShoes });
  const { field } = useController({ control, name: 'shoes' });
  const guard = useDiscardGuard(!areShoesEqual(field.value, initialShoes));
  const save = useStoreWrite(saveShoeEdit, {
    onSuccess: () => toaster.show({ message: `${horse.name}'s shoes saved` }),
  });

  // Only changed hooves are written, so that another device's edit to a different hoof survives.
  const submit = handleSubmit(({ shoes }) => {
    const changedShoes = shoes.filter((shoe) => !storedShoes.some((stored) => areShoesEqual([stored], [shoe])));
    save.mutate({ horseId: horse.id, changedShoes }, { onSuccess: () => guard.leave() });
  });

  return (
    <Screen
      header={<Header leading="close" title={`${horse.name}'s shoes`} />}
      footer={<Button label="Save shoes" isLoading={save.isPending} onPress={() => void submit()} />}
    >
      {isDeleted && <DeletedRecordBanner recordName="horse" />}
      {/* An import keeps a sheet's shoe columns in the horse's notes. */}
      {storedShoes.length === 0 && horse.notes !== '' && (
        <ClampedText variant="secondary" tone="secondary" numberOfLines={6} style={styles.notes}>
          <Text weight="semibold">Your notes</Text>
          {`\n${horse.notes}`}
        </ClampedText>
      )}
      <ShoeEditor shoes={field.value} onChange={field.onChange} />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { marginBottom: spacing.md } });
