import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import { useState, type ReactElement } from 'react';
import type { Instant } from '@/domain/dates';
import type { Reminder } from '@/domain/reminders/reminders';
import { useSettings } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { useStoreWrite } from '@/queries/store-query';
import { useFormatter } from '@/shared/format';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { Button, ConfirmSheet, toaster } from '@/shared/ui';
import { updateAppointment } from '@/storage/appointments/appointments';
import { composeMessage } from './reminder-text';

/** Opens the messages app, which does not report whether the text was sent, and then asks the farrier. */
export function TextByHandButton({ reminder }: { reminder: Reminder }): ReactElement {
  const { appointment, client } = reminder;
  const { links } = useDevice();
  const guardWrite = useWriteGuard();
  const message = composeMessage(useSettings().reminderTemplate, reminder, useFormatter());
  const [statedStart, setStatedStart] = useState<Instant | null>(null);
  const { mutate: saveChange } = useStoreWrite(updateAppointment);

  function openMessagesApp(): void {
    links.openTextMessage(client.phone, message).then(
      () => setStatedStart(appointment.start),
      () => toaster.show({ message: "This device can't send texts." }),
    );
  }

  function recordText(): void {
    saveChange({ id: appointment.id, remindedByHandFor: statedStart });
    setStatedStart(null);
  }

  return (
    <>
      <Button
        label="Text from my phone"
        aria-label={`Text from my phone, ${client.name}`}
        variant="secondary"
        icon={MessageSquareShare}
        isCompact
        onPress={guardWrite(openMessagesApp)}
      />
      <ConfirmSheet
        isOpen={statedStart !== null}
        title="Did the text go?"
        message={`If it did, ${client.name} is marked as reminded and won't be sent another.`}
        confirmLabel="Yes, it went"
        cancelLabel="No"
        onConfirm={recordText}
        onClose={() => setStatedStart(null)}
      />
    </>
  );
}
