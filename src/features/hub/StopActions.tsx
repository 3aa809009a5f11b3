import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAddress, type Stop } from '@/domain/appointments/stops';
import { useLinks } from '@/shared/links';
import { spacing } from '@/shared/theme';
import { Button, IconButton, type ButtonProps } from '@/shared/ui';

type LogVisitButtonProps = { stop: Stop } & Partial<Pick<ButtonProps, 'label' | 'variant' | 'isCompact' | 'style'>>;

export function LogVisitButton({ stop, label = 'Log visit', ...buttonProps }: LogVisitButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      label={label}
      aria-label={`Log visit for ${stop.client.name}`}
      onPress={() => navigation.navigate('LogVisit', { appointmentId: stop.appointment.id })}
    />
  );
}

/** Directions and call are left out for a client with no address or no phone number. */
export function NextStopActions({ stop }: { stop: Stop }): ReactElement {
  const links = useLinks();
  const { name, phone } = stop.client;
  const address = formatAddress(stop.client);
  return (
    <View style={styles.actions}>
      <LogVisitButton stop={stop} style={styles.logButton} />
      {(address !== '' || phone !== null) && (
        <View style={styles.contactButtons}>
          {address !== '' && (
            <IconButton
              label={`Directions to ${name}`}
              icon={Navigation}
              variant="filled"
              style={styles.iconButton}
              onPress={() => links.openDirections(address)}
            />
          )}
          {phone !== null && (
            <IconButton
              label={`Call ${name}`}
              icon={Phone}
              variant="filled"
              style={styles.iconButton}
              onPress={() => links.openDialer(phone)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The large factor gives Log visit all the spare width, unless the icon buttons wrap to a line of their own.
  logButton: { flexGrow: 1000, paddingHorizontal: spacing.sm },
  contactButtons: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  iconButton: { flexGrow: 1 },
});
