import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgeYears } from '@/domain/horses/horse-age';
import { usePendingIds } from '@/queries/sync';
import { formatCount, joinCountsToNouns, joinDetails, useFormatter } from '@/shared/format';
import { sizes, spacing } from '@/shared/theme';
import { Avatar, Banner, PendingBadge, Text, Touchable } from '@/shared/ui';
import type { HorseProfile } from '@/storage/horses/horse-profile';
import { DueCard } from './DueCard';
import { HorseNotes } from './HorseNotes';
import { UsualShoesCard } from './UsualShoesCard';

const OWNER_TARGET_OVERLAP = 28;

export function HorseSummary({ profile: { horse, due, shoes } }: { profile: HorseProfile }): ReactElement {
  const navigation = useNavigation();
  const age = getAgeYears(horse, useFormatter().today);
  const isPending = usePendingIds('horse').has(horse.id);
  const ageText = age === 0 ? 'Under a year' : age !== null && formatCount(age, 'year');
  const details = joinDetails([horse.breed, ageText, horse.colour, horse.workType]);
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar name={horse.name} clientId={horse.clientId} kind="horse" size="large" />
        <View style={styles.names}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {horse.name}
          </Text>
          <Touchable
            aria-label={`Owner, ${due.clientName}`}
            onPress={() => navigation.navigate('ClientDetail', { clientId: horse.clientId }, { pop: true })}
            style={styles.owner}
          >
            <Text variant="secondary" weight="medium" tone="accent">
              {due.clientName}
            </Text>
          </Touchable>
          {isPending && <PendingBadge style={styles.pending} />}
        </View>
      </View>
      {!!details && (
        <Text variant="secondary" tone="secondary" style={styles.details}>
          {joinCountsToNouns(details)}
        </Text>
      )}
      {!!horse.handlingWarning && <Banner icon={TriangleAlert} message={horse.handlingWarning} />}
      {horse.archived && (
        <Banner
          tone="neutral"
          icon={Archive}
          message={`Archived. ${horse.name}'s history is kept, with no due date.`}
        />
      )}
      <DueCard due={due} />
      <UsualShoesCard horseId={horse.id} shoes={shoes} />
      {!!horse.notes && <HorseNotes notes={horse.notes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  names: { flex: 1 },
  details: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  // The target extends over the name, so one line of text is enough to fill it.
  owner: { minHeight: sizes.touchTarget, marginTop: -OWNER_TARGET_OVERLAP, paddingTop: OWNER_TARGET_OVERLAP },
  pending: { marginTop: spacing.xs },
});
