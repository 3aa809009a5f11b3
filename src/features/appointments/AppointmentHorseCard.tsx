import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isActiveStop } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { formatHoofGroupLine, summarizeShoes } from '@/domain/horses/shoes';
import { useFormatter } from '@/shared/format';
import { spacing } from '@/shared/theme';
import { Badge, Button, ButtonRow, Card, ClampedText, ListRow, Text } from '@/shared/ui';
import type { AppointmentHorse } from '@/storage/appointments/appointment-detail';
import { useUndoableChange } from './undoable-change';

export function AppointmentHorseCard({ stop, horse }: { stop: Stop; horse: AppointmentHorse }): ReactElement {
  const { id: horseId, name, handlingWarning, shoes, lastNotes, visitId } = horse;
  const { id: appointmentId, horseIds } = stop.appointment;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const changeAppointment = useUndoableChange(appointmentId);
  const canLog = visitId === null && isActiveStop(stop);
  const hasDetails = handlingWarning !== '' || !!lastNotes || canLog;

  function removeHorse(): void {
    changeAppointment({
      message: `${name} is no longer on this appointment`,
      fields: { horseIds: horseIds.filter((id) => id !== horseId) },
      previousFields: { horseIds },
    });
  }

  return (
    <Card aria-label={name} style={[styles.card, !hasDetails && styles.rowOnlyCard]}>
      <ListRow
        title={name}
        subtitle={shoes.length === 0 ? 'No shoes set' : summarizeShoes(shoes).map(formatHoofGroupLine).join('\n')}
        trailing={visitId !== null && <Badge label="Logged" tone="accent" icon={Check} />}
        hasChevron
        hasDivider={false}
        onPress={() =>
          visitId === null
            ? navigation.navigate('HorseDetail', { horseId })
            : navigation.navigate('VisitDetail', { visitId })
        }
      />
      <View style={styles.details}>
        {handlingWarning !== '' && <Badge label={handlingWarning} tone="warning" icon={TriangleAlert} />}
        {lastNotes && (
          <ClampedText variant="secondary" numberOfLines={4}>
            <Text weight="semibold">{formatter.formatShortDate(lastNotes.date)}</Text> {lastNotes.notes}
          </ClampedText>
        )}
        {canLog && (
          <ButtonRow>
            {stop.horses.length > 1 && (
              <Button
                label="Leave out"
                aria-label={`Leave out ${name}`}
                variant="neutral"
                isCompact
                onPress={removeHorse}
              />
            )}
            <Button
              label="Log visit"
              aria-label={`Log visit for ${name}`}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('LogVisit', { appointmentId, horseId })}
            />
          </ButtonRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  rowOnlyCard: { paddingBottom: 0 },
  details: { gap: spacing.sm },
});
