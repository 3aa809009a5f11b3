import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanCard } from '@/features/subscription';
import { useSettings } from '@/queries/account-context';
import { formatCount, useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { ListRow, Screen, TabHeader, Text, type ListRowProps } from '@/shared/ui';
import { AppearanceRow } from './AppearanceRow';
import { IntervalRow } from './IntervalRow';
import { NameRow } from './NameRow';
import { CountryRow, TimeZoneRow } from './RegionRows';
import { SignOutRow } from './SignOutRow';
import { WorkingHoursRow } from './WorkingHoursRow';

type LinkedRoute =
  | 'ChangePassword'
  | 'DeleteAccount'
  | 'Equipment'
  | 'Export'
  | 'Import'
  | 'Privacy'
  | 'RecentlyDeleted'
  | 'ReminderTemplate'
  | 'Sync';

function LinkRow({ route, ...rowProps }: ListRowProps & { route: LinkedRoute }): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...rowProps} hasChevron onPress={() => navigation.navigate(route)} />;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="captionStrong" tone="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { equipment, autoReminderTime, hasPassword } = useSettings();
  const { formatTimeOfDay } = useFormatter();
  return (
    // The plan card already says what the lapsed banner would.
    <Screen header={<TabHeader title="Settings" />} isBannerHidden contentStyle={styles.content}>
      <NameRow />
      <PlanCard onPress={() => navigation.navigate('Subscription')} />
      <Section title="Your work">
        <IntervalRow />
        <WorkingHoursRow />
        <LinkRow
          route="ReminderTemplate"
          icon={MessageSquareText}
          title="Reminders"
          value={autoReminderTime ? `Sent at ${formatTimeOfDay(autoReminderTime)}` : 'Sent by you'}
        />
        <LinkRow
          route="Equipment"
          icon={Hammer}
          title="Equipment"
          value={equipment.length > 0 ? formatCount(equipment.length, 'item') : 'None yet'}
          hasDivider={false}
        />
      </Section>
      <Section title="Region and display">
        <CountryRow />
        <TimeZoneRow />
        <AppearanceRow />
      </Section>
      <Section title="Your records">
        <LinkRow route="Sync" icon={Cloud} title="Sync" />
        <LinkRow route="RecentlyDeleted" icon={ArchiveRestore} title="Recently deleted" />
        <LinkRow route="Import" icon={FileDown} title="Import clients" />
        <LinkRow route="Export" icon={Share} title="Export everything" hasDivider={false} />
      </Section>
      <Section title="Account">
        <LinkRow route="ChangePassword" icon={KeyRound} title={hasPassword ? 'Change password' : 'Set a password'} />
        <LinkRow route="Privacy" icon={ShieldCheck} title="Privacy" />
        <SignOutRow />
        <LinkRow route="DeleteAccount" icon={UserX} title="Delete account" tone="danger" hasDivider={false} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl }, section: { marginTop: spacing.xl } });
