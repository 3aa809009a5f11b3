import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOOVES, isHoof } from '@/domain/horses/hooves';
import { formatVisitGap } from '@/domain/visits/visit-timeline';
import { hasWork } from '@/domain/visits/visit-work';
import { useStoreQuery } from '@/queries/store-query';
import { usePendingIds } from '@/queries/sync';
import { visitQueries } from '@/queries/visits';
import { joinDetails, useFormatter } from '@/shared/format';
import type { ScreenProps } from '@/shared/navigation/routes';
import { spacing } from '@/shared/theme';
import { Banner, Card, GridSkeleton, Header, ListRow, QueryView, Screen, SectionHeader, Text } from '@/shared/ui';
import type { VisitDetails } from '@/storage/visits/visit-details';
import { DeleteVisitRow } from './DeleteVisitRow';
import { PhotoGrid } from './PhotoGrid';
import { describeVisitWork } from './visit-text';
import { VisitBadges } from './VisitBadges';
import { VisitHoofSection } from './VisitHoofSection';
import { VisitLinks } from './VisitLinks';

const SKELETON_ROWS = [
  { height: 30, width: 230 },
  { height: 14, width: 160 },
  { height: 84 },
  { height: 18, width: 100 },
  { height: 108, columnCount: 3 },
  { height: 18, width: 100 },
  { height: 108, columnCount: 3 },
];

export function VisitDetailScreen({ route, navigation }: ScreenProps<'VisitDetail'>): ReactElement {
  const query = useStoreQuery(visitQueries.details(route.params.visitId), { keepsPreviousValue: true });
  return (
    <QueryView
      query={query}
      recordName="visit"
      skeleton={<GridSkeleton rows={SKELETON_ROWS} />}
      renderFallback={(state) => <Screen header={<Header />}>{state}</Screen>}
    >
      {(details) => (
        <VisitPage
          key={details.visit.id}
          details={details}
          onSelectVisit={(visitId) => navigation.setParams({ visitId })}
        />
      )}
    </QueryView>
  );
}

interface VisitPageProps {
  details: VisitDetails;
  onSelectVisit(visitId: string): void;
}

function VisitPage({ details, onSelectVisit }: VisitPageProps): ReactElement {
  const { visit, horse, appointment, photos, previousVisitDate, earlierVisit, laterVisit } = details;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isPending = usePendingIds('visit').has(visit.id);
  const otherPhotos = photos.filter(({ section }) => !isHoof(section));
  const editVisit = () => navigation.navigate('LogVisit', { visitId: visit.id });
  const gapText = formatVisitGap(previousVisitDate, visit.date);
  return (
    <Screen
      header={<Header title={`${horse.name}'s visit`} action={{ label: 'Edit', onPress: editVisit }} />}
      footer={
        (earlierVisit || laterVisit) && (
          <VisitLinks earlierVisit={earlierVisit} laterVisit={laterVisit} onSelect={onSelectVisit} />
        )
      }
    >
      <View style={styles.overview}>
        <View>
          <Text role="heading" variant="title">
            {formatter.formatLongDateWithYear(visit.date)}
          </Text>
          <Text variant="secondary" tone="secondary">
            {joinDetails([formatter.formatWeekday(visit.date, 'long'), gapText])}
          </Text>
        </View>
        <VisitBadges entry={details} isPending={isPending} />
        {!hasWork(visit.workPerHoof) && (
          <Banner
            tone="neutral"
            message={describeVisitWork(visit)}
            action={{ label: 'Add the work', onPress: editVisit }}
          />
        )}
        {!!(visit.notes || visit.chargeNote) && (
          <Card style={styles.notes}>
            <LabelledText label="Notes" text={visit.notes} />
            <LabelledText label="Charge note" text={visit.chargeNote} />
          </Card>
        )}
      </View>
      {HOOVES.map((hoof) => (
        <VisitHoofSection key={hoof} visit={visit} hoof={hoof} photos={photos} />
      ))}
      {otherPhotos.length > 0 && <SectionHeader title="Other photos" />}
      <PhotoGrid photos={otherPhotos} viewerPhotos={photos} columnCount={3} />
      {appointment && (
        <ListRow
          icon={Calendar}
          title="Appointment"
          subtitle={formatter.formatDateTime(appointment.start)}
          hasChevron
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
        />
      )}
      <ListRow
        icon={Camera}
        title="Take photos"
        hasChevron
        onPress={() => navigation.navigate('Capture', { horseId: horse.id, visitId: visit.id })}
      />
      <DeleteVisitRow details={details} />
    </Screen>
  );
}

function LabelledText({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
  notes: { gap: spacing.md },
});
