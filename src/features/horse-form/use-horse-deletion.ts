import { StackActions, useNavigation } from '@react-navigation/native';
import type { Horse } from '@/domain/records';
import { useStoreWrite } from '@/queries/store-query';
import type { DiscardGuard } from '@/shared/forms';
import { toaster } from '@/shared/ui';
import { deleteHorse, restoreHorse } from '@/storage/horses/horse-editing';

interface HorseDeletion {
  isDeleting: boolean;
  deleteWithUndo(horse: Horse): void;
}

export function useHorseDeletion(guard: DiscardGuard): HorseDeletion {
  const navigation = useNavigation();
  const deletion = useStoreWrite(deleteHorse);
  const restoration = useStoreWrite(restoreHorse);

  /** Closes the form, and the deleted horse's detail screen if the form was opened from it. */
  function closeHorseScreens(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    navigation.dispatch(StackActions.pop(previousRoute?.name === 'HorseDetail' ? 2 : 1));
  }

  return {
    isDeleting: deletion.isPending || deletion.isSuccess,
    deleteWithUndo: ({ id, name }) =>
      deletion.mutate(id, {
        onSuccess() {
          guard.leave(closeHorseScreens);
          toaster.showUndoable(`${name} deleted`, () => restoration.mutate(id));
        },
      }),
  };
}
