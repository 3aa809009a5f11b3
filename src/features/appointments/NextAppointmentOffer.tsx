import { useNavigation, useNavigationState } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createId } from '@/domain/ids';
import { toLocalDate, toWallClock } from '@/domain/time-zones';
import { useLocalDay } from '@/queries/account-context';
import { appointmentQueries, type NextAppointmentOffer } from '@/queries/appointments';
import { useStoreQuery, useStoreWrite } from '@/queries/store-query';
import { joinDetails, joinNames, useFormatter } from '@/shared/format';
import type { StackParams } from '@/shared/navigation/routes';
import { useWriteGuard } from '@/shared/navigation/subscribe-prompt';
import { spacing } from '@/shared/theme';
import { Banner, Button, ButtonRow, Card, Text, toaster } from '@/shared/ui';
import { createAppointment } from '@/storage/appointments/appointments';
import { deleteRecords } from '@/storage/records/write';
import { describeBooking, describeOverlaps } from './appointment-text';

interface OfferProps {
  offer: NextAppointmentOffer;
  /** Receives the params that open the form on the offered appointment. */
  onChange(params: StackParams['AppointmentForm']): void;
}

/** The offered appointment, with the button that books it in one tap. Key it by `offer.start`: it holds the new id. */
export function OfferContent({ offer, onChange }: OfferProps): ReactElement {
  const { clientId, start, durationMin, horses, overlappingStops } = offer;
  const formatter = useFormatter();
  const guardWrite = useWriteGuard();
  const [id] = useState(createId);
  const horseIds = horses.map((horse) => horse.id);
  const { mutate: undoBooking } = useStoreWrite((transaction) => deleteRecords(transaction, 'appointment', [id]));
  const { mutate: bookAppointment } = useStoreWrite(
    (transaction) =>
      createAppointment(transaction, { id, clientId, horseIds, start, durationMin, status: 'booked', notes: '' }),
    {
      onSuccess: () => toaster.showUndoable(describeBooking(start, formatter), () => undoBooking()),
    },
  );
  const hasOverlap = overlappingStops.length > 0;

  return (
    <View style={styles.content}>
      <View>
        <Text variant="section">{formatter.formatLongWeekdayDate(toLocalDate(start, formatter.timeZone))}</Text>
        <Text variant="secondary" tone="secondary">
          {joinDetails([formatter.formatTimeRange(start, durationMin), joinNames(horses.map(({ name }) => name))])}
        </Text>
      </View>
      {hasOverlap && <Banner icon={TriangleAlert} message={describeOverlaps(overlappingStops, formatter)} />}
      <ButtonRow>
        <Button
          label="Change"
          variant="neutral"
          onPress={() => onChange({ clientId, horseIds, ...toWallClock(start, formatter.timeZone) })}
        />
        <Button label={hasOverlap ? 'Book anyway' : 'Book it'} onPress={guardWrite(() => bookAppointment())} />
      </ButtonRow>
    </View>
  );
}

/** Renders nothing unless every horse is logged and one of them has no next booking. */
export function NextAppointmentCard({ appointmentId }: { appointmentId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: offer } = useStoreQuery(appointmentQueries.nextOffer(useLocalDay(), appointmentId));
  const isUnderOfferSheet = useNavigationState(({ routes }) => routes.at(-1)?.name === 'NextAppointment');
  if (!offer || isUnderOfferSheet) return null;
  return (
    <Card tone="accent" aria-label="Next appointment" style={styles.card}>
      <Text variant="captionStrong" tone="accent">
        Book the next appointment?
      </Text>
      <OfferContent
        key={offer.start}
        offer={offer}
        onChange={(params) => navigation.navigate('AppointmentForm', params)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { gap: spacing.xs, marginVertical: spacing.sm },
});
