import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toMinuteOfDay } from '@/domain/dates';
import { useSettings } from '@/queries/account-context';
import { useFormatter } from '@/shared/format';
import { createThemedStyles, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';
import { toGridY, type GridMetrics } from './grid-geometry';
import { MAX_COLUMN_FONT_SCALE } from './use-grid-metrics';

/** The grid's background: a labelled line for each hour, and shading outside the working hours. */
export function HourLines({ metrics }: { metrics: GridMetrics }): ReactElement {
  const styles = useStyles();
  const { workingHours } = useSettings();
  const { formatHour } = useFormatter();
  const { startHour, endHour, gutterWidth } = metrics;
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.offHours, { top: 0, height: toGridY(toMinuteOfDay(workingHours.start), metrics) }]} />
      <View style={[styles.offHours, { top: toGridY(toMinuteOfDay(workingHours.end), metrics), bottom: 0 }]} />
      {hours.map((hour) => (
        <View key={hour} style={[styles.hour, { top: toGridY(hour * 60, metrics) - 1 }]}>
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            style={{ width: gutterWidth }}
          >
            {formatHour(hour % 24)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  offHours: { position: 'absolute', left: 0, right: 0, backgroundColor: colours.surface, opacity: 0.6 },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
}));
