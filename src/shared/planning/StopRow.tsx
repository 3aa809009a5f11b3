import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isActiveStop } from '@/domain/appointments/stop-progress';
import type { Stop } from '@/domain/appointments/stops';
import { formatDuration, useFormatter } from '@/shared/format';
import { createThemedStyles, getClientColour, radius, spacing, useIsLargeText, useTheme } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import { StopDetails } from './StopDetails';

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

const useStyles = createThemedStyles(({ colours }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  bar: { position: 'absolute', top: spacing.md, bottom: spacing.md, width: BAR_WIDTH, borderRadius: radius.round },
  summary: { flexDirection: 'row', paddingVertical: spacing.md },
  stackedTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  details: { flex: 1, paddingLeft: BAR_WIDTH + spacing.md },
  actions: { marginTop: -spacing.xs, paddingLeft: BAR_WIDTH + spacing.md, paddingBottom: spacing.md },
}));
