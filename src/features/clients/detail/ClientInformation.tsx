import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAddress } from '@/domain/appointments/stops';
import { formatPhone } from '@/domain/clients/phone';
import type { Client } from '@/domain/records';
import { useSettings } from '@/queries/account-context';
import { spacing } from '@/shared/theme';
import { Card, SectionHeader, Text } from '@/shared/ui';

function describeReminders({ remindersOptIn, phone }: Client): string {
  if (!remindersOptIn) return 'Off';
  return phone === null ? 'On, but there is no number to text' : 'On';
}

export function ClientInformation({ client }: { client: Client }): ReactElement {
  const { regionCode } = useSettings();
  const entries = [
    { label: 'Notes', text: client.notes },
    { label: 'Phone', text: client.phone && formatPhone(client.phone, regionCode) },
    { label: 'Email', text: client.email },
    { label: 'Address', text: formatAddress(client) },
    { label: 'Text reminders', text: describeReminders(client) },
  ].filter(({ text }) => text);
  return (
    <>
      <SectionHeader title="Details" />
      <Card style={styles.card}>
        {entries.map(({ label, text }) => (
          <View key={label}>
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
