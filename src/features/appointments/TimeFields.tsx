import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getSlotEnd, MAX_DURATION_MIN, MIN_DURATION_MIN, SLOT_STEP_MIN } from '@/domain/appointments/appointments';
import { listTownDays, SUGGESTION_DAY_COUNT } from '@/domain/appointments/booking-suggestions';
import { addDays, type CalendarDate } from '@/domain/dates';
import { fromWallClock, toWallClock } from '@/domain/time-zones';
import { appointmentQueries } from '@/queries/appointments';
import { useStoreQuery } from '@/queries/store-query';
import { useNow } from '@/queries/use-now';
import { formatDuration, useFormatter } from '@/shared/format';
import { FormDateField, FormStepper, FormTimeField } from '@/shared/forms';
import { spacing } from '@/shared/theme';
import { Banner, Chip, Text } from '@/shared/ui';
import type { ClientName } from '@/storage/clients';
import type { AppointmentForm } from './appointment-form';
import { describeOverlaps } from './appointment-text';

interface TimeFieldsProps {
  form: AppointmentForm;
  appointmentId: string;
  clients: ClientName[];
  initialDate: CalendarDate;
  isNew: boolean;
}

export function TimeFields({ form, appointmentId, clients, initialDate, isNew }: TimeFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const [clientId, date, time, durationMin, status] = useWatch({
    control,
    name: ['clientId', 'date', 'time', 'durationMin', 'status'],
  });
  const slot = { id: appointmentId, start: fromWallClock({ date, time }, formatter.timeZone), durationMin };
  const { data: overlappingStops = [] } = useStoreQuery(appointmentQueries.overlaps(slot), {
    keepsPreviousValue: true,
  });
  const town = clients.find(({ id }) => id === clientId)?.town;
  const isPast = isNew && status === 'booked' && date < formatter.today;

  return (
    <>
      <FormDateField control={control} name="date" label="Date" hint={isPast ? 'This day has passed.' : undefined} />
      {isNew && !!town && <TownDays form={form} town={town} nearDate={initialDate} />}
      <FormTimeField
        control={control}
        name="time"
        label="Start time"
        detail={`Ends ${formatter.formatTime(getSlotEnd(slot))}`}
      />
      <FormStepper
        control={control}
        name="durationMin"
        label="Duration"
        minimum={MIN_DURATION_MIN}
        maximum={MAX_DURATION_MIN}
        step={SLOT_STEP_MIN}
        formatValue={formatDuration}
      />
      {status !== 'cancelled' && overlappingStops.length > 0 && (
        <Banner icon={TriangleAlert} message={describeOverlaps(overlappingStops, formatter)} />
      )}
    </>
  );
}

interface TownDaysProps {
  form: AppointmentForm;
  town: string;
  nearDate: CalendarDate;
}

/** Offers a free slot on each nearby day on which the farrier is already booked in `town`. */
function TownDays({ form, town, nearDate }: TownDaysProps): ReactElement | null {
  const formatter = useFormatter();
  const now = useNow();
  const [date, time, durationMin] = useWatch({ control: form.control, name: ['date', 'time', 'durationMin'] });
  const periodStart = addDays(nearDate, -SUGGESTION_DAY_COUNT / 2);
  const { data: schedule } = useStoreQuery(
    appointmentQueries.schedule(periodStart > formatter.today ? periodStart : formatter.today),
  );
  const townDays = schedule ? listTownDays({ ...schedule, now }, town, durationMin) : [];
  if (townDays.length === 0) return null;

  const title = `You're already in ${town}`;
  return (
    <View role="radiogroup" aria-label={title} style={styles.suggestions}>
      <Text variant="caption" tone="secondary" style={styles.title}>
        {title}
      </Text>
      {townDays.map(({ start }) => {
        const slot = toWallClock(start, formatter.timeZone);
        return (
          <Chip
            key={start}
            role="radio"
            style={styles.chip}
            label={formatter.formatDateTime(start)}
            isSelected={slot.date === date && slot.time === time}
            onPress={() => {
              form.setValue('date', slot.date, { shouldDirty: true });
              form.setValue('time', slot.time, { shouldDirty: true });
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
  title: { width: '100%' },
});
