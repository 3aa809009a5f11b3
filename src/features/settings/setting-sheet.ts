import { useState } from 'react';
import type { SettingsFields } from '@/domain/records';
import { useStoreWrite } from '@/queries/store-query';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { toaster } from '@/shared/ui';
import { updateSettings } from '@/storage/account/update-settings';

interface SettingSheet {
  sheetProps: { isOpen: boolean; onClose(): void };
  /** Opens the subscribe prompt instead for a lapsed farrier. */
  openSheet(): void;
  /** Saves `changes`, closes the sheet and shows `message`. */
  saveChanges(changes: Partial<SettingsFields>, message: string): void;
}

export function useSettingSheet(): SettingSheet {
  const [isOpen, setIsOpen] = useState(false);
  const guardWrite = useWriteGuard();
  const { mutate } = useStoreWrite(updateSettings);
  const onClose = () => setIsOpen(false);
  return {
    sheetProps: { isOpen, onClose },
    openSheet: guardWrite(() => setIsOpen(true)),
    saveChanges(changes, message) {
      mutate(changes, {
        onSuccess() {
          onClose();
          toaster.show({ message });
        },
      });
    },
  };
}
