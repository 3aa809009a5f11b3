import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getSlotEnd } from '@/domain/appointments';
import { addMinutes } from '@/domain/dates';
import { isActiveStop, listUnloggedHorses } from '@/domain/stop-progress';
import type { Stop } from '@/domain/stops';
import { toLocalDate } from '@/domain/time-zones';
import { formatDuration, joinDetails, useFormatter } from '@/shared/format';
import { createThemedStyles, getClientColour, radius, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { Badge, Text, Touchable } from '@/shared/ui';
import { HandlingWarnings } from './HandlingWarnings';
import { StopStatusBadge } from './StopStatusBadge';

const TIME_COLUMN_WIDTHS = { is24Hour: 58, is12Hour: 82 };
const BAR_WIDTH = 4;

interface StopRowProps {
  stop: Stop;
  /** Replaces the status badge. */
  badge?: ReactNode;
  /** Buttons under the details. They sit outside the row's own target, so screen readers reach both. */
  children?: ReactNode;
}

/** An appointment in a list of one day's appointments. Pressing it opens the appointment. */
export function StopRow({ stop, badge, children }: StopRowProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const { formatTime, is24Hour } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { id, start, durationMin } = stop.appointment;

  const timeWidth = isLargeText ? 0 : TIME_COLUMN_WIDTHS[is24Hour ? 'is24Hour' : 'is12Hour'] * fontScale;
  const barColour = isActiveStop(stop) ? getClientColour(stop.client.id) : colours.border;
  const time = (
    <View style={isLargeText ? styles.stackedTime : { width: timeWidth }}>
      <Text variant="bodyStrong" tone={isActiveStop(stop) ? 'primary' : 'secondary'} isTabular>
        {formatTime(start)}
      </Text>
      <Text variant="caption" tone="secondary" isTabular>
        {formatDuration(durationMin)}
      </Text>
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={[styles.bar, { left: timeWidth, backgroundColor: barColour }]} />
      <Touchable onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })} style={styles.summary}>
        {!isLargeText && time}
        <View style={styles.details}>
          {isLargeText && time}
          <StopDetails stop={stop} badge={badge} />
        </View>
      </Touchable>
      {!!children && <View style={[styles.actions, { marginLeft: timeWidth }]}>{children}</View>}
    </View>
  );
}

function StopDetails({ stop, badge }: Pick<StopRowProps, 'stop' | 'badge'>): ReactElement {
  const styles = useStyles();
  const { formatTime, timeZone } = useFormatter();
  const { appointment, client, horses } = stop;
  const tone = isActiveStop(stop) ? 'primary' : 'secondary';
  const address = [client.addressLine1, client.town].filter(Boolean).join(', ');
  const end = getSlotEnd(appointment);
  const crossesMidnight = toLocalDate(addMinutes(end, -1), timeZone) !== toLocalDate(appointment.start, timeZone);
  const footnote = joinDetails([address, crossesMidnight && `Ends ${formatTime(end)} next day`]);
  return (
    <>
      <View style={styles.titleLine}>
        <Text
          variant="bodyStrong"
          tone={tone}
          numberOfLines={3}
          style={[styles.title, appointment.status === 'cancelled' && styles.cancelled]}
        >
          {client.name}
        </Text>
        <View style={styles.badge}>{badge ?? <StopStatusBadge stop={stop} />}</View>
      </View>
      {horses.length > 0 && (
        <Text variant="secondary" tone={tone} numberOfLines={3}>
          {horses.map(({ name }) => name).join(', ')}
        </Text>
      )}
      {!!footnote && (
        <Text variant="secondary" tone="secondary" numberOfLines={3}>
          {footnote}
        </Text>
      )}
      {horses.length === 0 && appointment.status === 'booked' && (
        <Badge label="No horses on this booking" tone="danger" icon={TriangleAlert} style={styles.flag} />
      )}
      <HandlingWarnings horses={listUnloggedHorses(stop)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  bar: { position: 'absolute', top: spacing.md, bottom: spacing.md, width: BAR_WIDTH, borderRadius: radius.round },
  summary: { flexDirection: 'row', paddingVertical: spacing.md },
  stackedTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  details: { flex: 1, paddingLeft: BAR_WIDTH + spacing.md },
  // The badge wraps under a name that leaves it no room.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  badge: { maxWidth: '100%' },
  cancelled: { textDecorationLine: 'line-through' },
  flag: { marginTop: spacing.xs },
  actions: { marginTop: -spacing.xs, paddingLeft: BAR_WIDTH + spacing.md, paddingBottom: spacing.md },
}));
