import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records';
import { sizes, spacing, useTheme } from '@/shared/theme';
import { Header, Screen, Text } from '@/shared/ui';

const STATEMENTS = [
  {
    icon: EyeOff,
    title: 'No ads, no tracking',
    text: 'Pritchel has no adverts and no analytics. Nothing about you or your clients is sold or shared for marketing.',
  },
  {
    icon: Server,
    title: 'What we keep',
    text: 'Your name, email and plan, and the records and photos you add. They are kept on your phone and on our server, so that your devices stay in step. The app store takes payments, and we never see your card.',
  },
  {
    icon: MapPinOff,
    title: 'No location',
    text: 'The only places Pritchel knows are the addresses you type. Location details are removed from photos before they upload.',
  },
  {
    icon: MessageSquareText,
    title: "Your clients' numbers",
    text: 'We text a client only to remind them of your visit, and only if you have turned reminders on for them.',
  },
  {
    icon: Trash,
    title: 'Yours to take or delete',
    text: `You can export everything at any time. What you delete is gone for good after ${TOMBSTONE_RETENTION_DAYS} days. Deleting your account removes it all from our server straight away.`,
  },
];

export function PrivacyScreen(): ReactElement {
  const { colours } = useTheme();
  return (
    <Screen header={<Header title="Privacy" />} isBannerHidden contentStyle={styles.content}>
      {STATEMENTS.map(({ icon: StatementIcon, title, text }) => (
        <View key={title} style={styles.statement}>
          <StatementIcon size={sizes.icon} color={colours.accent} />
          <View style={styles.lines}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text tone="secondary">{text}</Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.md },
  statement: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
});
